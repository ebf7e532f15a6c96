"""Settings for a server on a developer's machine. None of them is safe for production."""

import os
from pathlib import Path

from lintel.core.settings import Settings

TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1:5432/lintel_test")
TEST_REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/15")

UNLIMITED_RATE = "100000/minute"
RATE_LIMIT_NAMES = [name for name in Settings.model_fields if name.startswith("rate_limit_")]


def build_environment(*, database_url: str, redis_url: str, data_directory: Path) -> dict[str, str]:
    """Return a value for every setting, so that none is inherited. An empty one is the default."""
    return {
        **{name.upper(): "" for name in Settings.model_fields},
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "STORAGE_DIRECTORY": str(data_directory / "storage"),
        "JWT_SECRET": "development-only-secret-never-for-production",
        **{name.upper(): UNLIMITED_RATE for name in RATE_LIMIT_NAMES},
    }
