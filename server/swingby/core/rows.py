from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlmodel.ext.asyncio.session import AsyncSession

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


async def fetch_rows(
    session: AsyncSession, statement: AnySelect, parameters: Mapping[str, object] | None = None
) -> Sequence[AnyRow]:
    """Run statement without the ORM: no flush before it, and named tuples instead of instances."""
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).all()
