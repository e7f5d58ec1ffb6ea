from testing.api_client import ApiClient
from testing.records import SAMPLE_DATA, build_point, build_record
from tests.helpers import (
    EMAIL,
    get_error,
    get_row_counts,
    lock_table,
    log_in_user,
    wait_until_blocked,
)


def run_overlapping(executor, table_name, send_first_request, send_second_request):
    """Start the second request while the first is blocked on `table_name`. Return the responses."""
    with lock_table(table_name):
        first_request = executor.submit(send_first_request)
        wait_until_blocked(1)
        second_request = executor.submit(send_second_request)
        wait_until_blocked(2)
    return first_request.result(), second_request.result()


def test_deletion_leaves_only_the_detached_token(api):
    api.push_records(*(build_record(table) for table in SAMPLE_DATA), build_point())
    api.upload_file().raise_for_status()

    assert api.delete_account().status_code == 204
    assert get_row_counts() == {"auth_token": 1}


def test_token_of_another_phone_answers_account_deleted(api, client):
    other_phone_api = ApiClient(client, log_in_user(client).json()["token"])

    api.delete_account()

    assert get_error(other_phone_api.send_push()) == (401, "account_deleted")


def test_repeated_deletion_answers_account_deleted(api):
    api.delete_account()

    assert get_error(api.delete_account()) == (401, "account_deleted")


def test_email_registers_again_as_an_empty_account(api, client):
    api.push_records(build_record("entry"))
    api.delete_account()

    assert ApiClient.register_user(client, EMAIL).pull_records() == []
    assert get_error(api.send_push()) == (401, "account_deleted")


def test_deletion_during_a_push_removes_the_pushed_rows(api, executor):
    push_response, deletion_response = run_overlapping(
        executor, "entry", lambda: api.send_push(build_record("entry")), api.delete_account
    )

    assert (push_response.status_code, deletion_response.status_code) == (200, 204)
    assert get_row_counts() == {"auth_token": 1}


def test_push_during_a_deletion_answers_account_deleted(api, executor):
    _, push_response = run_overlapping(
        executor, "entry", api.delete_account, lambda: api.send_push(build_point())
    )

    assert get_error(push_response) == (401, "account_deleted")
    assert get_row_counts() == {"auth_token": 1}


def test_upload_during_a_deletion_answers_account_deleted(api, executor):
    api.push_records(build_record("export_file"))

    _, upload_response = run_overlapping(executor, "entry", api.delete_account, api.upload_file)

    assert get_error(upload_response) == (401, "account_deleted")


def test_login_during_a_deletion_answers_invalid_credentials(api, client, executor):
    _, login_response = run_overlapping(
        executor, "entry", api.delete_account, lambda: log_in_user(client)
    )

    assert get_error(login_response) == (401, "invalid_credentials")
    assert get_row_counts() == {"auth_token": 1}
