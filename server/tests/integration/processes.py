"""Child processes that a test can stop and start again."""

import json
import os
import re
import shutil
import signal
import socket
import subprocess
import time
from contextlib import contextmanager
from functools import partial
from pathlib import Path

import httpx
import pytest

from tests.fixtures import sockets

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 15
MEGABYTE = 1024 * 1024

wait_until = partial(sockets.wait_until, timeout_seconds=WAIT_TIMEOUT_SECONDS)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def find_program(name):
    return shutil.which(name) or pytest.fail(f"{name} is not on PATH", pytrace=False)


class ChildProcess:
    """Its output goes to log_path, whose directory is its working directory."""

    def __init__(self, command, *, log_path, environment=None):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = os.environ | (environment or {})
        self.process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    def is_ready(self):
        return True

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, cwd=self.log_path.parent, env=self.environment, stdout=log, stderr=log
            )
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while not self.is_ready():
            if self.process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                pytest.fail(f"command={self.command} did not start:\n{self.read_log()}")
            time.sleep(0.05)

    def stop(self):
        self.process.terminate()
        try:
            self.process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.kill()

    def kill(self):
        self.process.kill()
        self.process.wait()

    def ensure_running(self):
        if self.process.poll() is not None:
            self.start()

    @contextmanager
    def suspend(self):
        """Keep the process's connections open, without answers."""
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)

    def read_log(self):
        return self.log_path.read_text()

    def find_records(self, **fields):
        """Return the log records that have fields. Raises for a line that is not JSON."""
        *complete_lines, _ = self.read_log().split("\n")
        records = map(json.loads, complete_lines)
        return [record for record in records if fields.items() <= record.items()]

    async def wait_for_records(self, *, count=1, **fields):
        await wait_until(lambda: len(self.find_records(**fields)) >= count)
        return self.find_records(**fields)

    def read_peak_memory_bytes(self):
        status = Path(f"/proc/{self.process.pid}/status").read_text()
        return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) * 1024


class RedisServer(ChildProcess):
    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://{HOST}:{self.port}"
        options = ["--bind", HOST, "--port", self.port, "--save", "", "--dir", directory]
        super().__init__([find_program("redis-server"), *options], log_path=directory / "redis.log")

    def is_ready(self):
        with socket.socket() as connection:
            return connection.connect_ex((HOST, self.port)) == 0


class HttpServer(ChildProcess):
    def __init__(self, command, *, port, health_path, **options):
        super().__init__(command, **options)
        self.url = f"http://{HOST}:{port}"
        self.health_path = health_path

    def is_ready(self):
        try:
            return httpx.get(self.url + self.health_path, trust_env=False).is_success
        except httpx.TransportError:
            return False


class S3Server(HttpServer):
    access_key_id = "fanchant-test"
    secret_access_key = "fanchant-test-secret"

    def __init__(self, directory):
        port = find_free_port()
        options = ["--address", f"{HOST}:{port}", "--certs-dir", directory / "certificates"]
        super().__init__(
            [find_program("minio"), "server", *options, directory / "data"],
            port=port,
            health_path="/minio/health/cluster",
            log_path=directory / "minio.log",
            environment={
                "MINIO_ROOT_USER": self.access_key_id,
                "MINIO_ROOT_PASSWORD": self.secret_access_key,
                "MINIO_BROWSER": "off",
                "MINIO_CALLHOME_ENABLE": "off",
                "MINIO_UPDATE": "off",
            },
        )
