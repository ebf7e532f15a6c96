"""Renders a finding's part of the report, with the quote highlighted."""

from pathlib import Path

from PIL import Image, ImageChops

from lintel.extraction.images import encode_jpeg, erase_boxes, rotate_image
from lintel.extraction.models import EvidenceRegion, PageCrop
from lintel.extraction.pdfium import render_page

# A full-width crop of a US Letter page gets about 1,200 pixels, the width of a phone's screen.
PAGE_LONG_SIDE = 1760
HIGHLIGHT_COLOR = (255, 238, 150)
HIGHLIGHT_MARGIN = 1


def render_evidence_image(path: Path, region: EvidenceRegion) -> bytes:
    """Return a JPEG of the crops of `region`, one under the other."""
    crop_images = [_render_crop(path, crop) for crop in region.crops]
    width = max(image.width for image in crop_images)
    evidence_image = Image.new("RGB", (width, sum(image.height for image in crop_images)), "white")
    top = 0
    for image in crop_images:
        evidence_image.paste(image, (0, top))
        top += image.height
    return encode_jpeg(evidence_image)


def _render_crop(path: Path, crop: PageCrop) -> Image.Image:
    image, scale = render_page(path, crop.page_number, long_side=PAGE_LONG_SIDE)
    image = rotate_image(image, crop.rotation_degrees)
    erase_boxes(image, crop.masks, scale)
    overlay = Image.new("RGB", image.size, "white")
    for highlight in crop.highlights:
        overlay.paste(
            HIGHLIGHT_COLOR, highlight.expand(HIGHLIGHT_MARGIN).scale(scale).round_edges()
        )
    edges = crop.box.scale(scale).round_edges()
    return ImageChops.multiply(image.crop(edges), overlay.crop(edges))
