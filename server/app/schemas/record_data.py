"""The `data` of each synced table: the fields of the phone's table, without `id`."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from app.schemas.base import WireModel
from app.schemas.fields import (
    AmountCents,
    CalendarDate,
    CostCents,
    DistanceKm,
    Instant,
    Memo,
    OdometerKm,
    RecordId,
    RequiredText,
    ShortText,
    require_not_before,
)

ShiftType = Literal["day", "night", "all", "off"]


class RecordData(WireModel):
    """Coerces no value and refuses unknown fields, since either would alter a record silently."""

    model_config = ConfigDict(
        strict=True,
        extra="forbid",
        allow_inf_nan=False,
        validate_by_name=False,
        json_schema_serialization_defaults_required=True,
    )


class PreferencesData(RecordData):
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    distance_unit: Literal["km", "mi"]
    daily_goal_cents: AmountCents | None = None


class VehicleData(RecordData):
    name: ShortText
    plate: ShortText
    odometer_km: OdometerKm | None = None
    odometer_read_at: Instant | None = None


class ShiftCycleData(RecordData):
    start_date: CalendarDate
    end_date: Annotated[CalendarDate | None, require_not_before("start_date")] = None
    pattern: list[ShiftType] = Field(min_length=1, max_length=28)


class ScheduleDayData(RecordData):
    date: CalendarDate
    type: ShiftType
    source: Literal["auto", "manual"]


class WorkdayData(RecordData):
    date: CalendarDate
    state: Literal["active", "finished"]
    started_at: Instant
    ended_at: Annotated[Instant | None, require_not_before("started_at")] = None
    distance_km: DistanceKm
    distance_source: Literal["gps", "manual"]
    route_enabled: bool
    device_id: RecordId
    route_point_count: int = Field(ge=0, le=2**31 - 1)
    gps_distance_km: DistanceKm


class RoutePointData(RecordData):
    workday_id: RecordId
    recorded_at: Instant
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float | None = Field(default=None, ge=0)
    speed_mps: float | None = Field(default=None, ge=0)


class CargoTripData(RecordData):
    workday_id: RecordId | None = None
    date: CalendarDate
    load_place: RequiredText
    load_at: Instant
    unload_place: RequiredText
    unload_at: Annotated[Instant, require_not_before("load_at")]
    cargo_type: ShortText
    weight_kg: float | None = Field(default=None, ge=0, le=1_000_000)
    client: ShortText | None = None
    transport_cost_cents: CostCents
    is_paid: bool
    entry_id: RecordId | None = None


class EntryData(RecordData):
    date: CalendarDate
    kind: Literal["earning", "expense"]
    amount_cents: AmountCents
    category: RequiredText
    payment_method: Literal["cash", "card", "transfer", "other"]
    memo: Memo | None = None
    cargo_trip_id: RecordId | None = None


class MaintenanceItemData(RecordData):
    vehicle_id: RecordId
    name: RequiredText
    interval_km: float | None = Field(default=None, gt=0, le=2_000_000)
    interval_months: int | None = Field(default=None, ge=1, le=240)
    recommended: bool


class MaintenanceRecordData(RecordData):
    item_id: RecordId
    date: CalendarDate
    odometer_km: OdometerKm
    odometer_read_at: Instant
    cost_cents: CostCents
    memo: Memo | None = None
    entry_id: RecordId | None = None


class ExportFileData(RecordData):
    file_name: RequiredText
    start_date: CalendarDate
    end_date: Annotated[CalendarDate, require_not_before("start_date")]
    size_bytes: int = Field(ge=0, le=2**31 - 1)
    created_at: Instant
