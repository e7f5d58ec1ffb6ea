"""Create the database in DATABASE_URL if it is missing, then apply all migrations.

Usage: python -m scripts.prepare_database [--name-suffix SUFFIX]

With a suffix, the script instead recreates an empty database named `<name>_<SUFFIX>` on the same
server. It prints the URL of the prepared database.
"""

import argparse
import os
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, create_engine, text
from sqlalchemy.exc import OperationalError

from app.core.config import get_settings
from app.db.engine import get_database_url

ALEMBIC_CONFIG = Config(toml_file=Path(__file__).parent.parent / "pyproject.toml")


def prepare_database(name_suffix: str | None = None) -> str:
    """Prepare the database, point this process's settings at it and return its URL."""
    url = get_database_url()
    if name_suffix:
        url = url.set(database=f"{url.database}_{name_suffix}")
    _create_database(url, drop_existing=bool(name_suffix))

    database_url = url.set(drivername="postgresql").render_as_string(hide_password=False)
    os.environ["DATABASE_URL"] = database_url
    get_settings.cache_clear()
    command.upgrade(ALEMBIC_CONFIG, "head")
    return database_url


def _create_database(url: URL, *, drop_existing: bool) -> None:
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": 5},
    )
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        if drop_existing:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        exists_query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(exists_query, {"name": url.database}):
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    engine.dispose()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--name-suffix")
    try:
        print(prepare_database(parser.parse_args().name_suffix))
    except OperationalError as error:
        masked_url = get_database_url().set(drivername="postgresql")
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL at {masked_url} ({cause}). Start it or set DATABASE_URL."
        )
