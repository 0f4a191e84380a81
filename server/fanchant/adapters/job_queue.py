import asyncio
from typing import Protocol

from asgi_correlation_id import correlation_id
from celery import Celery


class JobQueue(Protocol):
    async def enqueue(self, job_name: str) -> None: ...


class CeleryJobQueue:
    def __init__(self, broker_url: str) -> None:
        self.celery = Celery(broker=broker_url, set_as_current=False)
        # Beat runs every job periodically, so a request does not wait for an unreachable broker.
        self.celery.conf.broker_transport_options = {
            "max_retries": 0,
            "socket_connect_timeout": 2,
            "socket_timeout": 2,
        }

    async def enqueue(self, job_name: str) -> None:
        arguments = {"request_id": correlation_id.get()}
        await asyncio.to_thread(self.celery.send_task, job_name, kwargs=arguments, retry=False)
