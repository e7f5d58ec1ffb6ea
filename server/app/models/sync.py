from datetime import datetime

from sqlalchemy import Index
from sqlmodel import Field

from app.models.account import UserOwnedRow


class SyncState(UserOwnedRow, table=True):
    """The latest version of a record. With `is_deleted` it is a tombstone, which has no content.

    `updated_at` comes from the phone and decides conflicts. `synced_at` comes from
    `User.last_synced_at` and orders a pull.
    """

    __tablename__ = "sync_state"
    __table_args__ = (Index("ix_sync_state_synced_at", "user_id", "synced_at", unique=True),)

    table_name: str = Field(primary_key=True)
    record_id: str = Field(primary_key=True)
    updated_at: datetime
    synced_at: datetime
    is_deleted: bool
