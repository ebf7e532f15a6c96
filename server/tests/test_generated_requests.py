"""Schemathesis sends valid and invalid requests to every route of the OpenAPI description."""

import asyncio
import json
import sys
from pathlib import Path

import pytest

from tests.account.populate import populate_account

# A DELETE would remove the rows that the other requests use, so those routes run apart.
EXCLUDE_DELETE = "--exclude-method=DELETE"


def remove_idempotency_key(node):
    """Generated keys collide, and a repeated request would never reach its route."""
    if "parameters" in node:
        node["parameters"] = [
            item for item in node["parameters"] if item["name"] != "Idempotency-Key"
        ]
    return node


@pytest.fixture
async def run_schemathesis(app, server_address, client, factory, user, tmp_path):
    ids = await populate_account(client, factory, user)
    # With real ids, a request gets past the ownership check and reaches the database.
    overrides = [
        f'"{name}" = "{row_id}"'
        for resource, row_id in ids.items()
        for name in (f"path.{resource}_id", f"body.{resource}Id")
    ]
    overrides.append(f'"body.findingIds" = ["{ids["finding"]}"]')
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *overrides]))
    description = json.loads(json.dumps(app.openapi()), object_hook=remove_idempotency_key)
    (tmp_path / "openapi.json").write_text(json.dumps(description))

    async def run_schemathesis(*options):
        process = await asyncio.create_subprocess_exec(
            # Poetry may write a relative shebang, which fails in another working directory.
            sys.executable,
            *(Path(sys.executable).with_name("schemathesis"), "run", "openapi.json"),
            f"--url=http://{server_address}",
            f"--header=Authorization: {client.headers['Authorization']}",
            "--checks=not_a_server_error,response_schema_conformance",
            # The event stream stays open for as long as its report is queued.
            "--exclude-path-regex=/events$",
            *options,
            cwd=tmp_path,
        )
        return await process.wait()

    return run_schemathesis


async def test_seeded_requests_cause_no_server_error(run_schemathesis):
    exit_code = await run_schemathesis(
        EXCLUDE_DELETE, "--seed=1", "--phases=fuzzing", "--max-examples=5"
    )

    assert exit_code == 0


@pytest.mark.slow
async def test_boundary_and_random_requests_cause_no_server_error(run_schemathesis):
    exit_code = await run_schemathesis(
        EXCLUDE_DELETE, "--phases=coverage,fuzzing", "--max-examples=200"
    )

    assert exit_code == 0


@pytest.mark.slow
async def test_delete_requests_cause_no_server_error(run_schemathesis):
    exit_code = await run_schemathesis("--include-method=DELETE", "--phases=coverage")

    assert exit_code == 0
