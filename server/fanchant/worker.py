"""Production entry point of Celery: celery --app fanchant.worker worker, and beat."""

from fanchant.database import require_reachable_database
from fanchant.logs import configure_logging
from fanchant.production import create_production_adapters
from fanchant.scheduler import create_celery
from fanchant.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
require_reachable_database(settings.database_url)
app = create_celery(
    settings, lambda: create_production_adapters(settings), broker_url=settings.redis_url
)
