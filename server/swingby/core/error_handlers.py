import logging
from http import HTTPStatus

import psycopg.errors
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from swingby.core.errors import (
    ApiError,
    ConcurrentUpdateError,
    DatabaseUnavailableError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from swingby.core.request_logging import get_request_id
from swingby.core.schemas import ErrorResponse

MAX_REPORTED_FIELD_ERRORS = 20

logger = logging.getLogger(__name__)


def _build_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", by_alias=True), status_code)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), details=error.details)
    response = _build_response(error.status_code, body)
    response.headers.update(error.headers)
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if isinstance(error, ServiceUnavailableError):
            logger.warning("request failed: code=%s, error=%s", error.code, error)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            {"field": ".".join(str(part) for part in problem["loc"]), "message": problem["msg"]}
            for problem in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        ]
        message = "; ".join(f"{problem['field']}: {problem['message']}" for problem in field_errors)
        return build_error_response(ValidationFailedError(message, {"fields": field_errors}))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == PayloadTooLargeError.status_code:
            return build_error_response(PayloadTooLargeError(error.detail))
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return build_error_response(ValidationFailedError(error.detail))
        code = HTTPStatus(error.status_code).name.lower()
        response = _build_response(error.status_code, ErrorResponse(code=code, message=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_failure(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("database failure: %s", error)
        return build_error_response(DatabaseUnavailableError(f"database failure: {type(error).__name__}"))

    @app.exception_handler(sqlalchemy.exc.IntegrityError)
    async def handle_integrity_error(_request: Request, error: sqlalchemy.exc.IntegrityError) -> JSONResponse:
        # Any other violation, such as a check constraint, is a defect and must reach the log.
        if not isinstance(error.orig, psycopg.errors.UniqueViolation | psycopg.errors.ForeignKeyViolation):
            raise error
        message = f"a concurrent request conflicts on constraint {error.orig.diag.constraint_name}"
        return build_error_response(ConcurrentUpdateError(message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="unexpected server error")
        response = _build_response(500, body)
        # Starlette sends this response from outside RequestLoggingMiddleware.
        response.headers["X-Request-ID"] = get_request_id() or ""
        return response
