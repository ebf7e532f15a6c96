"""Readable, unique names for the files of an archive."""

import re
import unicodedata
from itertools import count

from pathvalidate import sanitize_filename

from lintel.documents.models import Document

MAX_STEM_BYTES = 150
DEFAULT_STEM = "Untitled"
EXTENSIONS_BY_MIME_TYPE = {
    "application/pdf": ".pdf",
    "image/jpeg": ".jpg",
    "image/png": ".png",
    "image/heic": ".heic",
    "image/webp": ".webp",
}
KNOWN_EXTENSION = re.compile(r"\.(pdf|jpe?g|png|hei[cf]|webp)$", re.IGNORECASE)


def sanitize_stem(name: str) -> str:
    """Return `name` as one path segment that Windows, macOS and Linux all accept."""
    stem = sanitize_filename(
        unicodedata.normalize("NFC", name), replacement_text=" ", max_len=MAX_STEM_BYTES
    )
    # pathvalidate keeps "." and "..", and a leading dot would hide the file.
    return sanitize_filename(" ".join(stem.split()).strip(". ")) or DEFAULT_STEM


class PathAllocator:
    """Allocates paths that are unique on case-insensitive file systems too."""

    def __init__(self) -> None:
        self._folded_paths: set[str] = set()

    def allocate_path(self, directory: str, name: str, extension: str) -> str:
        base_path = f"{directory}/{sanitize_stem(name)}"
        path = f"{base_path}{extension}"
        copy_numbers = count(2)
        while path.casefold() in self._folded_paths:
            path = f"{base_path} ({next(copy_numbers)}){extension}"
        self._folded_paths.add(path.casefold())
        return path

    def allocate_document_path(self, document: Document) -> str:
        """The extension follows the content, whatever the document's name says."""
        return self.allocate_path(
            f"documents/{document.type}",
            KNOWN_EXTENSION.sub("", document.name),
            EXTENSIONS_BY_MIME_TYPE[document.mime_type],
        )
