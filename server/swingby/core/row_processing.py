import logging
from collections.abc import Awaitable, Callable
from uuid import UUID

from cachetools import TTLCache
from sqlmodel.sql.expression import SelectOfScalar

from swingby.core.context import Context

FAILURE_LOG_INTERVAL_SECONDS = 600
MAX_TRACKED_FAILURES = 10_000

_logged_failures: TTLCache[tuple[str, type], None] = TTLCache(
    MAX_TRACKED_FAILURES, FAILURE_LOG_INTERVAL_SECONDS
)

logger = logging.getLogger(__name__)


def log_job_failure(message: str, error: Exception) -> None:
    """Log a failure once per FAILURE_LOG_INTERVAL_SECONDS, because a job repeats it on every tick."""
    key = (message, type(error))
    if key not in _logged_failures:
        _logged_failures[key] = None
        logger.error(message, exc_info=error)


async def process_rows(
    context: Context, id_statement: SelectOfScalar[UUID], handler: Callable[[Context, UUID], Awaitable[None]]
) -> None:
    """Call handler with each id that id_statement selects, and commit after each call.

    A call that raises is logged and rolled back, so that its row stays due without blocking the others.
    handler gets an id because a rollback expires every instance in the session.
    """
    for row_id in (await context.session.exec(id_statement)).all():
        try:
            await handler(context, row_id)
            await context.session.commit()
        except Exception as error:
            log_job_failure(f"{handler.__name__} failed: row_id={row_id}", error)
            await context.session.rollback()
