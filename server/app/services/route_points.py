from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Connection
from sqlmodel import col, delete

from app.models.records import RoutePoint
from app.schemas.record_data import RoutePointData

# One binary array (`%b`) per column, which is cheaper to send and to parse than a row per point.
_INSERT_POINTS = """
    INSERT INTO route_point (user_id, workday_id, recorded_at, lat, lng, accuracy_m, speed_mps)
    SELECT %(user_id)s, %(workday_id)s::text, * FROM unnest(
        %(recorded_at)b::timestamptz[], %(lat)b::float8[], %(lng)b::float8[],
        %(accuracy_m)b::float8[], %(speed_mps)b::float8[]
    )
    WHERE NOT EXISTS (
        SELECT FROM sync_state
        WHERE user_id = %(user_id)s AND table_name = 'workday' AND record_id = %(workday_id)s::text
            AND is_deleted
    )
    ON CONFLICT DO NOTHING
"""


def insert_route_points(
    connection: Connection, user_id: UUID, points: Sequence[RoutePointData]
) -> None:
    """Insert `points`, except those that are already stored or whose workday is a tombstone."""
    routes = defaultdict(list)
    for point in points:
        routes[point.workday_id].append(point)

    for workday_id, route in routes.items():
        parameters = {
            "user_id": user_id,
            "workday_id": workday_id,
            "recorded_at": [point.recorded_at for point in route],
            "lat": [point.lat for point in route],
            "lng": [point.lng for point in route],
            "accuracy_m": [point.accuracy_m for point in route],
            "speed_mps": [point.speed_mps for point in route],
        }
        connection.exec_driver_sql(_INSERT_POINTS, parameters)


def delete_route_points(connection: Connection, user_id: UUID, workday_ids: Sequence[str]) -> None:
    connection.execute(
        delete(RoutePoint).where(
            col(RoutePoint.user_id) == user_id, col(RoutePoint.workday_id).in_(workday_ids)
        )
    )
