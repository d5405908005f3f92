"""Create the development database if it is missing, and migrate it."""

import argparse
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from app.database import create_database_engine, parse_database_url
from dev.settings import get_database_url

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def prepare_database(database_name: str | None, *, reset: bool = False) -> None:
    database_url = get_database_url(database_name)
    create_database(str(parse_database_url(database_url).database), reset=reset)
    command.upgrade(create_alembic_config(database_url), "head")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def create_database(name: str, *, reset: bool) -> None:
    engine = create_database_engine(get_database_url("postgres"))
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(name)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        if reset:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        exists_query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(exists_query, {"name": name}):
            # A cluster that was initialised without a locale defaults to SQL_ASCII.
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    engine.dispose()


def describe_failure(error: DBAPIError) -> str:
    """Return one line that names the fix. Connection errors have no SQLSTATE, only a message."""
    message = str(error.orig)
    if isinstance(error.orig, InsufficientPrivilege):
        return (
            f"PostgreSQL: {message.splitlines()[0]}. Run `ALTER ROLE <your role> CREATEDB` "
            "as a superuser, or set DATABASE_URL to a role that owns the database."
        )
    if error.statement is not None:
        raise error
    if 'role "' in message and "does not exist" in message:
        return (
            "PostgreSQL has no role for this user. "
            'Run: sudo -u postgres createuser --createdb "$USER"'
        )
    if "authentication failed" in message or "no password supplied" in message:
        return "PostgreSQL refused the login. Set DATABASE_URL=postgresql://USER:PASSWORD@HOST/NAME"
    return (
        "PostgreSQL is unreachable. Start it (`sudo service postgresql start` or "
        "`brew services start postgresql`), or set DATABASE_URL."
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--name", help="database name (default: that of DATABASE_URL, or lanecall)")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        prepare_database(arguments.name, reset=arguments.reset)
    except DBAPIError as error:
        sys.exit(describe_failure(error))


if __name__ == "__main__":
    main()
