import logging
from collections.abc import Mapping
from pathlib import Path

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from lintel.core.settings import Settings

TEMPLATE_DIRECTORY = Path(__file__).with_name("mail_templates")
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class MailError(Exception):
    """The SMTP server is unreachable or did not accept the message."""


async def send_mail(
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    template_name: str,
    variables: Mapping[str, object],
) -> None:
    """Render the text and HTML templates named `template_name`, and send them as one message."""
    if not settings.smtp_host or not settings.smtp_sender:
        logger.warning("SMTP_HOST is not set, so template=%s was not sent", template_name)
        return
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_sender,
        MAIL_FROM_NAME="Lintel",
        TEMPLATE_FOLDER=TEMPLATE_DIRECTORY,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail(name="", email=recipient)],
        subject=subject,
        template_body={"subject": subject, **variables},
        # This subtype becomes the first part, and mail clients prefer the last.
        subtype=MessageType.plain,
    )
    try:
        await FastMail(config).send_message(
            message, plain_template=f"{template_name}.txt", html_template=f"{template_name}.html"
        )
    except ConnectionErrors as error:
        raise MailError(f"SMTP_HOST={settings.smtp_host} failed: {error}") from error
    except SMTPException as error:
        # A refusal quotes `recipient`, which must stay out of logs.
        raise MailError(f"SMTP_HOST={settings.smtp_host} failed: {type(error).__name__}") from None
