"""Child processes that a test can stop and start again."""

import os
import shutil
import socket
import subprocess
import time

import httpx
import pytest

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 15


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def find_program(name):
    return shutil.which(name) or pytest.fail(f"{name} is not on PATH", pytrace=False)


class ChildProcess:
    """Its output goes to log_path."""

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
                self.command, env=self.environment, stdout=log, stderr=log
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self.is_ready():
            if self.process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                pytest.fail(f"command={self.command} did not start:\n{self.log_path.read_text()}")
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
