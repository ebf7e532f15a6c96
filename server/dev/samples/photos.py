"""Renders the drawings in pictures/ as JPEG photos."""

from io import BytesIO
from pathlib import Path

import resvg_py
from PIL import Image

from lintel.extraction.images import encode_jpeg

PICTURE_DIRECTORY = Path(__file__).parent / "pictures"


def render_picture(name: str, *, width: int) -> bytes:
    png_bytes = resvg_py.svg_to_bytes(svg_path=str(PICTURE_DIRECTORY / f"{name}.svg"), width=width)
    return encode_jpeg(Image.open(BytesIO(png_bytes)).convert("RGB"))
