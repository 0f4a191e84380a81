import asyncio
from typing import Protocol

from celery import Celery


class JobQueue(Protocol):
    async def enqueue(self, job_name: str) -> None: ...


class CeleryJobQueue:
    def __init__(self, broker_url: str) -> None:
        self.celery = Celery(broker=broker_url, set_as_current=False)
        # Beat runs every job periodically, so a request does not wait for an unreachable broker.
        self.celery.conf.broker_transport_options = {"max_retries": 0, "socket_timeout": 2}

    async def enqueue(self, job_name: str) -> None:
        await asyncio.to_thread(self.celery.send_task, job_name, retry=False)
