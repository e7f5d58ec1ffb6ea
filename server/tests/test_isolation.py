import pytest

from testing.api_client import ApiClient
from testing.records import PDF_CONTENT, SAMPLE_DATA, build_point, build_record, build_tombstone
from tests.helpers import get_error

RECORDS = [build_record(table) for table in SAMPLE_DATA]
EXPECTED_DATA = (RECORDS, [build_point()], PDF_CONTENT)


@pytest.fixture(autouse=True)
def stored_data(api):
    api.push_records(*RECORDS, build_point())
    api.upload_file()


def read_all_data(api):
    return api.pull_records(), api.pull_records(workdayId="id-1"), api.download_file().content


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("PUT", "/files/id-1"),
        ("GET", "/files/id-1"),
        ("DELETE", "/account"),
    ],
)
def test_route_refuses_an_unknown_token(client, method, path):
    response = ApiClient(client, "unknown").send_request(method, path)

    assert get_error(response) == (401, "invalid_token")


def test_other_user_pulls_no_record(other_api):
    assert other_api.pull_records() == []


def test_other_user_pulls_no_route(other_api):
    assert other_api.pull_records(workdayId="id-1") == []


def test_other_user_cannot_upload_to_the_record(other_api):
    assert get_error(other_api.upload_file()) == (404, "export_file_not_found")


def test_other_user_with_the_same_file_id_cannot_download_the_file(other_api):
    other_api.push_records(build_record("export_file"))

    assert get_error(other_api.download_file()) == (404, "file_not_uploaded")


def test_users_keep_separate_data_under_the_same_ids(api, other_api):
    other_records = [build_record("entry", version=1, amountCents=1), build_record("export_file")]

    other_api.push_records(*other_records, build_point(lat=0))
    other_api.upload_file(content=b"%PDF-other")

    assert read_all_data(api) == EXPECTED_DATA
    assert read_all_data(other_api) == (other_records, [build_point(lat=0)], b"%PDF-other")


def test_tombstones_of_another_user_delete_nothing(api, other_api):
    other_api.push_records(*(build_tombstone(table, version=1) for table in SAMPLE_DATA))

    assert read_all_data(api) == EXPECTED_DATA


def test_workday_tombstone_of_another_user_drops_no_point(api, other_api):
    other_api.push_records(build_tombstone("workday", "id-2"))

    api.push_records(build_point("id-2"))

    assert api.pull_records(workdayId="id-2") == [build_point("id-2")]


def test_deleting_another_account_deletes_nothing(api, other_api):
    other_api.delete_account().raise_for_status()

    assert read_all_data(api) == EXPECTED_DATA
