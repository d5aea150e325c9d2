import logging
from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlmodel.sql.expression import SelectOfScalar

from swingby.core.context import Context

logger = logging.getLogger(__name__)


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
        except Exception:
            logger.exception("%s failed: row_id=%s", handler.__name__, row_id)
            await context.session.rollback()
