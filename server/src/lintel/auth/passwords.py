import asyncio
import os
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

from lintel.core.settings import Settings

# A pool of its own, so that a burst of sign-ins cannot occupy the threads that file I/O needs.
_executor = ThreadPoolExecutor(max_workers=os.cpu_count(), thread_name_prefix="password-hash")


async def hash_password(password: str, *, settings: Settings) -> str:
    hasher = _get_hasher(settings.bcrypt_rounds)
    return await asyncio.wrap_future(_executor.submit(hasher.hash, _normalize_password(password)))


async def verify_password(password: str, password_hash: str | None, *, settings: Settings) -> bool:
    """A missing `password_hash` takes as long to refuse as a wrong password."""
    hasher = _get_hasher(settings.bcrypt_rounds)
    return await asyncio.wrap_future(
        _executor.submit(hasher.verify, _normalize_password(password), password_hash)
    )


@cache
def _get_hasher(rounds: int) -> CryptContext:
    # Plain bcrypt refuses a password of more than 72 bytes.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)
