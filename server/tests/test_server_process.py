from contextlib import contextmanager

import httpx2
import pytest

from testing.api_client import PASSWORD, ApiClient
from testing.local_server import run_local_server
from testing.records import build_point, build_record
from tests.helpers import execute_sql, lock_table, log_in_user, wait_until_blocked


@contextmanager
def connect_to_new_server(log_path, token):
    with run_local_server(log_path) as server, server.create_client() as http_client:
        yield server.process, ApiClient(http_client, token)


@pytest.fixture
def failing_point_constraint():
    execute_sql("ALTER TABLE route_point ADD CONSTRAINT always_fails CHECK (false)")
    yield
    execute_sql("ALTER TABLE route_point DROP CONSTRAINT always_fails")


def test_sync_resumes_without_loss_or_duplicates_after_a_kill(api, executor, tmp_path):
    entries = [build_record("entry", f"id-{index}") for index in range(200)]
    points = [build_point(index=index) for index in range(200)]
    batches = [entries[:100] + points[:100], entries[100:] + points[100:]]

    with connect_to_new_server(tmp_path / "server.log", api.token) as (process, first_api):
        first_api.push_records(*batches[0])
        first_page = first_api.pull_page(limit=60)
        # The second push has written its entries, but not its points, when the process dies.
        with lock_table("route_point"):
            interrupted_push = executor.submit(first_api.push_records, *batches[1])
            wait_until_blocked(1)
            process.kill()
            assert isinstance(interrupted_push.exception(), httpx2.TransportError)

    with connect_to_new_server(tmp_path / "server.log", api.token) as (_, second_api):
        assert second_api.pull_records() == entries[:100]
        for batch in batches:
            second_api.push_records(*batch)

        remaining_records = second_api.pull_records(since=first_page["nextCursor"])
        assert first_page["records"] + remaining_records == entries
        assert second_api.pull_records(workdayId="id-1") == points


def test_log_holds_no_token_password_or_coordinate(api, tmp_path, failing_point_constraint):
    log_path = tmp_path / "server.log"

    with connect_to_new_server(log_path, api.token) as (_, server_api):
        log_in_user(server_api.http_client)
        response = server_api.send_push(build_point(lat=35.1028417))

    log_text = log_path.read_text()
    assert response.json()["code"] == "internal_error"
    assert "CheckViolation" in log_text
    assert [secret for secret in (api.token, PASSWORD, "35.1028417") if secret in log_text] == []
