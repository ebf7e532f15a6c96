"""`python -m dev` runs the whole server on this machine until it is interrupted."""

import asyncio
import os
import shutil
import signal
import sys
import time
from typing import Annotated
from urllib.parse import urlsplit

import typer
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.database import SERVER_DIRECTORY, add_database_suffix, drop_database, prepare_database
from dev.environment import TEST_DATABASE_URL, TEST_REDIS_URL, build_environment
from dev.mail_server import run_mail_server
from dev.seed import seed_household
from dev.stack import Stack
from lintel.core.error_handlers import INFRASTRUCTURE_ERRORS

DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
E2E_DATA_DIRECTORY = DATA_DIRECTORY / "e2e"
E2E_REDIS_PATH = "/14"
POLL_INTERVAL_SECONDS = 0.5
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def main(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    mail_port: int = 8025,
    is_e2e: Annotated[
        bool, typer.Option("--e2e", help="Start empty, apart from the development data.")
    ] = False,
) -> None:
    """Run the API, the workers, beat and an SMTP stand-in."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, exit_on_signal)
    environment = prepare_e2e_environment(mail_port) if is_e2e else prepare_environment(mail_port)
    mail_directory = (E2E_DATA_DIRECTORY if is_e2e else DATA_DIRECTORY) / "mail"
    try:
        with (
            run_mail_server(port=mail_port, directory=mail_directory),
            Stack(environment, host=host, port=port) as stack,
        ):
            stack.wait_until_healthy()
            if not is_e2e:
                seed_household(stack.api_url)
            typer.echo(f"Lintel's API is ready at {stack.api_url}")
            while True:
                time.sleep(POLL_INTERVAL_SECONDS)
                stack.check_processes()
    except OSError as error:
        sys.exit(str(error))


def exit_on_signal(*_: object) -> None:
    # Ctrl-C under `concurrently` sends a second signal, which must not interrupt the shutdown.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


def prepare_environment(mail_port: int) -> dict[str, str]:
    defaults = build_environment(
        database_url="postgresql://127.0.0.1:5432/lintel",
        redis_url="redis://127.0.0.1:6379/0",
        data_directory=DATA_DIRECTORY,
    ) | build_stand_in_environment(mail_port)
    environment = {name: os.environ.get(name, value) for name, value in defaults.items()}
    prepare_services(environment, should_reset=False)
    return environment


def prepare_e2e_environment(mail_port: int) -> dict[str, str]:
    """Ignores the ordinary settings, so that the reset cannot reach the development data."""
    environment = build_environment(
        database_url=add_database_suffix(TEST_DATABASE_URL, "_e2e"),
        redis_url=urlsplit(TEST_REDIS_URL)._replace(path=E2E_REDIS_PATH).geturl(),
        data_directory=E2E_DATA_DIRECTORY,
    ) | build_stand_in_environment(mail_port)
    shutil.rmtree(E2E_DATA_DIRECTORY, ignore_errors=True)
    prepare_services(environment, should_reset=True)
    return environment


def build_stand_in_environment(mail_port: int) -> dict[str, str]:
    return {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(mail_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "lintel@example.com",
        "OIDC_ISSUER": os.environ.get("OIDC_ISSUER", "http://localhost:8090"),
        "OIDC_CLIENT_ID": "lintel",
    }


def prepare_services(environment: dict[str, str], *, should_reset: bool) -> None:
    """Migrate the database, or exit with one line that names the setting to correct."""
    database_url, redis_url = environment["DATABASE_URL"], environment["REDIS_URL"]
    try:
        with Redis.from_url(redis_url) as redis:
            redis.ping()
            if should_reset:
                redis.flushdb()
                asyncio.run(drop_database(database_url))
        asyncio.run(prepare_database(database_url))
    except RedisError as error:
        sys.exit(describe_failure("Redis", "REDIS_URL", redis_url, error))
    except INFRASTRUCTURE_ERRORS as error:
        sys.exit(describe_failure("PostgreSQL", "DATABASE_URL", database_url, error))


def describe_failure(service: str, setting: str, url: str, error: Exception) -> str:
    cause = str(error).partition("\n")[0] or type(error).__name__
    # A formatted URL object hides its password.
    return f"Cannot use {service} at {make_url(url)} ({cause}). Start it, or set {setting}."


if __name__ == "__main__":
    typer.run(main)
