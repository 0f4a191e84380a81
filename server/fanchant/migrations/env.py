"""Alembic environment. Callers pass database_url; the alembic command reads DATABASE_URL."""

import pkgutil
from importlib import import_module

from alembic import context
from sqlmodel import SQLModel

from fanchant import models
from fanchant.database import create_sync_engine
from fanchant.settings import CommandSettings, load_settings

# Importing a model module registers its tables in SQLModel.metadata.
for model_module in pkgutil.iter_modules(models.__path__, f"{models.__name__}."):
    import_module(model_module.name)

database_url = (
    context.config.attributes.get("database_url") or load_settings(CommandSettings).database_url
)

with create_sync_engine(database_url).connect() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, user_module_prefix="sqlmodel."
    )
    with context.begin_transaction():
        context.run_migrations()
