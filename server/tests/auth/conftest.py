import json
import re

import pytest

from dev.mail_server import run_mail_server
from tests.auth.requests import EMAIL, request_reset, sign_up


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
async def tokens(client):
    return (await sign_up(client)).json()


@pytest.fixture
def smtp_port(settings, unused_tcp_port):
    settings.smtp_host = "127.0.0.1"
    settings.smtp_port = unused_tcp_port
    settings.smtp_security = "none"
    settings.smtp_sender = "lintel@example.com"
    return unused_tcp_port


@pytest.fixture
def receive_mails(smtp_port, tmp_path, task_queue, context):
    """Returns a function that runs the queued tasks and gives every message received over SMTP."""
    directory = tmp_path / "mail"

    async def receive_mails():
        await task_queue.run_tasks(context)
        return [json.loads(path.read_text()) for path in sorted(directory.iterdir())]

    with run_mail_server(port=smtp_port, directory=directory):
        yield receive_mails


@pytest.fixture
def obtain_reset_code(client, receive_mails):
    async def obtain_reset_code(email=EMAIL):
        await request_reset(client, email)
        mails = await receive_mails()
        return re.search(r"\d{8}", mails[-1]["text"]).group()

    return obtain_reset_code
