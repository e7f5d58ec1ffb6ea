"""Valid wire records."""

from datetime import UTC, datetime, timedelta
from typing import Any

from app.schemas.fields import format_instant

Record = dict[str, Any]

BASE_INSTANT = datetime(2024, 5, 1, 9, tzinfo=UTC)
POINT_INTERVAL_SECONDS = 2
PDF_CONTENT = b"%PDF-1.7\n\x00\xff\n%%EOF\n"

SAMPLE_DATA: dict[str, dict[str, Any]] = {
    "preferences": {"currency": "KRW", "distanceUnit": "km", "dailyGoalCents": 9_999_999_999},
    "vehicle": {
        "name": "Box truck",
        "plate": "12가 3456",
        "odometerKm": 120_345.6,
        "odometerReadAt": "2024-05-01T08:00:00.001Z",
    },
    "shift_cycle": {
        "startDate": "2024-05-01",
        "endDate": "2024-12-31",
        "pattern": ["day", "night", "all", "off"],
    },
    "schedule_day": {"date": "2024-05-04", "type": "all", "source": "manual"},
    "workday": {
        "date": "2024-05-01",
        "state": "finished",
        "startedAt": "2024-05-01T09:00:00.000Z",
        "endedAt": "2024-05-01T17:30:00.250Z",
        "distanceKm": 312.4,
        "distanceSource": "manual",
        "routeEnabled": True,
        "deviceId": "device-1",
        "routePointCount": 6000,
        "gpsDistanceKm": 0.1 + 0.2,
    },
    "cargo_trip": {
        "workdayId": "workday-1",
        "date": "2024-05-01",
        "loadPlace": "부산항",
        "loadAt": "2024-05-01T10:00:00.000Z",
        "unloadPlace": "東京倉庫",
        "unloadAt": "2024-05-01T14:00:00.000Z",
        "cargoType": "Pallets",
        "weightKg": 1250.5,
        "client": "A&B <물류>",
        "transportCostCents": 9_999_999_999,
        "isPaid": False,
        "entryId": "trip-1",
    },
    "entry": {
        "date": "2024-05-01",
        "kind": "expense",
        "amountCents": 11_840,
        "category": "fuel",
        "paymentMethod": "card",
        "memo": 'toll, "north"\n🚚',
        "cargoTripId": "cargo-trip-1",
    },
    "maintenance_item": {
        "vehicleId": "vehicle",
        "name": "Engine oil",
        "intervalKm": 10_000,
        "intervalMonths": 12,
        "recommended": True,
    },
    "maintenance_record": {
        "itemId": "recommended-engine-oil",
        "date": "2024-03-01",
        "odometerKm": 118_000,
        "odometerReadAt": "2024-03-01T23:59:59.999Z",
        "costCents": 9_999_999_999,
        "memo": "5W-30",
        "entryId": "service-1",
    },
    "export_file": {
        "fileName": "Roadtally 2024-05.pdf",
        "startDate": "2024-05-01",
        "endDate": "2024-05-31",
        "sizeBytes": 48_213,
        "createdAt": "2024-06-01T08:00:00.000Z",
    },
}


def build_record(table: str, record_id: str = "id-1", version: int = 0, **fields: Any) -> Record:
    """Build a record of `table` whose `updatedAt` is `version` ms after `BASE_INSTANT`."""
    return {**build_tombstone(table, record_id, version), "data": {**SAMPLE_DATA[table], **fields}}


def build_tombstone(table: str, record_id: str = "id-1", version: int = 0) -> Record:
    updated_at = format_instant(BASE_INSTANT + timedelta(milliseconds=version))
    return {"table": table, "recordId": record_id, "updatedAt": updated_at, "data": None}


def build_point(workday_id: str = "id-1", index: int = 0, **fields: Any) -> Record:
    """Build the route point at `index`. Its numbers have as many digits as a phone's fix."""
    recorded_at = BASE_INSTANT + timedelta(seconds=index * POINT_INTERVAL_SECONDS)
    return {
        "table": "route_point",
        "recordId": f"{workday_id}:{int(recorded_at.timestamp()) * 1000}",
        "updatedAt": format_instant(recorded_at),
        "data": {
            "workdayId": workday_id,
            "recordedAt": format_instant(recorded_at),
            "lat": round(35.1028417 + index * 0.0002113, 7),
            "lng": round(129.0403219 - index * 0.0001871, 7),
            "accuracyM": 4 + index % 17 / 3,
            "speedMps": 12 + index % 23 / 7,
            **fields,
        },
    }
