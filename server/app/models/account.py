from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
    # The user's sync clock. No `SyncState.synced_at` of the user is later.
    last_synced_at: datetime = Field(sa_column_kwargs={"server_default": func.now()}, default=None)


class UserOwnedRow(SQLModel):
    """A row whose primary key starts with its user, and which is deleted with that user."""

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")


class AuthToken(SQLModel, table=True):
    """A bearer token. `user_id` is None after its account was deleted."""

    __tablename__ = "auth_token"

    token_digest: str = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)


class LoginThrottle(SQLModel, table=True):
    """Sign-in attempts since the last success, for one e-mail and client address."""

    __tablename__ = "login_throttle"

    client_digest: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
