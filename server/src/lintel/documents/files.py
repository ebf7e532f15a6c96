"""Turns the parts of an upload into one checked file in storage."""

import hashlib
import os
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import aiofiles
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from lintel.core.errors import ApiError, ErrorCode
from lintel.core.storage import CHUNK_SIZE_BYTES, Storage
from lintel.extraction.errors import FileRejectedError, RejectionReason
from lintel.extraction.files import PDF_MIME_TYPE, FileInfo, inspect_file
from lintel.extraction.scans import create_scan_pdf


@dataclass(frozen=True)
class StoredFile:
    storage_key: str
    mime_type: str
    page_count: int | None
    size_bytes: int
    content_hash: str


async def store_file(
    storage: Storage, parts: Sequence[UploadFile], *, is_report: bool
) -> StoredFile:
    """Store `parts` as one file. Several photos, or any photo of a report, become a PDF."""
    key = storage.create_key()
    part_keys = [storage.create_key() for _ in parts]
    part_paths = [storage.get_path(part_key) for part_key in part_keys]
    try:
        for part, path in zip(parts, part_paths, strict=True):
            await _write_part(part, path)
        return await run_in_threadpool(_assemble_file, part_paths, storage.get_path(key), is_report)
    except Exception:
        await storage.delete_files([key])
        raise
    finally:
        await storage.delete_files(part_keys)


async def _write_part(part: UploadFile, path: Path) -> None:
    async with aiofiles.open(path, "wb") as file:
        while chunk := await part.read(CHUNK_SIZE_BYTES):
            await file.write(chunk)


def _assemble_file(part_paths: list[Path], output_path: Path, is_report: bool) -> StoredFile:
    try:
        info = _combine_parts(part_paths, output_path, is_report)
    except FileRejectedError as error:
        is_not_pdf = is_report and error.reason is RejectionReason.FILE_UNSUPPORTED
        code = ErrorCode.FILE_NOT_PDF if is_not_pdf else ErrorCode(error.reason)
        raise ApiError(code, str(error)) from error
    with output_path.open("r+b") as file:
        content_hash = hashlib.file_digest(file, "sha256").hexdigest()
        # The bytes must be on disk before the row that refers to them commits.
        os.fsync(file)
    return StoredFile(
        storage_key=output_path.name,
        mime_type=info.mime_type,
        page_count=info.page_count,
        size_bytes=output_path.stat().st_size,
        content_hash=content_hash,
    )


def _combine_parts(part_paths: list[Path], output_path: Path, is_report: bool) -> FileInfo:
    if len(part_paths) == 1:
        info = inspect_file(part_paths[0])
        if info.mime_type == PDF_MIME_TYPE or not is_report:
            part_paths[0].rename(output_path)
            return info
    return create_scan_pdf(part_paths, output_path)
