"""JSON logs with a request id. They name the route, never the URL, whose query can hold personal data."""

import logging
import time
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from secrets import token_hex

import psycopg
from pydantic_core import to_json
from starlette.types import ASGIApp, Message, Receive, Scope, Send

_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

logger = logging.getLogger(__name__)


def get_request_id() -> str | None:
    return _request_id.get()


def _list_exception_chain(error: BaseException) -> list[BaseException]:
    """Return error, then its causes and the members of any exception group."""
    chain = [error]
    for current in chain:
        cause = current.__cause__ if current.__suppress_context__ else current.__context__
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        chain += [linked for linked in (cause, *members) if linked is not None and linked not in chain]
    return chain


def _format_exception(error: BaseException) -> str:
    """Return the type and stack of error without its message, where PostgreSQL and pydantic quote values."""
    heading = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.IntegrityError):
        heading += f": constraint={error.diag.constraint_name}"
    return "".join([heading, "\n", *traceback.format_tb(error.__traceback__)])


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": get_request_id(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["exception"] = "Caused by ".join(map(_format_exception, _list_exception_chain(error)))
        return to_json(entry).decode()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.logThreads = logging.logProcesses = logging.logMultiprocessing = False
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("swingby").setLevel(logging.INFO)
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn.access").disabled = True


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = token_hex(8)
        # Not reset afterwards, so that uvicorn's record of an unhandled exception has it too.
        _request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
