from collections.abc import Mapping, Sequence
from itertools import chain
from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ColumnElement, Label, Row, Select, func, text
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


def build_json_object(
    schema: type[BaseModel], table: type[SQLModel], *extra_columns: Label[Any]
) -> ColumnElement[Any]:
    """Return SQL for a JSON object of schema's fields, read from table, plus extra_columns.

    Validating JSON text costs a fraction of converting the same columns one by one.
    """
    columns_by_key = {name: getattr(table, name) for name in schema.model_fields}
    columns_by_key |= {column.name: column for column in extra_columns}
    pairs = [(text(f"'{key}'"), column) for key, column in columns_by_key.items()]
    return func.json_build_object(*chain(*pairs), type_=JSON)


async def fetch_rows(
    session: AsyncSession, statement: AnySelect, parameters: Mapping[str, object] | None = None
) -> Sequence[AnyRow]:
    """Run statement without the ORM: no flush before it, and named tuples instead of instances."""
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).all()
