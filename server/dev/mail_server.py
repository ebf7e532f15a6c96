"""A loopback SMTP server that prints and stores each message instead of relaying it."""

import json
import time
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path

import typer
from aiosmtpd import handlers
from aiosmtpd.controller import Controller


class DirectoryHandler(handlers.Message):
    """Writes `{to, subject, text, html}` to JSON files whose names sort by time of arrival."""

    def __init__(self, directory: Path) -> None:
        super().__init__()
        self._directory = directory

    def handle_message(self, message: Message) -> None:
        decoded_message = message_from_bytes(message.as_bytes(), policy=policy.default)
        bodies = {
            part.get_content_subtype(): part.get_content()
            for part in decoded_message.walk()
            if not part.is_multipart()
        }
        mail = {
            "to": decoded_message["X-RcptTo"],
            "subject": decoded_message["Subject"],
            "text": bodies.get("plain"),
            "html": bodies.get("html"),
        }
        # Renamed once complete, so that a reader never sees a partial file.
        path = self._directory / f"{time.time_ns()}.tmp"
        path.write_text(json.dumps(mail, indent=2))
        path.rename(path.with_suffix(".json"))
        typer.echo(f"To: {mail['to']}\nSubject: {mail['subject']}\n\n{mail['text']}\n")


@contextmanager
def run_mail_server(*, port: int, directory: Path) -> Iterator[None]:
    directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(DirectoryHandler(directory), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()
