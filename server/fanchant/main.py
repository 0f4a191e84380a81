"""Production entry point of the API: uvicorn fanchant.main:app"""

from fanchant.application import create_app, tune_garbage_collector
from fanchant.database import require_reachable_database
from fanchant.logs import configure_logging
from fanchant.production import create_production_adapters
from fanchant.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
require_reachable_database(settings.database_url)
app = create_app(settings, create_production_adapters(settings))
tune_garbage_collector()
