"""Production entry point of Celery: celery --app fanchant.worker worker, and beat."""

import dataclasses

from celery.signals import setup_logging

from fanchant.adapters import Adapters
from fanchant.adapters.event_bus import RedisEventBus
from fanchant.database import require_reachable_database
from fanchant.logs import configure_logging
from fanchant.production import create_production_adapters
from fanchant.scheduler import create_celery
from fanchant.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
require_reachable_database(settings.database_url)
# No adapter connects before its first use, so the forked processes share no connection.
shared_adapters = create_production_adapters(settings)


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery leaves the loggers unchanged when this signal has a receiver."""


def create_task_adapters() -> Adapters:
    """Of the adapters that jobs use, only the event bus is bound to an event loop."""
    return dataclasses.replace(shared_adapters, event_bus=RedisEventBus(settings.redis_url))


app = create_celery(settings, create_task_adapters, broker_url=settings.redis_url)
