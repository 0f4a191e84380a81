"""The production processes share the test database, so the usual fixtures arrange their rows."""

import json
import socket
import sys
from contextlib import ExitStack
from datetime import UTC, datetime

import boto3
import httpx
import pytest

from fanchant.adapters.storage import PUBLIC_PREFIX
from fanchant.settings import ProductionSettings
from tests.integration.processes import (
    HOST,
    ChildProcess,
    HttpServer,
    RedisServer,
    S3Server,
    find_free_port,
)

BUCKET = "fanchant"
BUCKET_POLICY = {
    "Version": "2012-10-17",
    "Statement": [
        {
            "Effect": "Allow",
            "Principal": "*",
            "Action": "s3:GetObject",
            "Resource": f"arn:aws:s3:::{BUCKET}/{PUBLIC_PREFIX}*",
        }
    ],
}


@pytest.fixture(scope="session")
def shared_redis_server(tmp_path_factory):
    with RedisServer(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="session")
def shared_s3_server(tmp_path_factory):
    with S3Server(tmp_path_factory.mktemp("s3")) as server:
        client = boto3.client(
            "s3",
            endpoint_url=server.url,
            region_name="us-east-1",
            aws_access_key_id=server.access_key_id,
            aws_secret_access_key=server.secret_access_key,
        )
        client.create_bucket(Bucket=BUCKET)
        client.put_bucket_policy(Bucket=BUCKET, Policy=json.dumps(BUCKET_POLICY))
        yield server


@pytest.fixture
def redis_server(shared_redis_server):
    """Runs at the start of each test, even if the previous one stopped it."""
    shared_redis_server.ensure_running()
    return shared_redis_server


@pytest.fixture
def s3_server(shared_s3_server):
    shared_s3_server.ensure_running()
    return shared_s3_server


@pytest.fixture
def clock(clock):
    """Production processes read the system time."""
    clock.now = datetime.now(UTC)
    return clock


@pytest.fixture
def mail_port():
    """A reserved port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind((HOST, 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def production_environment(settings, redis_server, s3_server, mail_port):
    return {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "PUBLIC_URL": "https://api.fanchant.example",
        "SUPPORT_EMAIL": settings.support_email,
        "REDIS_URL": redis_server.url,
        "GOOGLE_IOS_CLIENT_ID": "ios-client",
        "GOOGLE_WEB_CLIENT_ID": "web-client",
        "GOOGLE_WEB_CLIENT_SECRET": "web-secret",
        "S3_BUCKET": BUCKET,
        "S3_ENDPOINT_URL": s3_server.url,
        "S3_ACCESS_KEY_ID": s3_server.access_key_id,
        "S3_SECRET_ACCESS_KEY": s3_server.secret_access_key,
        "MEDIA_PUBLIC_URL": f"{s3_server.url}/{BUCKET}/{PUBLIC_PREFIX}",
        "MAIL_SERVER": HOST,
        "MAIL_PORT": str(mail_port),
        "MAIL_FROM": "fanchant@example.com",
    }


@pytest.fixture
def production_settings(production_environment):
    return ProductionSettings(
        **{name.lower(): value for name, value in production_environment.items()}
    )


@pytest.fixture
def running_processes(runtime):
    """Depends on runtime, so that the processes stop before the tables are emptied."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(running_processes, production_environment, tmp_path):
    """Return a function that starts one more API process, and returns its HttpServer."""

    def start_api():
        port = find_free_port()
        options = ["--host", HOST, "--port", port, "--ws", "websockets-sansio"]
        server = HttpServer(
            [sys.executable, "-m", "uvicorn", "fanchant.main:app", *options],
            port=port,
            health_path="/health",
            log_path=tmp_path / f"api-{port}.log",
            environment=production_environment,
        )
        return running_processes.enter_context(server)

    return start_api


@pytest.fixture
def start_worker(running_processes, production_environment, tmp_path):
    """Return a function that starts a Celery worker, without beat."""

    def start_worker():
        options = ["--concurrency", 1, "--without-mingle", "--without-gossip"]
        worker = ChildProcess(
            [sys.executable, "-m", "celery", "--app", "fanchant.worker", "worker", *options],
            log_path=tmp_path / "worker.log",
            environment=production_environment,
        )
        return running_processes.enter_context(worker)

    return start_worker


@pytest.fixture
async def http_client():
    """A client without credentials, for storage URLs."""
    async with httpx.AsyncClient(trust_env=False, timeout=60) as client:
        yield client


@pytest.fixture
async def create_api_client(create_token):
    """Return a function that signs user in to an API process."""
    clients = []

    async def create_api_client(api_server, user):
        headers = {"Authorization": f"Bearer {await create_token(user)}"}
        clients.append(
            httpx.AsyncClient(base_url=api_server.url, headers=headers, trust_env=False, timeout=60)
        )
        return clients[-1]

    yield create_api_client
    for client in clients:
        await client.aclose()
