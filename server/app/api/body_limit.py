from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.errors import ApiError

MAX_JSON_BYTES = 5 * 1024 * 1024
MAX_FILE_BYTES = 10 * 1024 * 1024


class BodyLimitMiddleware:
    """Raise 413 when a route reads a body that is over its limit.

    Starlette's `RequestBodyLimitMiddleware` replaces the response with plain text, which has no
    error code for the app.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = _limit_receive(scope, receive)
        await self.app(scope, receive, send)


def _limit_receive(scope: Scope, receive: Receive) -> Receive:
    # A file upload is the API's only PUT.
    is_upload = scope["method"] == "PUT"
    max_bytes = MAX_FILE_BYTES if is_upload else MAX_JSON_BYTES
    error_code = "file_too_large" if is_upload else "request_too_large"
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            raise ApiError(413, error_code, f"The request body exceeds {max_bytes} bytes.")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit
