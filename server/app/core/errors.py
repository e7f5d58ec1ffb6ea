from collections.abc import Mapping


class ApiError(Exception):
    """An error that is returned to the client as `{code, message}`."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers
