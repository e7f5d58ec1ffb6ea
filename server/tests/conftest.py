import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from app.db.engine import get_engine
from app.main import app
from scripts.prepare_database import prepare_database


@pytest.fixture(scope="session", autouse=True)
def test_database_url():
    return prepare_database(name_suffix="pytest")


@pytest.fixture(autouse=True)
def truncate_tables(test_database_url):
    with get_engine().begin() as connection:
        connection.execute(text("TRUNCATE user_account, login_throttle CASCADE"))


@pytest.fixture
def client():
    return TestClient(app)
