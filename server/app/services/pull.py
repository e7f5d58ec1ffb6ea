"""Pages in the format of `PullResponse`.

They are built from plain rows. Every value was validated by its push, and a limit that is tightened
later must not make a stored record unreadable.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Connection, Label, Row, Table, select

from app.db.engine import get_engine
from app.db.statements import get_table
from app.schemas.fields import format_instant

JsonObject = dict[str, Any]

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MILLISECOND = timedelta(milliseconds=1)


def pull_changes(user_id: UUID, since: datetime, limit: int) -> JsonObject:
    """Return the records that were synced after `since`, in that order, without route points."""
    table = get_table("sync_state")
    query = (
        select(table)
        .where(table.c.user_id == user_id, table.c.synced_at > since)
        .order_by(table.c.synced_at)
        .limit(limit + 1)
    )
    # One snapshot, so that each version is returned with its own content.
    with get_engine().connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        rows = connection.execute(query).all()
        states = rows[:limit]
        contents = _read_contents(connection, user_id, states)

    records = [
        _build_record(
            state.table_name,
            state.record_id,
            format_instant(state.updated_at),
            None if state.is_deleted else contents[state.table_name, state.record_id],
        )
        for state in states
    ]
    return _build_page(records, states[-1].synced_at if states else since, len(rows) > limit)


def pull_route(user_id: UUID, workday_id: str, since: datetime, limit: int) -> JsonObject:
    """Return the workday's points that were recorded after `since`, in that order."""
    table = get_table("route_point")
    columns = _get_data_columns(table)
    query = (
        select(*columns)
        .where(table.c.user_id == user_id, table.c.workday_id == workday_id)
        .where(table.c.recorded_at > since)
        .order_by(table.c.recorded_at)
        .limit(limit + 1)
    )
    with get_engine().connect() as connection:
        rows = connection.execute(query).all()

    points = rows[:limit]
    records = []
    for point in points:
        data = _build_data(columns, point)
        record_id = f"{workday_id}:{(point.recordedAt - _EPOCH) // _MILLISECOND}"
        records.append(_build_record(table.name, record_id, data["recordedAt"], data))
    return _build_page(records, points[-1].recordedAt if points else since, len(rows) > limit)


def _read_contents(
    connection: Connection, user_id: UUID, states: Sequence[Row[Any]]
) -> dict[tuple[str, str], JsonObject]:
    """Return the `data` of each live record in `states`, keyed by table name and record id."""
    record_ids_by_table = defaultdict(list)
    for state in states:
        record_ids_by_table[state.table_name].append(state.record_id)

    contents = {}
    for table_name, record_ids in record_ids_by_table.items():
        table = get_table(table_name)
        columns = _get_data_columns(table)
        query = select(table.c.id, *columns).where(
            table.c.user_id == user_id, table.c.id.in_(record_ids)
        )
        for record_id, *values in connection.execute(query).all():
            contents[table_name, record_id] = _build_data(columns, values)
    return contents


@cache
def _get_data_columns(table: Table) -> list[Label[Any]]:
    """Return the columns that make up `data`, labelled with their JSON keys."""
    return [
        column.label(to_camel(column.name))
        for column in table.c
        if column.name not in ("user_id", "id")
    ]


def _build_data(columns: Sequence[Label[Any]], values: Iterable[Any]) -> JsonObject:
    return {
        column.name: format_instant(value) if isinstance(value, datetime) else value
        for column, value in zip(columns, values, strict=True)
    }


def _build_record(
    table_name: str, record_id: str, updated_at: str, data: JsonObject | None
) -> JsonObject:
    return {"table": table_name, "recordId": record_id, "updatedAt": updated_at, "data": data}


def _build_page(records: list[JsonObject], next_cursor: datetime, has_more: bool) -> JsonObject:
    return {"records": records, "nextCursor": format_instant(next_cursor), "hasMore": has_more}
