"""Field types of synced records. Each refuses the values that PostgreSQL or JSON cannot hold."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    GetPydanticSchema,
    ValidationInfo,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError, core_schema

ID_PATTERN = r"^[A-Za-z0-9_.:-]+$"
_TEXT_PATTERN = r"^[^\x00]*$"
_DATE_PATTERN = r"^\d{4}-\d\d-\d\d$"
_CURSOR_PATTERN = r"^\d{4}-\d\d-\d\dT"
# Millisecond precision, as on the phone, and an offset that PostgreSQL accepts.
_INSTANT_PATTERN = r"^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3}0*)?(Z|[+-](0\d|1[0-4]):\d\d)$"

MAX_CENTS = 9_999_999_999
MAX_INSTANT = datetime(2201, 1, 1, tzinfo=UTC)
# Precedes every `Instant`.
INITIAL_CURSOR = datetime(1899, 1, 1, tzinfo=UTC)


def _require_string(pattern: str) -> GetPydanticSchema:
    """Parse only strings that match `pattern`. By default, pydantic parses numbers as dates too."""
    return GetPydanticSchema(
        lambda source_type, handler: core_schema.chain_schema(
            [core_schema.str_schema(pattern=pattern, strict=True), handler(source_type)]
        )
    )


def require_not_before(start_field: str) -> AfterValidator:
    """Return a validator that refuses a value earlier than the preceding field `start_field`."""

    def validate_order(value: Any, info: ValidationInfo) -> Any:
        start_value = info.data.get(start_field)
        if value is not None and start_value is not None and value < start_value:
            raise PydanticCustomError(f"before_{start_field}", f"Must not precede {start_field}")
        return value

    return AfterValidator(validate_order)


def format_instant(instant: datetime) -> str:
    """Format as JavaScript's `toISOString` does, with microseconds only if `instant` has any."""
    timespec = "microseconds" if instant.microsecond % 1000 else "milliseconds"
    return instant.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")


RecordId = Annotated[str, Field(max_length=128, pattern=ID_PATTERN)]
ShortText = Annotated[str, Field(max_length=120, pattern=_TEXT_PATTERN)]
RequiredText = Annotated[ShortText, Field(min_length=1)]
Memo = Annotated[str, Field(max_length=1000, pattern=_TEXT_PATTERN)]
AmountCents = Annotated[int, Field(ge=1, le=MAX_CENTS)]
CostCents = Annotated[int, Field(ge=0, le=MAX_CENTS)]
DistanceKm = Annotated[float, Field(ge=0, le=1_000_000)]
OdometerKm = Annotated[float, Field(ge=0, le=20_000_000)]
CalendarDate = Annotated[
    date,
    Field(strict=False, ge=date(1900, 1, 1), lt=MAX_INSTANT.date()),
    _require_string(_DATE_PATTERN),
    WithJsonSchema({"type": "string", "format": "date"}),
]
Instant = Annotated[
    datetime,
    Field(strict=False, ge=datetime(1900, 1, 1, tzinfo=UTC), lt=MAX_INSTANT),
    _require_string(_INSTANT_PATTERN),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Cursor = Annotated[
    AwareDatetime,
    Field(ge=INITIAL_CURSOR, lt=MAX_INSTANT),
    _require_string(_CURSOR_PATTERN),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
