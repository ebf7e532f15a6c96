"""Runs the Tesseract executable on one image."""

import csv
import io
import os
import subprocess
from dataclasses import dataclass
from itertools import groupby
from operator import itemgetter

from PIL import Image

from lintel.extraction.models import Box

TIMEOUT_SECONDS = 120
COMMAND = ("tesseract", "stdin", "stdout", "--dpi", "220", "tsv")


@dataclass(frozen=True, slots=True)
class Word:
    text: str
    box: Box
    """In pixels."""
    confidence: float
    """From 0 to 100."""


def recognize_rows(image: Image.Image) -> list[list[Word]]:
    """Return the words of `image`, row by row, in Tesseract's reading order."""
    bitmap = io.BytesIO()
    image.save(bitmap, "PPM")
    process = subprocess.run(
        COMMAND,
        input=bitmap.getvalue(),
        # One process for each page is much faster than several threads for one page.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        capture_output=True,
        timeout=TIMEOUT_SECONDS,
        check=True,
    )
    records = csv.DictReader(
        io.StringIO(process.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    word_records = (record for record in records if record["text"].strip())
    rows = groupby(word_records, key=itemgetter("block_num", "par_num", "line_num"))
    return [[_parse_word(record) for record in row] for _, row in rows]


def _parse_word(record: dict[str, str]) -> Word:
    left, top, width, height = (int(record[key]) for key in ("left", "top", "width", "height"))
    box = Box(left, top, left + width, top + height)
    return Word(record["text"].strip(), box, float(record["conf"]))
