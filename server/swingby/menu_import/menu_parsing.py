"""Turns a CSV or XLSX file into menu items. It blocks, so call it in a thread."""

from collections.abc import Sequence

from pydantic import BaseModel, ValidationError

from swingby.core.field_types import Name
from swingby.menu_import.column_detection import detect_mapping, find_header, list_columns
from swingby.menu_import.errors import InvalidRowError
from swingby.menu_import.item_matching import build_item_key
from swingby.menu_import.price_parsing import parse_price_cents
from swingby.menu_import.schemas import (
    ColumnMapping,
    MenuImportPreview,
    MenuRowError,
    PreviewItem,
    RowErrorCode,
)
from swingby.menus.errors import MenuFullError
from swingby.menus.schemas import (
    MAX_MENU_ITEMS,
    MAX_OPTIONS_PER_GROUP,
    Description,
    MenuItemName,
    ModifierGroupInput,
    ModifierOptionInput,
)
from swingby.spreadsheets.reading import (
    MAX_REPORTED_VALUE_LENGTH,
    TableRow,
    build_header_key,
    list_data_rows,
    read_table,
)

VARIATION_GROUP_NAME = "Variation"
DEFAULT_VARIATION_NAME = "Regular"


class MenuRow(BaseModel):
    name: MenuItemName
    price_cents: int
    category: Name | None
    description: Description | None
    variation: Name


def parse_menu(content: bytes, mapping: ColumnMapping | None) -> MenuImportPreview:
    """Parse content with mapping or, if it is None, with the detected one."""
    rows = read_table(content)
    header = find_header(rows)
    data_rows = list_data_rows(rows, header)
    columns = list_columns(header, data_rows)
    mapping = mapping or detect_mapping(columns)
    if mapping.name is None or mapping.price is None:
        return MenuImportPreview(columns=columns, mapping=mapping, items=[], row_errors=[])

    collector = ItemCollector(header, mapping)
    row_errors = []
    for row in data_rows:
        try:
            collector.add_row(row)
        except InvalidRowError as error:
            name = row.get_cell(mapping.name)[:MAX_REPORTED_VALUE_LENGTH]
            value = error.value[:MAX_REPORTED_VALUE_LENGTH]
            row_errors.append(MenuRowError(row_number=row.number, code=error.code, name=name, value=value))
    return MenuImportPreview(
        columns=columns, mapping=mapping, items=collector.build_items(), row_errors=row_errors
    )


class ItemCollector:
    """Groups rows into items: rows with the same category and name are variations of one item."""

    def __init__(self, header: TableRow, mapping: ColumnMapping) -> None:
        header_keys = [build_header_key(cell) for cell in header.cells]
        self._mapping = mapping
        self._column_count = len(header.cells)
        self._archived_index = header_keys.index("archived") if "archived" in header_keys else None
        self._rows_by_item_key: dict[tuple[str, str], list[MenuRow]] = {}
        self._previous_row: MenuRow | None = None

    def add_row(self, table_row: TableRow) -> None:
        row = self._parse_row(table_row)
        # Exports can give the category on an item's first variation only.
        if row.category is None and self._previous_row and self._previous_row.name == row.name:
            row.category = self._previous_row.category
        self._previous_row = row

        item_rows = self._rows_by_item_key.setdefault(build_item_key(row), [])
        if any(other.variation.casefold() == row.variation.casefold() for other in item_rows):
            raise InvalidRowError(RowErrorCode.DUPLICATE_ITEM)
        if len(item_rows) == MAX_OPTIONS_PER_GROUP:
            raise InvalidRowError(RowErrorCode.TOO_MANY_VARIATIONS, row.variation)
        item_rows.append(row)

    def build_items(self) -> list[PreviewItem]:
        if len(self._rows_by_item_key) > MAX_MENU_ITEMS:
            raise MenuFullError(len(self._rows_by_item_key), MAX_MENU_ITEMS)
        return [_build_item(rows) for rows in self._rows_by_item_key.values()]

    def _parse_row(self, row: TableRow) -> MenuRow:
        mapping = self._mapping
        if row.get_cell(self._archived_index).lower() in ("y", "yes", "true"):
            raise InvalidRowError(RowErrorCode.ARCHIVED)
        if self._has_shifted_cells(row):
            raise InvalidRowError(RowErrorCode.EXTRA_CELLS)
        if not row.get_cell(mapping.name):
            raise InvalidRowError(RowErrorCode.MISSING_NAME)
        try:
            return MenuRow(
                name=row.get_cell(mapping.name),
                price_cents=parse_price_cents(row.get_cell(mapping.price)),
                category=row.get_cell(mapping.category) or None,
                description=row.get_cell(mapping.description) or None,
                variation=row.get_cell(mapping.variation) or DEFAULT_VARIATION_NAME,
            )
        except ValidationError as error:
            raise InvalidRowError(RowErrorCode.INVALID_TEXT, error.errors()[0]["input"]) from None

    def _has_shifted_cells(self, row: TableRow) -> bool:
        """Detect an unquoted delimiter, which would turn a price of 3,50 into 3."""
        if not 0 < self._column_count < len(row.cells):
            return False
        cell_after_price = row.get_cell((self._mapping.price or 0) + 1)
        return any(row.cells[self._column_count :]) or cell_after_price[:1].isdigit()


def _build_item(rows: Sequence[MenuRow]) -> PreviewItem:
    """Several variations become a required group, priced above the cheapest one."""
    base_price_cents = min(row.price_cents for row in rows)
    options = [
        ModifierOptionInput(name=row.variation, price_cents=row.price_cents - base_price_cents)
        for row in rows
    ]
    variation_group = ModifierGroupInput(
        name=VARIATION_GROUP_NAME, required=True, min=1, max=1, options=options
    )
    return PreviewItem(
        name=rows[0].name,
        price_cents=base_price_cents,
        category=rows[0].category,
        description=next((row.description for row in rows if row.description), None),
        modifier_groups=[variation_group] if len(rows) > 1 else [],
    )
