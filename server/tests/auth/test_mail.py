import re
import traceback

import pytest

from dev.mail_server import DirectoryHandler
from lintel.core.mail import MailError
from tests.auth.requests import confirm_reset, request_reset

pytestmark = pytest.mark.usefixtures("tokens")


async def test_reset_mail_goes_to_normalized_address(client, receive_mails):
    await request_reset(client, " Owner@Example.com")

    [mail] = await receive_mails()

    assert (mail["to"], mail["subject"]) == ("owner@example.com", "Your Lintel password reset code")


async def test_reset_mail_has_same_code_in_text_and_html(client, receive_mails):
    await request_reset(client)

    [mail] = await receive_mails()

    [code] = re.findall(r"\d{8}", mail["text"])
    assert f">{code}</strong>" in mail["html"]


async def test_unknown_address_gets_no_mail(client, receive_mails):
    await request_reset(client, "unknown@example.com")

    assert await receive_mails() == []


async def test_reset_is_followed_by_password_changed_mail(client, obtain_reset_code, receive_mails):
    await confirm_reset(client, await obtain_reset_code())

    mails = await receive_mails()

    assert mails[-1]["subject"] == "Your Lintel password was changed"


@pytest.mark.usefixtures("smtp_port")
async def test_smtp_outage_fails_task_and_not_request(client, task_queue, context):
    response = await request_reset(client)

    assert response.status_code == 202
    with pytest.raises(MailError, match=r"SMTP_HOST=127\.0\.0\.1 failed"):
        await task_queue.run_tasks(context)


async def test_mail_is_not_sent_in_cleartext_when_starttls_is_required(
    client, settings, receive_mails
):
    settings.smtp_security = "starttls"
    await request_reset(client)

    with pytest.raises(MailError, match="STARTTLS extension not supported"):
        await receive_mails()


async def test_error_of_refused_mail_omits_recipient(client, receive_mails, monkeypatch):
    async def refuse_recipient(*_):
        return "550 owner@example.com is unknown"

    monkeypatch.setattr(DirectoryHandler, "handle_RCPT", refuse_recipient, raising=False)
    await request_reset(client)

    with pytest.raises(MailError, match="SMTPRecipientsRefused") as error:
        await receive_mails()

    assert "owner@example.com" not in "".join(traceback.format_exception(error.value))


async def test_missing_smtp_host_is_logged(client, task_queue, context, caplog):
    await request_reset(client)

    await task_queue.run_tasks(context)

    assert caplog.messages == ["SMTP_HOST is not set, so template=password_reset was not sent"]
