from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from swingby.core.field_types import Cents, Name
from swingby.core.schemas import ApiModel
from swingby.menus.schemas import MAX_MENU_ITEMS, Description, MenuItemName, ModifierGroupInputs
from swingby.spreadsheets.reading import MAX_COLUMN_COUNT

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]


class ColumnMapping(ApiModel):
    """The zero-based index of the column that holds each field."""

    name: ColumnIndex | None = None
    price: ColumnIndex | None = None
    category: ColumnIndex | None = None
    description: ColumnIndex | None = None
    variation: ColumnIndex | None = None


class FileColumn(ApiModel):
    index: int
    header: str = Field(description="Empty if the file has no header row.")
    sample: str


class ImportItem(ApiModel):
    """A null category or description keeps that of an existing item."""

    name: MenuItemName
    price_cents: Cents
    category: Name | None = None
    description: Description | None = None
    modifier_groups: ModifierGroupInputs = []


class PreviewItem(ImportItem):
    current_price_cents: int | None = Field(default=None, description="Set if this updates an existing item.")


class RowErrorCode(StrEnum):
    MISSING_NAME = "missing_name"
    MISSING_PRICE = "missing_price"
    INVALID_PRICE = "invalid_price"
    AMBIGUOUS_PRICE = "ambiguous_price"
    INVALID_TEXT = "invalid_text"
    EXTRA_CELLS = "extra_cells"
    DUPLICATE_ITEM = "duplicate_item"
    TOO_MANY_VARIATIONS = "too_many_variations"
    ARCHIVED = "archived"


class MenuRowError(ApiModel):
    row_number: int
    code: RowErrorCode
    name: str
    value: str = Field(description="The start of the cell at fault.")


class MenuImportPreview(ApiModel):
    """items and rowErrors are empty until mapping has both name and price."""

    columns: list[FileColumn]
    mapping: ColumnMapping
    items: list[PreviewItem]
    row_errors: list[MenuRowError]


class MenuImportRequest(ApiModel):
    items: Annotated[list[ImportItem], Field(min_length=1, max_length=MAX_MENU_ITEMS)]


class MenuCopyRequest(ApiModel):
    source_restaurant_id: UUID


class MergeCounts(ApiModel):
    created_count: int
    updated_count: int
