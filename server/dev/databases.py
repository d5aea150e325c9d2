"""Creates, migrates and drops databases on the PostgreSQL server of a given address."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


def _replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            _replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}; "
            f"start it, or set DATABASE_URL in the environment or server/.env ({cause})"
        ) from None


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _create_missing_database(server_url: str, database_name: str) -> None:
    with _connect_to_server(server_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"Cannot create database {database_name}; "
                f"role {connection.info.user} of DATABASE_URL needs the CREATEDB privilege"
            ) from None


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the newest revision."""
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL must end in a database name, such as /swingby")
    _create_missing_database(database_url, database_name)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, migrated database beside server_url, and drop it afterwards."""
    database_name = f"swingby_temporary_{uuid4().hex}"
    database_url = _replace_database_name(server_url, database_name)
    _create_missing_database(server_url, database_name)
    try:
        command.upgrade(build_alembic_config(database_url), "head")
        yield database_url
    finally:
        with _connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))
