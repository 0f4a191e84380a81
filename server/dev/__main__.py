"""Development entry point: python -m dev"""

import asyncio
import logging
import signal
import sys
import tempfile
import threading
from pathlib import Path
from types import FrameType
from typing import Annotated

import typer
import uvicorn
from celery.beat import Scheduler, Service

from dev.adapters import BROKER_URL, create_dev_adapters
from dev.application import create_dev_app
from dev.databases import (
    create_database_if_missing,
    create_temporary_database,
    drop_database,
    get_database_name,
)
from dev.preparation import prepare_data
from dev.settings import DevSettings
from fanchant.adapters import Adapters
from fanchant.application import create_app
from fanchant.database import create_unpooled_engine, migrate_database
from fanchant.features.ingestion.tasks import ingest_due_sources
from fanchant.logs import configure_logging
from fanchant.runtime import Runtime
from fanchant.scheduler import create_celery
from fanchant.settings import load_settings


class GracefulServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # npm repeats the terminal's SIGINT, which uvicorn would take as a demand to abort.
        self.should_exit = True


def start_celery_threads(settings: DevSettings, adapters: Adapters) -> None:
    celery = create_celery(settings, lambda: adapters, broker_url=BROKER_URL)
    # The pool's threads look tasks up in the default app.
    celery.set_default()
    worker = celery.WorkController(pool_cls="threads", concurrency=4)
    threading.Thread(target=worker.start, daemon=True).start()
    beat = Service(celery, scheduler_cls=Scheduler)
    threading.Thread(target=beat.start, daemon=True).start()
    # A database from an earlier day gets current items without waiting for beat.
    celery.send_task(ingest_due_sources.__name__)


def prepare_database(settings: DevSettings, adapters: Adapters) -> None:
    is_new = create_database_if_missing(settings.database_url)
    try:
        migrate_database(settings.database_url)
        engine = create_unpooled_engine(settings.database_url)
        asyncio.run(prepare_data(Runtime(settings, adapters, engine)))
    except BaseException:
        # The next start would take partial sample data for complete.
        if is_new:
            drop_database(settings.database_url)
        raise


def run_server(settings: DevSettings, media_directory: Path) -> None:
    adapters = create_dev_adapters(settings, media_directory)
    prepare_database(settings, adapters)
    start_celery_threads(settings, adapters)
    print(f"Fanchant dev server: {settings.public_url}", flush=True)
    config = uvicorn.Config(
        create_dev_app(create_app(settings, adapters), media_directory),
        host=settings.dev_host,
        port=settings.port,
        ws="websockets-sansio",
        log_config=None,
        timeout_graceful_shutdown=2,
    )
    GracefulServer(config).run()


def main(
    temporary: Annotated[
        bool, typer.Option(help="Use a new database and drop it at exit.")
    ] = False,
) -> None:
    configure_logging(logging.WARNING)
    settings = load_settings(DevSettings)
    settings.public_url = f"http://{settings.dev_host}:{settings.port}"
    # The default action of SIGTERM would skip the cleanup of databases.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    if not temporary:
        database_name = get_database_name(settings.database_url)
        run_server(settings, Path(tempfile.gettempdir(), "fanchant-media", database_name))
        return
    with (
        create_temporary_database(settings.database_url) as settings.database_url,
        tempfile.TemporaryDirectory() as media_directory,
    ):
        run_server(settings, Path(media_directory))


if __name__ == "__main__":
    typer.run(main)
