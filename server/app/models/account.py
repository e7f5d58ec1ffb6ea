from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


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
