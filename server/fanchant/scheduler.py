"""Registers the features' jobs as Celery tasks on a beat schedule."""

import asyncio
from collections.abc import Callable

from celery import Celery

from fanchant.adapters import Adapters
from fanchant.database import create_unpooled_engine
from fanchant.features import import_feature_modules
from fanchant.jobs import PeriodicJob, run_job
from fanchant.runtime import Runtime
from fanchant.settings import Settings


def create_celery(
    settings: Settings, create_adapters: Callable[[], Adapters], *, broker_url: str
) -> Celery:
    celery = Celery("fanchant", broker=broker_url)
    celery.conf.worker_hijack_root_logger = False
    celery.conf.broker_connection_max_retries = None

    async def run_with_new_adapters(job: PeriodicJob) -> None:
        # Adapters hold connections of one event loop, and each task run has its own loop.
        adapters = create_adapters()
        engine = create_unpooled_engine(settings.database_url)
        try:
            await run_job(Runtime(settings, adapters, engine), job.function)
        finally:
            await adapters.event_bus.close()

    def register_job(job: PeriodicJob) -> None:
        @celery.task(name=job.function.__name__, shared=False)
        def run_task() -> None:
            asyncio.run(run_with_new_adapters(job))

        interval_seconds = job.interval.total_seconds()
        celery.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)

    for module in import_feature_modules("tasks"):
        for job in module.PERIODIC_JOBS:
            register_job(job)
    return celery
