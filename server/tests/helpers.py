from contextlib import contextmanager

from sqlalchemy import text
from sqlmodel import SQLModel, func, select

from app.db.engine import get_engine
from testing.api_client import PASSWORD
from testing.local_server import wait_until

EMAIL = "driver@example.com"


def register_user(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def log_in_user(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_auth_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['token']}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def execute_sql(statement):
    with get_engine().begin() as connection:
        connection.execute(text(statement))


def get_row_counts():
    """Return the row count of each table that is not empty."""
    with get_engine().connect() as connection:
        row_counts = {
            name: connection.scalar(select(func.count()).select_from(table))
            for name, table in SQLModel.metadata.tables.items()
        }
    return {name: row_count for name, row_count in row_counts.items() if row_count}


@contextmanager
def lock_table(table_name):
    """Block the requests that use `table_name`, each in the middle of its transaction."""
    with get_engine().begin() as connection:
        connection.execute(text(f"LOCK TABLE {table_name}"))
        yield


def wait_until_blocked(transaction_count):
    """Wait until `transaction_count` transactions are waiting for a lock."""
    query = text("""
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """)

    def count_blocked_transactions():
        with get_engine().connect() as connection:
            return connection.scalar(query)

    wait_until(lambda: count_blocked_transactions() == transaction_count)
