from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ColumnElement, DateTime, any_, bindparam, literal, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped

ValueT = TypeVar("ValueT")

NOW_PARAMETER = bindparam("now", type_=DateTime(timezone=True))


def build_any_condition(column: Mapped[ValueT], values: Iterable[ValueT]) -> ColumnElement[bool]:
    """Like column.in_(values), but with one array parameter, for lists of thousands."""
    return column == any_(literal(list(values), ARRAY(column.label(None).type)))


def build_contains_condition(text: str, *columns: Mapped[str]) -> ColumnElement[bool]:
    return or_(*(column.icontains(text, autoescape=True) for column in columns))
