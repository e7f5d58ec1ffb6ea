from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import app.models  # noqa: F401  (registers the tables)
from app.db.engine import get_database_url

with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
