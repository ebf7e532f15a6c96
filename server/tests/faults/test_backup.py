import os
import re
import shutil
import subprocess

import pytest

from dev.database import SERVER_DIRECTORY, drop_database
from dev.samples.report import render_report
from tests.api_requests import get_json, import_report, post_project
from tests.faults.reports import wait_until_state

pytestmark = pytest.mark.slow

LIST_PATHS = ("/homes", "/projects", "/documents", "/reports", "/findings", "/search?query=roof")


def read_documented_scripts():
    """Return the backup script and the restore script of the deployment page."""
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    section = page.partition("## Backup and restore")[2]
    # The page's commands run in server/, and these run in a temporary directory.
    section = section.replace("poetry run", f"poetry -C '{SERVER_DIRECTORY}' run")
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


async def read_account(client, report):
    file_response = await client.get(f"/documents/{report['documentId']}/file")
    return [file_response.content, *[await get_json(client, path) for path in LIST_PATHS]]


async def test_documented_backup_restores_whole_account(
    client, home, stack, environment, postgres, tmp_path
):
    def run_script(script):
        subprocess.run(
            ["sh", "-ec", script], check=True, cwd=tmp_path, env=os.environ | environment
        )

    backup_script, restore_script = read_documented_scripts()
    await post_project(client, home)
    await import_report(client, home, render_report())
    report = await wait_until_state(client, "ready")
    expected_account = await read_account(client, report)

    run_script(backup_script)
    for name in list(stack.processes):
        stack.kill_process(name)
    await drop_database(environment["DATABASE_URL"])
    run_script(f"createdb --maintenance-db={postgres.get_url('postgres')} lintel")
    shutil.rmtree(environment["STORAGE_DIRECTORY"])
    run_script(restore_script)
    stack.start_process("api")
    stack.wait_until_healthy()

    assert await read_account(client, report) == expected_account
