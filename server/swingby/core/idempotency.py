"""Creation requests that carry a client-generated id, so that a retry creates no second row."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.errors import NotFoundError
from swingby.core.locking import RowT


async def find_created_row(
    session: AsyncSession, table: type[RowT], row_id: UUID, **owner_ids: UUID
) -> RowT | None:
    """Return the row that an earlier request with row_id created, or None.

    owner_ids maps column names to the caller's ids. Raises NotFoundError for another party's row.
    The caller must hold the owner's lock, so that a concurrent repeat waits until the row is visible.
    """
    row = await session.get(table, row_id)
    if row and any(getattr(row, name) != owner_id for name, owner_id in owner_ids.items()):
        raise NotFoundError(table.__name__, row_id)
    return row
