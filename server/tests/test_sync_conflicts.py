import pytest

from testing.records import SAMPLE_DATA, build_record, build_tombstone
from tests.helpers import get_row_counts


@pytest.mark.parametrize("table", SAMPLE_DATA)
def test_pull_returns_a_record_as_it_was_pushed(api, table):
    api.push_records(build_record(table))

    assert api.pull_records() == [build_record(table)]


def test_later_write_replaces_the_record(api):
    later_record = build_record("entry", version=1, amountCents=18000, memo=None)
    api.push_records(build_record("entry", amountCents=15000))

    api.push_records(later_record)

    assert api.pull_records() == [later_record]


@pytest.mark.parametrize(
    "stale_record",
    [
        pytest.param(build_record("entry", version=0, amountCents=1), id="earlier"),
        pytest.param(build_record("entry", version=1, amountCents=1), id="equal"),
        pytest.param(build_tombstone("entry", version=0), id="earlier deletion"),
    ],
)
def test_stale_push_is_accepted_and_changes_nothing(api, stale_record):
    api.push_records(build_record("entry", version=1))
    expected_page = api.pull_page()

    api.push_records(stale_record)

    assert api.pull_page() == expected_page


def test_edit_after_a_write_from_a_fast_clock_wins(api):
    hour_ms = 3_600_000
    api.push_records(build_record("entry", version=hour_ms, amountCents=15000))

    api.push_records(build_record("entry", version=hour_ms + 1, amountCents=18000))

    assert api.pull_records()[0]["data"]["amountCents"] == 18000


def test_deletion_clears_the_content_and_keeps_a_tombstone(api):
    api.push_records(*(build_record(table) for table in SAMPLE_DATA))
    tombstones = [build_tombstone(table, version=1) for table in SAMPLE_DATA]

    api.push_records(*tombstones)

    assert api.pull_records() == tombstones
    assert get_row_counts() == {"user_account": 1, "auth_token": 1, "sync_state": 10}


def test_earlier_offline_edit_does_not_restore_a_deleted_record(api):
    api.push_records(build_tombstone("entry", version=2))

    api.push_records(build_record("entry", version=1))

    assert api.pull_records() == [build_tombstone("entry", version=2)]


def test_later_write_replaces_a_tombstone(api):
    api.push_records(build_record("entry", amountCents=15000))
    api.push_records(build_tombstone("entry", version=1))

    api.push_records(build_record("entry", version=2, amountCents=18000))

    assert api.pull_records() == [build_record("entry", version=2, amountCents=18000)]


@pytest.mark.parametrize(
    ("versions", "expected_cents"), [((1, 2), 200), ((2, 1), 100), ((1, 1), 100)]
)
def test_id_twice_in_one_push_resolves_as_in_two_pushes(api, versions, expected_cents):
    api.push_records(
        build_record("entry", version=versions[0], amountCents=100),
        build_record("entry", version=versions[1], amountCents=200),
    )

    assert [record["data"]["amountCents"] for record in api.pull_records()] == [expected_cents]


def test_deleting_a_record_keeps_the_same_id_in_another_table(api):
    api.push_records(build_record("shift_cycle", "2024-05-01"))

    api.push_records(build_tombstone("schedule_day", "2024-05-01", version=1))

    assert api.pull_records()[0] == build_record("shift_cycle", "2024-05-01")


def test_child_is_stored_before_its_parent(api):
    child_record = build_record("maintenance_record", itemId="unknown-item")

    api.push_records(child_record)

    assert api.pull_records() == [child_record]
