"""Private PostgreSQL and Redis servers that a test may stop. Written for Linux."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path

from dev.stack import find_free_port


class PostgresServer:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        # PostgreSQL refuses to run as root.
        self._user = "nobody" if os.geteuid() == 0 else None
        if self._user:
            shutil.chown(directory, self._user)
        self._run_program("initdb", "--username=lintel", "--auth=trust", "--locale=C.UTF-8")

    def get_url(self, database_name):
        return f"postgresql://lintel@127.0.0.1:{self._port}/{database_name}"

    def start(self):
        options = f"-p {self._port} -k {self._directory}"
        self._run_program("pg_ctl", "start", f"--options={options}", "--log=server.log")

    def kill(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self._run_program("pg_ctl", "stop", "--mode=immediate")

    def _run_program(self, name, *arguments):
        command = [self._binary_directory / name, *arguments, f"--pgdata={self._directory}"]
        subprocess.run(command, check=True, cwd=self._directory, user=self._user)


class RedisServer:
    """Persists nothing, so a restart loses the queued tasks."""

    def __init__(self):
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}/0"

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""],
            stdout=subprocess.DEVNULL,
        )

    def kill(self):
        self._process.kill()
        self._process.wait()


@contextmanager
def mount_small_disk(directory, *, size):
    """Yield the path of a tmpfs of `size`, mounted in a namespace that ends with the block."""
    script = 'mount -t tmpfs -o size="$1" tmpfs "$2" && echo mounted && cat'
    command = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh", size, directory]
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as process:
        assert process.stdout.readline() == b"mounted\n"
        yield Path(f"/proc/{process.pid}/root{directory}")
