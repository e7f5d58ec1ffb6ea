from typing import Annotated

from pydantic import Field, PlainValidator, TypeAdapter, ValidationError

from app.schemas.base import WireModel, describe_validation_error
from app.schemas.records import SyncRecord

MAX_PUSH_RECORD_COUNT = 1000

_record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


class RejectedRecord(WireModel):
    table: str
    record_id: str
    reason: str


def _validate_record(value: object) -> SyncRecord | RejectedRecord:
    """Return a rejection instead of raising, so an invalid record does not fail its request."""
    try:
        return _record_adapter.validate_python(value)
    except ValidationError as error:
        first_error = error.errors()[0]
        # `loc` starts with the value of `table`. It is empty if `table` itself is invalid.
        field_path = first_error["loc"][1:] or ("table",)
        return RejectedRecord(
            table=_get_string(value, "table"),
            record_id=_get_string(value, "recordId"),
            reason=describe_validation_error(field_path, first_error["type"]),
        )


def _get_string(record: object, key: str) -> str:
    """Return `record[key]` with lone surrogates replaced, or "" if it is not a string."""
    value = record.get(key) if isinstance(record, dict) else None
    return value.encode(errors="replace").decode() if isinstance(value, str) else ""


PushedRecord = Annotated[
    SyncRecord | RejectedRecord, PlainValidator(_validate_record, json_schema_input_type=SyncRecord)
]


class PushRequest(WireModel):
    records: list[PushedRecord] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class PushResponse(WireModel):
    rejected_records: list[RejectedRecord]


class PullResponse(WireModel):
    records: list[SyncRecord]
    next_cursor: str
    has_more: bool
