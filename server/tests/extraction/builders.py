"""Builds PDFs, photos and pages. Positions are in points from the top left of a US Letter page."""

import io

import numpy as np
from PIL import ExifTags, Image
from pypdfium2 import PdfDocument
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from lintel.extraction.models import Box, Page, TextLine

PAGE_WIDTH, PAGE_HEIGHT = 612, 792
PARAGRAPH = (
    "The gutter above the porch has pulled away from the fascia board.",
    "Water spills onto the steps below whenever there is heavy rain.",
    "Have a contractor fasten the gutter and check the slope of each run.",
    "Clear the leaves from both downspouts before the winter begins.",
)


class PdfBuilder:
    def __init__(self, **canvas_options):
        self.canvas = Canvas(io.BytesIO(), pagesize=(PAGE_WIDTH, PAGE_HEIGHT), **canvas_options)

    def add_text(self, text, *, left=72, baseline=200, font="Helvetica", size=11, color="black"):
        self.canvas.setFont(font, size)
        self.canvas.setFillColor(color)
        self.canvas.drawString(left, PAGE_HEIGHT - baseline, text)
        return self

    def add_paragraph(self):
        for index, text in enumerate(PARAGRAPH):
            self.add_text(text, baseline=200 + 15 * index)
        return self

    def add_image(self, image, box):
        bottom = PAGE_HEIGHT - box.bottom
        self.canvas.drawImage(ImageReader(image), box.left, bottom, box.width, box.height)
        return self

    def add_page_break(self):
        self.canvas.showPage()
        return self

    def build_pdf(self):
        return self.canvas.getpdfdata()

    def render_image(self):
        with PdfDocument(self.build_pdf()) as document:
            return document[0].render(scale=2.5).to_pil()


def create_noise_image():
    pixels = np.random.default_rng(0).integers(0, 200, (150, 200, 3), dtype=np.uint8)
    return Image.fromarray(pixels)


def encode_image(image, image_format="JPEG", *, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    buffer = io.BytesIO()
    image.save(buffer, image_format, exif=exif.tobytes())
    return buffer.getvalue()


def decode_image(content):
    return Image.open(io.BytesIO(content))


def create_line(text, *, top, left=72, **style):
    """Return a line of 10-point text whose characters are each 5 points wide."""
    return TextLine(text, Box(left, top, left + 5 * len(text), top + 12), font_size=10, **style)


def create_page(*lines, number=1, photos=()):
    return Page(number, PAGE_WIDTH, PAGE_HEIGHT, lines, image_boxes=tuple(photos))
