"""Decodes photos upright, and renders previews of documents."""

import io
import threading
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum, auto
from pathlib import Path

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from lintel.extraction.errors import FileRejectedError, RejectionReason, check_limit
from lintel.extraction.models import Box
from lintel.extraction.pdfium import render_page

MAX_IMAGE_PIXEL_COUNT = 110_000_000
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MIME_TYPES_BY_FORMAT = {
    "JPEG": "image/jpeg",
    "MPO": "image/jpeg",  # A JPEG that holds a second image, such as a depth map.
    "PNG": "image/png",
    "HEIF": "image/heic",
    "WEBP": "image/webp",
}
JPEG_QUALITY = 82
# Only JPEG can be decoded at a reduced size. Other formats take 4 bytes for each pixel.
MAX_CONCURRENT_DECODES = 2
_DECODE_SEMAPHORE = threading.Semaphore(MAX_CONCURRENT_DECODES)

register_heif_opener()
# `load_upright_image` enforces MAX_IMAGE_PIXEL_COUNT, which is above Pillow's own limit.
Image.MAX_IMAGE_PIXELS = None


class PreviewSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


PREVIEW_LONG_SIDES = {PreviewSize.THUMBNAIL: 400, PreviewSize.FULL: 2400}


def render_preview(path: Path, size: PreviewSize) -> bytes:
    """Return an upright JPEG of the image, or of the PDF's first page, at `path`."""
    long_side = PREVIEW_LONG_SIDES[size]
    if detect_image_type(path):
        return encode_jpeg(load_upright_image(path, max_long_side=long_side))
    image, _ = render_page(path, 1, long_side=long_side)
    if size is PreviewSize.THUMBNAIL:
        # Thumbnails are shown as squares, and the top of a page is what identifies it.
        image = image.crop((0, 0, min(image.size), min(image.size)))
    return encode_jpeg(image)


def detect_image_type(path: Path) -> str | None:
    """Return the MIME type of a supported image, or None. Raises FileRejectedError."""
    with (
        _reject_damaged_image(),
        suppress(UnidentifiedImageError),
        Image.open(path, formats=IMAGE_FORMATS) as image,
    ):
        return MIME_TYPES_BY_FORMAT[str(image.format)]
    return None


def load_upright_image(path: Path, *, max_long_side: int) -> Image.Image:
    """Decode `path` to RGB, with its EXIF orientation applied. Raises FileRejectedError."""
    with _reject_damaged_image(), Image.open(path, formats=IMAGE_FORMATS) as source:
        check_limit(
            "Image pixel count",
            source.width * source.height,
            MAX_IMAGE_PIXEL_COUNT,
            RejectionReason.IMAGE_TOO_MANY_PIXELS,
        )
        with _DECODE_SEMAPHORE:
            image = _downscale_image(source, max_long_side)
        # Pillow raises SyntaxError for corrupt EXIF data, though the pixels are intact.
        with suppress(SyntaxError):
            ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_rgb(image)


def rotate_image(image: Image.Image, degrees: float) -> Image.Image:
    """Rotate counterclockwise. Quarter turns swap the sides, and the remaining skew keeps them."""
    quarter_turn_degrees = round(degrees / 90) * 90
    return image.rotate(quarter_turn_degrees, expand=True).rotate(
        degrees - quarter_turn_degrees, Image.Resampling.BILINEAR
    )


def erase_boxes(image: Image.Image, boxes: Iterable[Box], scale: float) -> None:
    """Paint `boxes` white on `image`, which has `scale` pixels per point."""
    for box in boxes:
        image.paste("white", box.scale(scale).round_edges())


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


@contextmanager
def _reject_damaged_image() -> Iterator[None]:
    try:
        yield
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        detail = f"Image decoding failed with {type(error).__name__}"
        raise FileRejectedError(RejectionReason.FILE_DAMAGED, detail) from error


def _downscale_image(image: Image.Image, max_long_side: int) -> Image.Image:
    # `Image.thumbnail` can give a very narrow image a width of 0.
    ratio = min(1, max_long_side / max(image.size))
    size = max(1, round(ratio * image.width)), max(1, round(ratio * image.height))
    image.draft(None, size)
    if image.mode in ("1", "P"):
        # Pillow resizes these modes by dropping pixels, which loses thin strokes.
        image = image.convert("L" if image.mode == "1" else None)
    return image.resize(size, reducing_gap=2)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit levels rather than scaling them.
        image = image.point(lambda level: level / 256)
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
