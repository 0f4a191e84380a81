"""Engines and migrations."""

from typing import Any, TypeAlias

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, NullPool, create_engine, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.sql.expression import Select

ColumnSelect: TypeAlias = Select[*tuple[Any, ...]]

# DATABASE_URL overrides these. The last three end a connection to a host that stopped answering.
CONNECTION_DEFAULTS = {
    "connect_timeout": "5",
    "keepalives_idle": "5",
    "keepalives_interval": "5",
    "tcp_user_timeout": "15000",
}
# The app abandons a request after this time.
REQUEST_TIMEOUT_MS = 10_000
# JIT compilation takes longer than any request's query. The default page cost is that of a spinning
# disk, for which the planner sorts all of a fan's rows rather than read a page in index order.
PLANNER_SETTINGS = "SET jit = off; SET random_page_cost = 1.1"


def select_columns(*columns: Any) -> ColumnSelect:
    """Select any number of columns; the overloads of sqlmodel.select end at four."""
    return Select(*columns)


def build_psycopg_url(database_url: str) -> URL:
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_DEFAULTS, **url.query})


def configure_connections(engine: Engine, setup_sql: str) -> None:
    @event.listens_for(engine, "connect")
    def run_setup_sql(connection: DBAPIConnection, _pool_entry: object) -> None:
        connection.cursor().execute(setup_sql)
        connection.commit()


def create_configured_engine(database_url: str, setup_sql: str, **pool_options: Any) -> AsyncEngine:
    # Parameters contain message text, which must not reach the logs.
    engine = create_async_engine(
        build_psycopg_url(database_url), hide_parameters=True, **pool_options
    )
    configure_connections(engine.sync_engine, setup_sql)
    return engine


def create_request_engine(
    database_url: str, *, pool_size: int, timeout_ms: int = REQUEST_TIMEOUT_MS
) -> AsyncEngine:
    """timeout_ms limits the wait for a pooled connection, and each statement."""
    return create_configured_engine(
        database_url,
        f"{PLANNER_SETTINGS}; SET statement_timeout = {timeout_ms}",
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=timeout_ms / 1000,
    )


def create_pooled_engine(database_url: str, *, pool_size: int) -> AsyncEngine:
    return create_configured_engine(
        database_url, PLANNER_SETTINGS, pool_size=pool_size, max_overflow=0
    )


def create_unpooled_engine(database_url: str) -> AsyncEngine:
    """Create an engine for one asyncio.run call; pooled connections would outlive its loop."""
    return create_configured_engine(database_url, PLANNER_SETTINGS, poolclass=NullPool)


def create_sync_engine(database_url: str) -> Engine:
    return create_engine(build_psycopg_url(database_url), poolclass=NullPool)


def require_reachable_database(database_url: str) -> None:
    """Exit with one line when the database does not accept a connection."""
    try:
        create_sync_engine(database_url).connect().close()
    except ArgumentError:
        raise SystemExit("DATABASE_URL is not of the form postgresql://host/name") from None
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {cause}") from None


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "fanchant:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
