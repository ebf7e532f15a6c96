from uuid import uuid4

import pytest


@pytest.fixture
def write_file(tmp_path):
    """Returns a function that writes bytes to a path with no extension, as storage does."""

    def write_file(content):
        path = tmp_path / uuid4().hex
        path.write_bytes(content)
        return path

    return write_file
