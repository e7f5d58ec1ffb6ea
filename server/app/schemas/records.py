"""The records that sync exchanges, as a union that is discriminated by `table`."""

from typing import Annotated, Literal

from pydantic import Field

from app.schemas import record_data
from app.schemas.base import WireModel
from app.schemas.fields import ID_PATTERN, Instant, RecordId


class BaseRecord(WireModel):
    """Subclasses add `table` and `data`. A `data` of None is a deletion, so it has no default."""

    record_id: RecordId
    updated_at: Instant


class PreferencesRecord(BaseRecord):
    table: Literal["preferences"]
    data: record_data.PreferencesData | None


class VehicleRecord(BaseRecord):
    table: Literal["vehicle"]
    data: record_data.VehicleData | None


class ShiftCycleRecord(BaseRecord):
    table: Literal["shift_cycle"]
    data: record_data.ShiftCycleData | None


class ScheduleDayRecord(BaseRecord):
    table: Literal["schedule_day"]
    data: record_data.ScheduleDayData | None


class WorkdayRecord(BaseRecord):
    table: Literal["workday"]
    data: record_data.WorkdayData | None


class RoutePointRecord(BaseRecord):
    table: Literal["route_point"]
    # `<workdayId>:<recordedAt in epoch milliseconds>`, which can exceed a `RecordId`.
    record_id: str = Field(max_length=143, pattern=ID_PATTERN)
    data: record_data.RoutePointData | None


class CargoTripRecord(BaseRecord):
    table: Literal["cargo_trip"]
    data: record_data.CargoTripData | None


class EntryRecord(BaseRecord):
    table: Literal["entry"]
    data: record_data.EntryData | None


class MaintenanceItemRecord(BaseRecord):
    table: Literal["maintenance_item"]
    data: record_data.MaintenanceItemData | None


class MaintenanceRecordRecord(BaseRecord):
    table: Literal["maintenance_record"]
    data: record_data.MaintenanceRecordData | None


class ExportFileRecord(BaseRecord):
    table: Literal["export_file"]
    data: record_data.ExportFileData | None


SyncRecord = Annotated[
    PreferencesRecord
    | VehicleRecord
    | ShiftCycleRecord
    | ScheduleDayRecord
    | WorkdayRecord
    | RoutePointRecord
    | CargoTripRecord
    | EntryRecord
    | MaintenanceItemRecord
    | MaintenanceRecordRecord
    | ExportFileRecord,
    Field(discriminator="table"),
]
