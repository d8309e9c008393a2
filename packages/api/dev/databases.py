from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from chipmark_api.database import open_connection

API_DIRECTORY = Path(__file__).parent.parent


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connects to the maintenance database in autocommit mode, as CREATE DATABASE and DROP DATABASE require."""
    with open_connection(replace_database_name(database_url, "postgres")) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(database_name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")


def build_alembic_config(database_url: str) -> Config:
    return Config(API_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yields the URL of a new, migrated database on the server of server_url, and drops the database on exit."""
    database_name = f"chipmark_temporary_{uuid4().hex}"
    database_url = replace_database_name(server_url, database_name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")
