"""Registers the features' jobs as Celery tasks on a beat schedule."""

import asyncio
import time
from collections.abc import Callable
from uuid import uuid4

import structlog
from asgi_correlation_id import correlation_id
from celery import Celery

from fanchant.adapters import Adapters
from fanchant.database import create_pooled_engine
from fanchant.features import import_feature_modules
from fanchant.jobs import JobFunction, PeriodicJob, run_job
from fanchant.runtime import Runtime
from fanchant.settings import Settings

# The running scan may have read its rows before the commit that queued the job again.
RETRY_DELAY_SECONDS = 5
QUEUED_JOB_RETRY_COUNT = 24

logger = structlog.get_logger()


async def run_on_own_connections(
    settings: Settings, adapters: Adapters, function: JobFunction
) -> bool:
    """Connections belong to one event loop, and each task run has its own loop."""
    engine = create_pooled_engine(settings.database_url, pool_size=settings.database_pool_size)
    try:
        return await run_job(Runtime(settings, adapters, engine), function)
    finally:
        await engine.dispose()
        await adapters.event_bus.close()


def create_celery(
    settings: Settings, create_adapters: Callable[[], Adapters], *, broker_url: str
) -> Celery:
    celery = Celery("fanchant", broker=broker_url)
    celery.conf.worker_hijack_root_logger = False
    celery.conf.broker_connection_max_retries = None

    def register_job(job: PeriodicJob) -> None:
        job_name = job.function.__name__

        @celery.task(name=job_name, shared=False)
        def run_task(
            request_id: str | None = None, retry_count: int = QUEUED_JOB_RETRY_COUNT
        ) -> None:
            correlation_id.set(request_id or uuid4().hex)
            start_time = time.perf_counter()
            try:
                has_run = asyncio.run(
                    run_on_own_connections(settings, create_adapters(), job.function)
                )
            except Exception:
                # Celery would log the exception's message, which can quote a row.
                logger.exception("job_failed", job_name=job_name)
                return
            duration_ms = round((time.perf_counter() - start_time) * 1000)
            event_name = "job_finished" if has_run else "job_skipped"
            logger.info(event_name, job_name=job_name, duration_ms=duration_ms)
            if not has_run and retry_count:
                run_task.apply_async((request_id, retry_count - 1), countdown=RETRY_DELAY_SECONDS)

        seconds = job.interval.total_seconds()
        celery.add_periodic_task(seconds, run_task.s(retry_count=0), name=job_name, expires=seconds)

    for module in import_feature_modules("tasks"):
        for job in module.PERIODIC_JOBS:
            register_job(job)
    return celery
