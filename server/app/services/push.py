from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Connection, delete

from app.db.engine import get_engine
from app.db.statements import build_upsert, get_table
from app.schemas.records import SyncRecord
from app.services.account import advance_sync_clock, lock_account
from app.services.route_points import delete_route_points, insert_route_points


def push_records(user_id: UUID, records: Sequence[SyncRecord]) -> None:
    """Apply `records` in one transaction. Applying them again changes nothing."""
    points = [record.data for record in records if record.table == "route_point" and record.data]
    versioned_records = [record for record in records if record.table != "route_point"]

    with get_engine().begin() as connection:
        lock_account(connection, user_id)
        if versioned_records:
            newer_records = _save_versions(connection, user_id, _keep_latest(versioned_records))
            _save_contents(connection, user_id, newer_records)
        # Points come last, so they see a workday that this push deletes or restores.
        if points:
            insert_route_points(connection, user_id, points)


def _keep_latest(records: Sequence[SyncRecord]) -> list[SyncRecord]:
    """Return one record per id: the latest, or the first of several with equal `updated_at`."""
    latest_records: dict[tuple[str, str], SyncRecord] = {}
    for record in records:
        key = (record.table, record.record_id)
        if key not in latest_records or record.updated_at > latest_records[key].updated_at:
            latest_records[key] = record
    return list(latest_records.values())


def _save_versions(
    connection: Connection, user_id: UUID, records: Sequence[SyncRecord]
) -> list[SyncRecord]:
    """Save the `SyncState` of each record that is newer than the stored one, and return those."""
    synced_instants = advance_sync_clock(connection, user_id, len(records))
    rows = [
        {
            "user_id": user_id,
            "table_name": record.table,
            "record_id": record.record_id,
            "updated_at": record.updated_at,
            "synced_at": synced_at,
            "is_deleted": record.data is None,
        }
        for record, synced_at in zip(records, synced_instants, strict=True)
    ]
    table = get_table("sync_state")
    upsert = build_upsert(table, version_column="updated_at")
    saved_rows = connection.execute(upsert.returning(table.c.table_name, table.c.record_id), rows)
    saved_keys = {(table_name, record_id) for table_name, record_id in saved_rows}
    return [record for record in records if (record.table, record.record_id) in saved_keys]


def _save_contents(connection: Connection, user_id: UUID, records: Sequence[SyncRecord]) -> None:
    rows_by_table = defaultdict(list)
    deleted_ids_by_table = defaultdict(list)
    for record in records:
        if record.data is None:
            deleted_ids_by_table[record.table].append(record.record_id)
        else:
            row = {"user_id": user_id, "id": record.record_id, **record.data.model_dump()}
            rows_by_table[record.table].append(row)

    for table_name, rows in rows_by_table.items():
        connection.execute(build_upsert(get_table(table_name)), rows)
    for table_name, record_ids in deleted_ids_by_table.items():
        table = get_table(table_name)
        connection.execute(
            delete(table).where(table.c.user_id == user_id, table.c.id.in_(record_ids))
        )
        if table_name == "workday":
            delete_route_points(connection, user_id, record_ids)
