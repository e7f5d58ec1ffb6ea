import logging
import traceback
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.core.errors import ApiError
from app.schemas.base import ErrorBody, describe_validation_error

logger = logging.getLogger(__name__)


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes` with `ErrorBody`."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def register_error_handlers(app: FastAPI) -> None:
    """Make every error body `{code, message}`. No message contains a request value."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _build_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return _build_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        message = describe_validation_error(first_error["loc"], first_error["type"])
        return _build_response(422, "invalid_request", message)

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return _build_response(400, "bad_request", "The request body is incomplete.")

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", _get_error_name(error))
        return _build_response(503, "database_unavailable", "The database is unavailable.")

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        stack_trace = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Database error: %s\n%s", _get_error_name(error), stack_trace)
        return await handle_unexpected_error(request, error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return _build_response(500, "internal_error", "The server failed to handle the request.")


def _get_error_name(error: Exception) -> str:
    """Return the driver's error class. Its message is not logged: PostgreSQL quotes rows in it."""
    return type(error.orig if isinstance(error, DBAPIError) else error).__name__


def _build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)
