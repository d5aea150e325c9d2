from collections.abc import Sequence
from typing import TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

RowT = TypeVar("RowT")


async def lock_rows(
    session: AsyncSession, statement: SelectOfScalar[RowT], *, skip_locked: bool = False
) -> Sequence[RowT]:
    """Run statement FOR NO KEY UPDATE, and refresh the instances that the session already holds.

    To prevent deadlocks, every transaction locks in this order:
    company, restaurant, team, run, orders by id, users by id.
    """
    locking_statement = statement.with_for_update(key_share=True, skip_locked=skip_locked).execution_options(
        populate_existing=True
    )
    return (await session.exec(locking_statement)).all()
