"""Creates and drops the databases of development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, make_url, text

from fanchant.database import create_sync_engine, require_reachable_database


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    require_reachable_database(maintenance_url)
    engine = create_sync_engine(maintenance_url)
    return engine.execution_options(isolation_level="AUTOCOMMIT").connect()


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL has no database name")
    return name


def create_database_if_missing(database_url: str) -> bool:
    """Return whether the database was created."""
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        exists_query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(exists_query, {"name": name}):
            return False
        identifier = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"))
        return True


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        identifier = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        connection.execute(text(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)"))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the PostgreSQL server of server_url."""
    database_url = replace_database_name(server_url, f"fanchant_test_{secrets.token_hex(6)}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
