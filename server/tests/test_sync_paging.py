import pytest

from testing.records import SAMPLE_DATA, build_record, build_tombstone
from tests.helpers import execute_sql, get_error, lock_table, wait_until_blocked


def test_pages_return_each_record_once_in_push_order(api):
    records = [build_record(table, f"id-{index}") for index in range(3) for table in SAMPLE_DATA]
    api.push_records(*records)

    assert api.pull_records(limit=7) == records


def test_full_last_page_has_no_more(api):
    api.push_records(build_record("entry"), build_record("vehicle"))

    assert [page["hasMore"] for page in api.iterate_pages(limit=1)] == [True, False]


def test_page_has_1000_records_by_default(api):
    api.push_records(*(build_tombstone("entry", f"id-{index}") for index in range(1000)))
    api.push_records(build_record("vehicle"))

    assert [len(page["records"]) for page in api.iterate_pages()] == [1000, 1]


def test_cursor_of_an_empty_account_can_be_passed_back(api):
    cursor = api.pull_page()["nextCursor"]
    api.push_records(build_record("entry"))

    assert api.pull_records(since=cursor) == [build_record("entry")]


def test_empty_page_keeps_the_cursor(api):
    api.push_records(build_record("entry"))
    cursor = api.pull_page()["nextCursor"]

    assert api.pull_page(since=cursor) == {"records": [], "nextCursor": cursor, "hasMore": False}


def test_offline_write_that_predates_the_cursor_is_pulled(api):
    api.push_records(build_record("entry", "online", version=1000))
    cursor = api.pull_page()["nextCursor"]

    api.push_records(build_record("entry", "offline", version=0))

    assert api.pull_records(since=cursor) == [build_record("entry", "offline")]


def test_write_is_pulled_after_the_server_clock_moved_back(api):
    execute_sql("UPDATE user_account SET last_synced_at = now() + interval '1 hour'")
    api.push_records(build_record("entry"))
    cursor = api.pull_page()["nextCursor"]

    api.push_records(build_record("vehicle"))

    assert api.pull_records(since=cursor) == [build_record("vehicle")]


def test_write_is_pulled_after_a_restore_moved_the_sync_clock_back(api):
    api.push_records(build_record("entry"))
    cursor = api.pull_page()["nextCursor"]
    execute_sql("UPDATE user_account SET last_synced_at = now() - interval '1 day'")

    api.push_records(build_record("vehicle"))

    assert api.pull_records(since=cursor) == [build_record("vehicle")]


def test_page_is_one_snapshot_while_a_push_commits(api, executor):
    records = [build_record("vehicle"), build_record("entry")]
    api.push_records(*records)

    with lock_table("vehicle"):
        pull = executor.submit(api.pull_records)
        wait_until_blocked(1)
        api.push_records(build_tombstone("entry", version=1))

    assert pull.result() == records


def test_paging_reader_misses_no_row_of_8_concurrent_writers(api, executor):
    def push_batches(writer_index):
        for batch_index in range(25):
            record_ids = (f"{writer_index}-{batch_index}-{index}" for index in range(20))
            api.push_records(*(build_record("entry", record_id) for record_id in record_ids))

    page = api.pull_page()
    writers = [executor.submit(push_batches, writer_index) for writer_index in range(8)]
    pulled_ids = []
    is_complete = False
    while not is_complete:
        are_writers_done = all(writer.done() for writer in writers)
        page = api.pull_page(since=page["nextCursor"], limit=170)
        pulled_ids += [record["recordId"] for record in page["records"]]
        is_complete = are_writers_done and not page["hasMore"]

    assert [writer.exception() for writer in writers] == [None] * 8
    assert (len(pulled_ids), len(set(pulled_ids))) == (4000, 4000)


def test_page_is_gzipped(api):
    api.push_records(*(build_record(table) for table in SAMPLE_DATA))

    assert api.send_request("GET", "/sync/pull").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    "parameters",
    [
        {"limit": 0},
        {"limit": 5001},
        {"since": 1714554000000},
        {"since": "2024-05-01T09:00:00"},
        {"since": "0001-01-01T00:00:00+14:00"},
        {"workdayId": "a\x00b"},
    ],
    ids=str,
)
def test_pull_refuses_an_invalid_parameter(api, parameters):
    response = api.send_request("GET", "/sync/pull", params=parameters)

    assert get_error(response) == (422, "invalid_request")
