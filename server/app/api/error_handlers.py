from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.core.errors import ApiError
from app.schemas.base import ErrorBody


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `status_codes` with `ErrorBody`."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def register_error_handlers(app: FastAPI) -> None:
    """Make every error body `{code, message}`. No message contains a request value."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _build_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return _build_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(segment) for segment in first_error["loc"])
        return _build_response(422, "invalid_request", f"{field_path}: {first_error['type']}")

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, __: OperationalError) -> JSONResponse:
        return _build_response(503, "database_unavailable", "The database is unavailable.")


def _build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)
