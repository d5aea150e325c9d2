"""Row locks (FOR NO KEY UPDATE). Locking also refreshes the instances that the session already holds.

To prevent deadlocks, every transaction locks in this order:
company, restaurant, team, run, orders by id, users by id.
"""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

RowT = TypeVar("RowT", bound=SQLModel)


async def lock_rows(
    session: AsyncSession, statement: SelectOfScalar[RowT], *, skip_locked: bool = False
) -> Sequence[RowT]:
    return (await session.exec(_add_lock(statement, skip_locked=skip_locked))).all()


async def lock_row(session: AsyncSession, statement: SelectOfScalar[RowT]) -> RowT | None:
    return (await session.exec(_add_lock(statement, skip_locked=False))).one_or_none()


async def lock_by_ids(session: AsyncSession, table: type[RowT], ids: Iterable[UUID | None]) -> Sequence[RowT]:
    return (await session.exec(_build_id_statement(table), params={"ids": list(ids)})).all()


async def lock_by_id(session: AsyncSession, table: type[RowT], row_id: UUID) -> RowT | None:
    rows = await lock_by_ids(session, table, [row_id])
    return rows[0] if rows else None


@cache
def _build_id_statement(table: type[SQLModel]) -> SelectOfScalar[Any]:
    [id_column] = class_mapper(table).primary_key
    statement = select(table).where(id_column == any_(bindparam("ids", type_=ARRAY(Uuid))))
    return _add_lock(statement.order_by(id_column), skip_locked=False)


def _add_lock(statement: SelectOfScalar[RowT], *, skip_locked: bool) -> SelectOfScalar[RowT]:
    return statement.with_for_update(key_share=True, skip_locked=skip_locked).execution_options(
        populate_existing=True
    )
