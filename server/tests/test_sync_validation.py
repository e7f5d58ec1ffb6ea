import pytest

from testing.records import build_point, build_record, build_tombstone
from tests.helpers import get_error


def get_rejections(api, *records):
    return api.send_push(*records).json()["rejectedRecords"]


def build_record_with_field(table, field, value):
    fields = {field: value}
    return build_point(**fields) if table == "route_point" else build_record(table, **fields)


def test_invalid_record_is_rejected_alone(api):
    valid_records = [build_record("entry", "first"), build_record("entry", "last")]
    invalid_record = build_record("entry", "invalid", amountCents=-777)

    rejections = get_rejections(api, valid_records[0], invalid_record, valid_records[1])

    assert rejections == [
        {"table": "entry", "recordId": "invalid", "reason": "data.amountCents: greater_than_equal"}
    ]
    assert api.pull_records() == valid_records


# Each row is a table, a field, its most extreme valid value and a value beyond that.
LIMITS = [
    ("entry", "amountCents", 1, 0),
    ("entry", "amountCents", 9_999_999_999, 10_000_000_000),
    ("entry", "category", "🚚" * 120, "x" * 121),
    ("entry", "category", "x", ""),
    ("entry", "memo", "x" * 1000, "x" * 1001),
    ("entry", "date", "1900-01-01", "1899-12-31"),
    ("entry", "date", "2200-12-31", "2201-01-01"),
    ("entry", "cargoTripId", "x" * 128, "x" * 129),
    ("preferences", "dailyGoalCents", 1, 0),
    ("vehicle", "plate", "", None),
    ("vehicle", "odometerKm", 20_000_000, 20_000_001),
    ("vehicle", "odometerReadAt", "1900-01-01T00:00:00.000Z", "0001-01-01T00:00:00.000Z"),
    ("shift_cycle", "pattern", ["off"], []),
    ("shift_cycle", "pattern", ["off"] * 28, ["off"] * 29),
    ("shift_cycle", "endDate", "2024-05-01", "2024-04-30"),
    ("workday", "endedAt", "2024-05-01T09:00:00.000Z", "2024-05-01T08:59:59.999Z"),
    ("workday", "distanceKm", 1_000_000, 1_000_000.1),
    ("workday", "routePointCount", 2**31 - 1, 2**31),
    ("cargo_trip", "unloadAt", "2024-05-01T10:00:00.000Z", "2024-05-01T09:59:59.999Z"),
    ("cargo_trip", "transportCostCents", 0, -1),
    ("cargo_trip", "weightKg", 1_000_000, 1_000_001),
    ("maintenance_item", "intervalKm", 5e-324, 0),
    ("maintenance_item", "intervalMonths", 240, 241),
    ("export_file", "endDate", "2024-05-01", "2024-04-30"),
    ("route_point", "lat", -90, -90.1),
    ("route_point", "speedMps", 0, -1),
    ("route_point", "accuracyM", 1.7e308, float("inf")),
]


@pytest.mark.parametrize(
    ("table", "field", "valid_value", "invalid_value"),
    LIMITS,
    ids=[f"{table}.{field}" for table, field, _, _ in LIMITS],
)
def test_limit_is_inclusive(api, table, field, valid_value, invalid_value):
    valid_record = build_record_with_field(table, field, valid_value)

    rejections = get_rejections(
        api, valid_record, build_record_with_field(table, field, invalid_value)
    )

    assert [rejection["reason"].split(":")[0] for rejection in rejections] == [f"data.{field}"]
    assert api.pull_records() + api.pull_records(workdayId="id-1") == [valid_record]


@pytest.mark.parametrize(
    ("table", "field", "value", "expected_rule"),
    [
        ("entry", "memo", "a\x00b", "string_pattern_mismatch"),
        ("entry", "memo", "\ud800", "string_unicode"),
        ("entry", "amountCents", 1.5, "int_type"),
        ("entry", "amountCents", "100", "int_type"),
        ("entry", "kind", "gift", "literal_error"),
        ("entry", "date", "2023-02-29", "date_from_datetime_parsing"),
        ("entry", "date", "2024-05-01T00:00:00Z", "string_pattern_mismatch"),
        ("entry", "tipCents", 100, "extra_forbidden"),
        ("preferences", "currency", "usd", "string_pattern_mismatch"),
        ("workday", "distanceKm", float("nan"), "finite_number"),
        ("workday", "startedAt", 1714554000000, "string_type"),
        ("workday", "startedAt", "2024-05-01T09:00:00", "string_pattern_mismatch"),
        ("route_point", "recordedAt", "2024-05-01T09:00:00.0001Z", "string_pattern_mismatch"),
        ("route_point", "recordedAt", "2024-05-01T09:00:00+23:00", "string_pattern_mismatch"),
    ],
)
def test_reason_names_the_field_and_the_rule(api, table, field, value, expected_rule):
    [rejection] = get_rejections(api, build_record_with_field(table, field, value))

    assert rejection["reason"] == f"data.{field}: {expected_rule}"


@pytest.mark.parametrize(
    ("record", "expected_rejection"),
    [
        (build_tombstone("invoice"), ("invoice", "id-1", "table: union_tag_invalid")),
        (build_tombstone("entry", "a b"), ("entry", "a b", "recordId: string_pattern_mismatch")),
        (build_tombstone("entry", "\ud800"), ("entry", "?", "recordId: string_unicode")),
        (build_tombstone("entry", 7), ("entry", "", "recordId: string_type")),
        (None, ("", "", "table: model_attributes_type")),
    ],
)
def test_record_with_an_invalid_key_is_rejected(api, record, expected_rejection):
    [rejection] = get_rejections(api, record)

    assert (rejection["table"], rejection["recordId"], rejection["reason"]) == expected_rejection


def test_missing_data_is_not_a_deletion(api):
    record = build_record("entry")
    del record["data"]

    assert get_rejections(api, record)[0]["reason"] == "data: missing"


def test_omitted_nullable_field_is_pulled_as_null(api):
    api.push_records(build_record("entry"))
    record = build_record("entry", version=1)
    del record["data"]["memo"]

    api.push_records(record)

    assert api.pull_records() == [build_record("entry", version=1, memo=None)]


def test_push_of_1001_records_is_422(api):
    response = api.send_push(*[build_point()] * 1001)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": "body.records: too_long"}


@pytest.mark.parametrize("is_chunked", [False, True])
def test_push_over_5_mb_is_413(api, is_chunked):
    body = b" " * (5 * 1024 * 1024 + 1)

    response = api.send_request("POST", "/sync/push", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "request_too_large")


def test_deeply_nested_json_is_400(api):
    response = api.send_request("POST", "/sync/push", content="[" * 100_000)

    assert get_error(response) == (400, "bad_request")
