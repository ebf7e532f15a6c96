"""Renders the drawings in pictures/ as JPEG photos."""

from io import BytesIO
from pathlib import Path

import resvg_py
from PIL import Image

PICTURE_DIRECTORY = Path(__file__).parent / "pictures"


def render_picture(name: str, *, width: int) -> bytes:
    png_bytes = resvg_py.svg_to_bytes(svg_path=str(PICTURE_DIRECTORY / f"{name}.svg"), width=width)
    return encode_jpeg(Image.open(BytesIO(png_bytes)))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=88)
    return output.getvalue()
