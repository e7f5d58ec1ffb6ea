from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Connection, func
from sqlmodel import col, delete, select, update

from app.core.errors import AccountDeletedError
from app.db.engine import get_engine
from app.models.account import User

CLOCK_TICK = timedelta(microseconds=1)


def lock_account(connection: Connection, user_id: UUID) -> None:
    """Serialize this transaction with the user's other writes and with the account's deletion."""
    query = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if connection.scalar(query) is None:
        raise AccountDeletedError


def advance_sync_clock(connection: Connection, user_id: UUID, tick_count: int) -> list[datetime]:
    """Return `tick_count` ascending instants, all later than those returned for the user before.

    The caller holds `lock_account` until it commits, so instants become visible in ascending
    order and a cursor skips none. The clock also keeps up with the wall clock, so that it passes
    the phones' cursors after a backup is restored.
    """
    clock = col(User.last_synced_at)
    last_instant = connection.execute(
        update(User)
        .where(col(User.id) == user_id)
        .values(last_synced_at=func.greatest(clock, func.now()) + tick_count * CLOCK_TICK)
        .returning(clock)
    ).scalar_one()
    return [last_instant - offset * CLOCK_TICK for offset in reversed(range(tick_count))]


def delete_account(user_id: UUID) -> None:
    """Delete the user. Foreign keys delete their records and files and detach their tokens."""
    with get_engine().begin() as connection:
        lock_account(connection, user_id)
        connection.execute(delete(User).where(col(User.id) == user_id))
