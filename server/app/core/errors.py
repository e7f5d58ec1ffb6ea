from collections.abc import Mapping

from starlette.exceptions import HTTPException


class ApiError(HTTPException):
    """An error that is returned to the client as `{code, message}`.

    It is an `HTTPException`, because FastAPI turns any other error into 400 while it reads a body.
    """

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "The account of this token was deleted.")


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_credentials", "The email and password do not match.")
