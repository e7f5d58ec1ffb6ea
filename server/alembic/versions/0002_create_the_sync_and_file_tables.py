"""Create the sync and file tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    _create_record_table(
        "cargo_trip",
        sa.Column("workday_id", sa.String()),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("load_place", sa.String(), nullable=False),
        sa.Column("load_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unload_place", sa.String(), nullable=False),
        sa.Column("unload_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cargo_type", sa.String(), nullable=False),
        sa.Column("weight_kg", sa.Float()),
        sa.Column("client", sa.String()),
        sa.Column("transport_cost_cents", sa.BigInteger(), nullable=False),
        sa.Column("is_paid", sa.Boolean(), nullable=False),
        sa.Column("entry_id", sa.String()),
    )
    _create_record_table(
        "entry",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("payment_method", sa.String(), nullable=False),
        sa.Column("memo", sa.String()),
        sa.Column("cargo_trip_id", sa.String()),
    )
    _create_record_table(
        "export_file",
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_record_table(
        "maintenance_item",
        sa.Column("vehicle_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("interval_km", sa.Float()),
        sa.Column("interval_months", sa.Integer()),
        sa.Column("recommended", sa.Boolean(), nullable=False),
    )
    _create_record_table(
        "maintenance_record",
        sa.Column("item_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("odometer_km", sa.Float(), nullable=False),
        sa.Column("odometer_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cost_cents", sa.BigInteger(), nullable=False),
        sa.Column("memo", sa.String()),
        sa.Column("entry_id", sa.String()),
    )
    _create_record_table(
        "preferences",
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("distance_unit", sa.String(), nullable=False),
        sa.Column("daily_goal_cents", sa.BigInteger()),
    )
    _create_user_table(
        "route_point",
        sa.Column("workday_id", sa.String(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("accuracy_m", sa.Float()),
        sa.Column("speed_mps", sa.Float()),
        key_names=["workday_id", "recorded_at"],
    )
    _create_record_table(
        "schedule_day",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
    )
    _create_record_table(
        "shift_cycle",
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date()),
        sa.Column("pattern", sa.ARRAY(sa.String()), nullable=False),
    )
    _create_user_table(
        "sync_state",
        sa.Column("table_name", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        key_names=["table_name", "record_id"],
    )
    op.create_index("ix_sync_state_synced_at", "sync_state", ["user_id", "synced_at"], unique=True)
    _create_record_table(
        "vehicle",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("plate", sa.String(), nullable=False),
        sa.Column("odometer_km", sa.Float()),
        sa.Column("odometer_read_at", sa.DateTime(timezone=True)),
    )
    _create_record_table(
        "workday",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
        sa.Column("distance_km", sa.Float(), nullable=False),
        sa.Column("distance_source", sa.String(), nullable=False),
        sa.Column("route_enabled", sa.Boolean(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("route_point_count", sa.Integer(), nullable=False),
        sa.Column("gps_distance_km", sa.Float(), nullable=False),
    )
    op.create_table(
        "file_content",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.String(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "file_id"], ["export_file.user_id", "export_file.id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "file_id"),
    )
    op.add_column(
        "user_account",
        sa.Column(
            "last_synced_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("user_account", "last_synced_at")
    for table_name in [
        "file_content",
        "workday",
        "vehicle",
        "sync_state",
        "shift_cycle",
        "schedule_day",
        "route_point",
        "preferences",
        "maintenance_record",
        "maintenance_item",
        "export_file",
        "entry",
        "cargo_trip",
    ]:
        op.drop_table(table_name)


def _create_record_table(table_name: str, *columns: sa.Column) -> None:
    _create_user_table(table_name, sa.Column("id", sa.String()), *columns, key_names=["id"])


def _create_user_table(table_name: str, *columns: sa.Column, key_names: list[str]) -> None:
    op.create_table(
        table_name,
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("user_account.id", ondelete="CASCADE")),
        *columns,
        sa.PrimaryKeyConstraint("user_id", *key_names),
    )
