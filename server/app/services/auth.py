from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from app.core.errors import AccountDeletedError, ApiError, InvalidCredentialsError
from app.core.security import compute_digest, generate_token, hash_password, verify_password
from app.db.engine import get_engine
from app.models.account import AuthToken, User
from app.schemas.auth import AuthResponse, UserResponse
from app.services.login_throttle import clear_login_attempts, record_login_attempt


def register_user(email: str, password: str) -> AuthResponse:
    user = User(email=email, password_hash=hash_password(password))
    with Session(get_engine()) as session, session.begin():
        session.add(user)
        try:
            session.flush()
        except IntegrityError:
            raise ApiError(
                409, "email_already_registered", "An account with this email already exists."
            ) from None
        return _issue_token(session, user)


def log_in_user(email: str, password: str, client_address: str) -> AuthResponse:
    record_login_attempt(email, client_address)
    with Session(get_engine()) as session:
        user = session.exec(select(User).where(User.email == email)).one_or_none()

    is_password_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise InvalidCredentialsError

    clear_login_attempts(email, client_address)
    with Session(get_engine()) as session, session.begin():
        # The account can be deleted while the password is verified. The lock prevents it from here.
        if session.get(User, user.id, with_for_update={"read": True, "key_share": True}) is None:
            raise InvalidCredentialsError
        return _issue_token(session, user)


def get_token_user_id(token: str) -> UUID:
    query = select(AuthToken.user_id).where(AuthToken.token_digest == compute_digest(token))
    with get_engine().begin() as connection:
        auth_token = connection.execute(query).one_or_none()
    if auth_token is None:
        raise ApiError(401, "invalid_token", "The bearer token is unknown or revoked.")
    if auth_token.user_id is None:
        raise AccountDeletedError
    user_id: UUID = auth_token.user_id
    return user_id


def revoke_token(token: str) -> None:
    with Session(get_engine()) as session, session.begin():
        session.exec(delete(AuthToken).where(col(AuthToken.token_digest) == compute_digest(token)))


def _issue_token(session: Session, user: User) -> AuthResponse:
    token = generate_token()
    session.add(AuthToken(token_digest=compute_digest(token), user_id=user.id))
    return AuthResponse(token=token, user=UserResponse.model_validate(user, from_attributes=True))
