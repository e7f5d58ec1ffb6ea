from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Connection, text
from sqlmodel import col, delete

from app.models.records import RoutePoint
from app.schemas.record_data import RoutePointData

_points_adapter = TypeAdapter(list[RoutePointData])

# One JSON parameter, because binding each value costs more than PostgreSQL's insertion does.
_INSERT_POINTS = text("""
    INSERT INTO route_point (user_id, workday_id, recorded_at, lat, lng, accuracy_m, speed_mps)
    SELECT :user_id, workday_id, recorded_at, lat, lng, accuracy_m, speed_mps
    FROM json_populate_recordset(NULL::route_point, CAST(:points_json AS json))
    WHERE workday_id NOT IN (
        SELECT record_id FROM sync_state
        WHERE user_id = :user_id AND table_name = 'workday' AND record_id = ANY(:workday_ids)
            AND is_deleted
    )
    ON CONFLICT DO NOTHING
""")


def insert_route_points(
    connection: Connection, user_id: UUID, points: list[RoutePointData]
) -> None:
    """Insert `points`, except those that are already stored or whose workday is a tombstone."""
    parameters = {
        "user_id": user_id,
        "workday_ids": list({point.workday_id for point in points}),
        "points_json": _points_adapter.dump_json(points).decode(),
    }
    connection.execute(_INSERT_POINTS, parameters)


def delete_route_points(connection: Connection, user_id: UUID, workday_ids: Sequence[str]) -> None:
    connection.execute(
        delete(RoutePoint).where(
            col(RoutePoint.user_id) == user_id, col(RoutePoint.workday_id).in_(workday_ids)
        )
    )
