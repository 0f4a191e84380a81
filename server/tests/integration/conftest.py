"""The production processes share the test database, so the usual fixtures arrange their rows."""

import socket
import sys
from contextlib import ExitStack
from datetime import UTC, datetime
from functools import partial

import boto3
import httpx
import pytest
from redis import Redis

from fanchant.adapters.job_queue import CeleryJobQueue
from fanchant.adapters.storage import PUBLIC_PREFIX
from fanchant.settings import ProductionSettings
from tests.documentation import get_documented_bucket_policy, get_documented_command
from tests.integration.processes import (
    HOST,
    ChildProcess,
    HttpServer,
    RedisServer,
    S3Server,
    find_free_port,
)

BUCKET = "fanchant"
# Each client would otherwise load the CA certificates again.
CLIENT_OPTIONS = {"trust_env": False, "timeout": 60, "verify": httpx.create_ssl_context()}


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
        client.put_bucket_policy(Bucket=BUCKET, Policy=get_documented_bucket_policy())
        yield server


@pytest.fixture
def redis_server(shared_redis_server):
    """Runs and is empty at the start of each test, even if the previous one stopped it."""
    shared_redis_server.ensure_running()
    with Redis.from_url(shared_redis_server.url) as client:
        client.flushall()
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
def closed_port():
    """A reserved port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind((HOST, 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def production_environment(settings, redis_server, s3_server, closed_port, tmp_path_factory):
    return {
        # Where bytecode files are disabled, each process would compile every dependency.
        "PYTHONDONTWRITEBYTECODE": "",
        "PYTHONPYCACHEPREFIX": str(tmp_path_factory.getbasetemp() / "bytecode"),
        "no_proxy": HOST,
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
        "MAIL_PORT": str(closed_port),
        "MAIL_FROM": "fanchant@example.com",
    }


@pytest.fixture
def production_settings(production_environment):
    values = {name.lower(): value for name, value in production_environment.items()}
    return ProductionSettings(
        **{name: values[name] for name in values.keys() & ProductionSettings.model_fields}
    )


@pytest.fixture
def running_processes(runtime):
    """Depends on runtime, so that the processes stop before the tables are emptied."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def python_path():
    return sys.executable


@pytest.fixture
def start_api(python_path, production_environment, running_processes, tmp_path):
    """Return a function that starts one more API process, and returns its HttpServer."""

    def start_api():
        port = find_free_port()
        server = HttpServer(
            [python_path, "-m", *get_documented_command("API"), "--host", HOST, "--port", port],
            port=port,
            health_path="/health",
            log_path=tmp_path / f"api-{port}.log",
            environment=production_environment,
        )
        return running_processes.enter_context(server)

    return start_api


@pytest.fixture
def start_celery(python_path, production_environment, running_processes, tmp_path):
    def start_celery(process_name):
        process = ChildProcess(
            [python_path, "-m", *get_documented_command(process_name)],
            log_path=tmp_path / f"{process_name.lower()}.log",
            environment=production_environment,
        )
        return running_processes.enter_context(process)

    return start_celery


@pytest.fixture
def start_worker(start_celery):
    return partial(start_celery, "Worker")


@pytest.fixture
def start_beat(start_celery):
    return partial(start_celery, "Beat")


@pytest.fixture
def queue_job(redis_server):
    return lambda function: CeleryJobQueue(redis_server.url).enqueue(function.__name__)


@pytest.fixture
async def http_client():
    """A client without credentials, for storage URLs."""
    async with httpx.AsyncClient(**CLIENT_OPTIONS) as client:
        yield client


@pytest.fixture
async def create_api_client(create_token):
    """Return a function that signs user in to an API process."""
    clients = []

    async def create_api_client(api_server, user):
        headers = {"Authorization": f"Bearer {await create_token(user)}"}
        clients.append(
            httpx.AsyncClient(base_url=api_server.url, headers=headers, **CLIENT_OPTIONS)
        )
        return clients[-1]

    yield create_api_client
    for client in clients:
        await client.aclose()


@pytest.fixture
def api_server(start_api):
    return start_api()


@pytest.fixture
async def api_client(api_server, create_api_client, fan):
    return await create_api_client(api_server, fan)
