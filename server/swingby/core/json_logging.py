"""Formats each log record as one line of JSON."""

import logging
import traceback
from datetime import UTC, datetime

import psycopg
from pydantic_core import to_json

from swingby.core.request_logging import get_request_id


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
