"""The synced tables. Names equal those of the phone's tables and of `app.schemas.record_data`.

Their only foreign key is to the user, because a child can arrive before its parent.
"""

import datetime as dt

from sqlalchemy import ARRAY, BigInteger, Column, String
from sqlmodel import Field

from app.models.account import UserOwnedRow


class RecordRow(UserOwnedRow):
    """The content of a live record. Its version is in `SyncState`."""

    id: str = Field(primary_key=True)


class Preferences(RecordRow, table=True):
    __tablename__ = "preferences"

    currency: str
    distance_unit: str
    daily_goal_cents: int | None = Field(sa_type=BigInteger)


class Vehicle(RecordRow, table=True):
    __tablename__ = "vehicle"

    name: str
    plate: str
    odometer_km: float | None
    odometer_read_at: dt.datetime | None


class ShiftCycle(RecordRow, table=True):
    __tablename__ = "shift_cycle"

    start_date: dt.date
    end_date: dt.date | None
    pattern: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))


class ScheduleDay(RecordRow, table=True):
    __tablename__ = "schedule_day"

    date: dt.date
    type: str
    source: str


class Workday(RecordRow, table=True):
    __tablename__ = "workday"

    date: dt.date
    state: str
    started_at: dt.datetime
    ended_at: dt.datetime | None
    distance_km: float
    distance_source: str
    route_enabled: bool
    device_id: str
    route_point_count: int
    gps_distance_km: float


class RoutePoint(UserOwnedRow, table=True):
    """Immutable, so it has no `SyncState`."""

    __tablename__ = "route_point"

    workday_id: str = Field(primary_key=True)
    recorded_at: dt.datetime = Field(primary_key=True)
    lat: float
    lng: float
    accuracy_m: float | None
    speed_mps: float | None


class CargoTrip(RecordRow, table=True):
    __tablename__ = "cargo_trip"

    workday_id: str | None
    date: dt.date
    load_place: str
    load_at: dt.datetime
    unload_place: str
    unload_at: dt.datetime
    cargo_type: str
    weight_kg: float | None
    client: str | None
    transport_cost_cents: int = Field(sa_type=BigInteger)
    is_paid: bool
    entry_id: str | None


class Entry(RecordRow, table=True):
    __tablename__ = "entry"

    date: dt.date
    kind: str
    amount_cents: int = Field(sa_type=BigInteger)
    category: str
    payment_method: str
    memo: str | None
    cargo_trip_id: str | None


class MaintenanceItem(RecordRow, table=True):
    __tablename__ = "maintenance_item"

    vehicle_id: str
    name: str
    interval_km: float | None
    interval_months: int | None
    recommended: bool


class MaintenanceRecord(RecordRow, table=True):
    __tablename__ = "maintenance_record"

    item_id: str
    date: dt.date
    odometer_km: float
    odometer_read_at: dt.datetime
    cost_cents: int = Field(sa_type=BigInteger)
    memo: str | None
    entry_id: str | None


class ExportFile(RecordRow, table=True):
    __tablename__ = "export_file"

    file_name: str
    start_date: dt.date
    end_date: dt.date
    size_bytes: int
    created_at: dt.datetime
