"""Keyset pagination: a cursor is the encoded sort key of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, func, literal, tuple_
from sqlalchemy.orm import Mapped

from swingby.core.errors import ValidationFailedError
from swingby.core.field_types import SINGLE_LINE_PATTERN, Timestamp
from swingby.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
SortKeyT = TypeVar("SortKeyT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

_TIME_SORT_KEY = TypeAdapter(tuple[Timestamp, UUID])
_TEXT_SORT_KEY = TypeAdapter(tuple[Annotated[str, Field(pattern=SINGLE_LINE_PATTERN)], UUID])


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 30


PageParameters = Annotated[PageQuery, Query()]


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise ValidationFailedError("cursor is not a nextCursor value of this list") from None


def build_page(
    rows: Sequence[RowT],
    query: PageQuery,
    get_sort_key: Callable[[RowT], object],
    build_item: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """Build a page from up to query.limit + 1 rows; the extra row signals that a next page exists."""
    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = urlsafe_b64encode(to_json(get_sort_key(page_rows[-1]))).decode()
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)


def paginate_newest_first(
    statement: SelectT, query: PageQuery, time_column: Mapped[Any], id_column: Mapped[UUID]
) -> SelectT:
    """Restrict statement to the rows that build_page needs, for the sort key (time_column, id_column)."""
    if query.cursor:
        last_time, last_id = decode_cursor(query.cursor, _TIME_SORT_KEY)
        statement = statement.where(
            tuple_(time_column, id_column) < tuple_(literal(last_time), literal(last_id))
        )
    return statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)


def paginate_alphabetically(
    statement: SelectT, query: PageQuery, text_column: Mapped[str], id_column: Mapped[UUID]
) -> SelectT:
    """Restrict statement to the rows that build_page needs, for the sort key (text_column, id_column)."""
    if query.cursor:
        last_text, last_id = decode_cursor(query.cursor, _TEXT_SORT_KEY)
        statement = statement.where(
            tuple_(func.lower(text_column), id_column) > tuple_(func.lower(last_text), literal(last_id))
        )
    return statement.order_by(func.lower(text_column), id_column).limit(query.limit + 1)
