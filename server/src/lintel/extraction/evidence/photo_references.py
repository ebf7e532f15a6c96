"""Resolves references such as "see Photo 12" to photos that are printed elsewhere."""

import re
from collections import defaultdict
from collections.abc import Iterable

from lintel.extraction.evidence.context import is_caption
from lintel.extraction.models import Box, Page

PHOTO_REFERENCE = re.compile(r"\b(?:photo|picture|image|figure) ?#?(\d+)\b", re.IGNORECASE)


class PhotoIndex:
    def __init__(self, pages: Iterable[Page]) -> None:
        self._photos_by_number: defaultdict[str, list[tuple[Page, Box]]] = defaultdict(list)
        for page in pages:
            for line in page.lines:
                if reference := PHOTO_REFERENCE.match(line.text):
                    self._photos_by_number[reference[1]] += [
                        (page, photo) for photo in page.image_boxes if is_caption(line, photo)
                    ]

    def find_referenced_photo(self, text: str, page_number: int) -> tuple[Page, Box] | None:
        """Return the first photo that `text`, which is on page `page_number`, refers to."""
        reference = PHOTO_REFERENCE.search(text)
        photos = self._photos_by_number.get(reference[1], []) if reference else []
        if len(photos) > 1:
            # Where numbers repeat, a section's photos follow its text.
            photos = [(page, photo) for page, photo in photos if page.number >= page_number]
        return photos[0] if photos else None
