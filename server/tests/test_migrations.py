from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel

from app.db.engine import get_engine
from scripts.prepare_database import ALEMBIC_CONFIG
from testing.records import build_record


def test_migrations_match_the_models():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_account_that_predates_the_sync_tables_can_sync(api):
    command.downgrade(ALEMBIC_CONFIG, "0001")
    command.upgrade(ALEMBIC_CONFIG, "head")
    get_engine().dispose()

    api.push_records(build_record("entry"))

    assert api.pull_records() == [build_record("entry")]
