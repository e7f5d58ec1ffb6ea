from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient
from sqlalchemy import text

from app.db.engine import get_engine
from app.main import app
from tests.helpers import log_in_user, register_user


def fail_logins(client, attempt_count):
    for _ in range(attempt_count):
        assert log_in_user(client, password="wrong password").status_code == 401


def test_five_failures_start_a_15_minute_cooldown(client):
    register_user(client)
    fail_logins(client, 5)

    response = log_in_user(client)

    assert response.status_code == 429
    assert 840 < int(response.headers["Retry-After"]) <= 900


def test_login_succeeds_after_the_cooldown(client):
    register_user(client)
    fail_logins(client, 5)
    with get_engine().begin() as connection:
        connection.execute(text("UPDATE login_throttle SET expires_at = now() - interval '1 s'"))

    assert log_in_user(client).status_code == 200


def test_success_resets_the_attempt_count(client):
    register_user(client)
    fail_logins(client, 4)
    log_in_user(client)
    fail_logins(client, 4)

    assert log_in_user(client).status_code == 200


def test_cooldown_does_not_apply_to_another_client_address(client):
    register_user(client)
    fail_logins(client, 5)

    assert log_in_user(TestClient(app, client=("other-client", 50000))).status_code == 200


def test_parallel_requests_get_five_attempts_in_total(client):
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: log_in_user(client), range(10)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 5
