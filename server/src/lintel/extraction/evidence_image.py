"""Renders a finding's part of the report, with the quote highlighted."""

from pathlib import Path

from PIL import Image, ImageChops

from lintel.extraction.images import encode_jpeg, erase_boxes, rotate_image
from lintel.extraction.models import EvidenceRegion, PageCrop
from lintel.extraction.ocr.lighting import whiten_paper
from lintel.extraction.pdfium import render_page

# In pixels. A full-width crop of a US Letter page gets about 1,200, like a phone's screen.
PAGE_LONG_SIDE = 1760
MIN_CONTENT_WIDTH = 680
PADDING = 20
HIGHLIGHT_MARGIN = 2
HIGHLIGHT_COLOR = (255, 240, 165)


def render_evidence_image(path: Path, region: EvidenceRegion) -> bytes:
    """Return a JPEG of the crops of `region`, one under the other."""
    crop_images = [_render_crop(path, crop) for crop in region.crops]
    width = max(MIN_CONTENT_WIDTH, *(image.width for image in crop_images)) + 2 * PADDING
    height = sum(image.height + PADDING for image in crop_images) + PADDING
    evidence_image = Image.new("RGB", (width, height), "white")
    top = PADDING
    for image in crop_images:
        evidence_image.paste(image, (PADDING, top))
        top += image.height + PADDING
    return encode_jpeg(evidence_image)


def _render_crop(path: Path, crop: PageCrop) -> Image.Image:
    image, scale = render_page(path, crop.page_number, long_side=PAGE_LONG_SIDE)
    if crop.scan_rotation_degrees is not None:
        image = whiten_paper(rotate_image(image, crop.scan_rotation_degrees))
    erase_boxes(image, crop.masks, scale)
    overlay = Image.new("RGB", image.size, "white")
    for box in crop.highlights:
        overlay.paste(HIGHLIGHT_COLOR, box.scale(scale).expand(HIGHLIGHT_MARGIN).round_edges())
    edges = crop.box.scale(scale).round_edges()
    return ImageChops.multiply(image.crop(edges), overlay.crop(edges))
