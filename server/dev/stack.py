"""Runs the server's production entry points as child processes."""

import os
import socket
import subprocess
import sys
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from typing import Self

import httpx
import psutil
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

STARTUP_TIMEOUT_SECONDS = 180
SHUTDOWN_TIMEOUT_SECONDS = 5


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class Stack:
    """The API, one worker for each queue, and beat. Leaving the `with` block stops them all."""

    def __init__(
        self, environment: Mapping[str, str], *, port: int, host: str = "127.0.0.1"
    ) -> None:
        self.api_url = f"http://{host}:{port}"
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self._environment = {**os.environ, **environment}
        celery = ["celery", "--quiet", "--app=lintel.worker"]
        worker = [*celery, "worker", "--without-mingle", "--without-gossip"]
        schedule_path = Path(environment["STORAGE_DIRECTORY"]).parent / "beat-schedule"
        schedule_path.parent.mkdir(parents=True, exist_ok=True)
        self._commands = {
            "api": [
                *("uvicorn", "lintel.main:app", f"--host={host}", f"--port={port}"),
                *("--log-level=warning", "--timeout-graceful-shutdown=2"),
                # Longer than a client's, so that no connection closes just as it is reused.
                "--timeout-keep-alive=75",
            ],
            "worker": [*worker, "--queues=default", "--concurrency=2", "--hostname=default@%h"],
            "ocr-worker": [*worker, "--queues=ocr", "--concurrency=1", "--hostname=ocr@%h"],
            "beat": [*celery, "beat", f"--schedule={schedule_path}"],
        }

    def __enter__(self) -> Self:
        for name in self._commands:
            self.start_process(name)
        return self

    def __exit__(self, *exception_info: object) -> None:
        for process in self.processes.values():
            process.terminate()
        for name, process in list(self.processes.items()):
            with suppress(subprocess.TimeoutExpired):
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            self.kill_process(name)

    def start_process(self, name: str) -> None:
        self.processes[name] = subprocess.Popen(
            [sys.executable, "-m", *self._commands[name]],
            env=self._environment,
            stdin=subprocess.DEVNULL,
        )

    def kill_process(self, name: str) -> None:
        process = self.processes.pop(name)
        if process.poll() is None:
            children = psutil.Process(process.pid).children(recursive=True)
            process.kill()
            for child in children:
                with suppress(psutil.NoSuchProcess):
                    child.kill()
        process.wait()

    def check_processes(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise ChildProcessError(f"Process {name!r} exited with code {process.returncode}")

    @retry(
        retry=retry_if_exception_type(httpx.HTTPError),
        stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS),
        wait=wait_fixed(0.1),
        reraise=True,
    )
    def wait_until_healthy(self) -> None:
        self.check_processes()
        httpx.get(f"{self.api_url}/health", trust_env=False).raise_for_status()
