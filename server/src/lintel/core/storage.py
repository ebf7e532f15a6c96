from collections.abc import AsyncIterator, Iterable
from contextlib import suppress
from datetime import datetime
from functools import partial
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from lintel.core.database import Transaction

CHUNK_SIZE_BYTES = 1024 * 1024
KEY_GLOB = "[0-9a-f]" * 32


class Storage:
    """Immutable files in one directory, each named by a random key."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    @staticmethod
    def create_key() -> str:
        return uuid4().hex

    def get_path(self, key: str) -> Path:
        return self.directory / key

    def list_keys(self, *, modified_before: datetime) -> list[str]:
        keys = []
        for path in self.directory.glob(KEY_GLOB):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    keys.append(path.name)
        return keys

    async def read_chunks(self, key: str) -> AsyncIterator[bytes]:
        async with aiofiles.open(self.get_path(key), "rb") as file:
            while chunk := await file.read(CHUNK_SIZE_BYTES):
                yield chunk

    async def delete_files(self, keys: Iterable[str]) -> None:
        for key in keys:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(self.get_path(key))

    def delete_after_commit(self, session: Transaction, keys: Iterable[str]) -> None:
        session.after_commit(partial(self.delete_files, list(keys)))
