from concurrent.futures import ThreadPoolExecutor
from functools import cache

import pytest
from fastapi.testclient import TestClient

from app.core.security import hash_password
from app.main import app
from scripts.prepare_database import prepare_database
from testing.api_client import ApiClient
from tests.helpers import EMAIL, execute_sql

hash_password_once = cache(hash_password)


@pytest.fixture(scope="session", autouse=True)
def test_database_url():
    return prepare_database(name_suffix="pytest")


@pytest.fixture(autouse=True)
def empty_tables(test_database_url):
    execute_sql("DELETE FROM auth_token; DELETE FROM user_account; DELETE FROM login_throttle")


@pytest.fixture
def client():
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def cached_password_hash(monkeypatch):
    """Hash each password once per run, since hashing would take most of a short test's time."""
    monkeypatch.setattr("app.services.auth.hash_password", hash_password_once)


@pytest.fixture
def api(client, cached_password_hash):
    return ApiClient.register_user(client, EMAIL)


@pytest.fixture
def other_api(client, cached_password_hash):
    return ApiClient.register_user(client, "other@example.com")


@pytest.fixture
def executor():
    with ThreadPoolExecutor(10) as thread_pool:
        yield thread_pool
