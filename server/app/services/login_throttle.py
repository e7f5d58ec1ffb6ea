import math
from datetime import UTC, datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from app.core.errors import ApiError
from app.core.security import compute_digest
from app.db.engine import get_engine
from app.models.account import LoginThrottle

MAX_ATTEMPT_COUNT = 5
COOLDOWN = timedelta(minutes=15)


def record_login_attempt(email: str, client_address: str) -> None:
    """Count an attempt and raise 429 during the cooldown.

    The attempt is counted before the password is verified, so parallel requests cannot exceed
    `MAX_ATTEMPT_COUNT`. Attempts during the cooldown do not extend it.
    """
    now = datetime.now(UTC)
    attempt_count = col(LoginThrottle.attempt_count)
    expires_at = col(LoginThrottle.expires_at)
    upsert = (
        insert(LoginThrottle)
        .values(
            client_digest=_compute_client_digest(email, client_address),
            attempt_count=1,
            expires_at=now + COOLDOWN,
        )
        .on_conflict_do_update(
            index_elements=[LoginThrottle.client_digest],
            set_={
                "attempt_count": attempt_count + 1,
                "expires_at": case(
                    (attempt_count < MAX_ATTEMPT_COUNT, now + COOLDOWN), else_=expires_at
                ),
            },
        )
        .returning(attempt_count, expires_at)
    )
    with Session(get_engine()) as session:
        session.exec(delete(LoginThrottle).where(expires_at <= now))
        session.commit()
        throttle = session.exec(upsert).one()
        session.commit()

    if throttle.attempt_count > MAX_ATTEMPT_COUNT:
        retry_after_seconds = math.ceil((throttle.expires_at - now).total_seconds())
        raise ApiError(
            429,
            "too_many_attempts",
            f"Too many failed sign-ins; retry after {retry_after_seconds} seconds.",
            {"Retry-After": str(retry_after_seconds)},
        )


def clear_login_attempts(email: str, client_address: str) -> None:
    client_digest = _compute_client_digest(email, client_address)
    with Session(get_engine()) as session, session.begin():
        session.exec(delete(LoginThrottle).where(col(LoginThrottle.client_digest) == client_digest))


def _compute_client_digest(email: str, client_address: str) -> str:
    return compute_digest(f"{client_address} {email}")
