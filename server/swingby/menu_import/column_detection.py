from collections.abc import Sequence

from swingby.menu_import.price_parsing import is_price
from swingby.menu_import.schemas import ColumnMapping, FileColumn
from swingby.spreadsheets.reading import (
    MAX_HEADER_ROW_COUNT,
    MAX_REPORTED_VALUE_LENGTH,
    NO_HEADER,
    TableRow,
    build_header_key,
)

# Header keys in English, Portuguese, Spanish, French, German, Italian and Polish, the best first.
HEADER_KEYS_BY_FIELD = {
    "name": "itemname name item menuitem product productname dish dishname title produto nome prato producto "
    "nombre plato produit nom plat artikel gericht produkt prodotto piatto nazwa danie",
    "price": "price itemprice unitprice baseprice regularprice priceusd "
    "preco valor precio prix preis prezzo cena",
    "category": "category reportingcategory categories categoryname section menusection menugroup group "
    "course categoria categorie kategorie kategoria type tipo",
    "description": "description itemdescription details ingredients descricao descripcion beschreibung "
    "descrizione opis ingredientes ingredienti zutaten skladniki",
    "variation": "variationname variation variant size tamanho tamano taille grosse rozmiar",
}


def find_header(rows: Sequence[TableRow]) -> TableRow:
    """Return the row with the most known column names or, failing that, the row above the first price."""
    candidates = rows[:MAX_HEADER_ROW_COUNT]
    best_row = max(candidates, key=_count_known_fields)
    if _count_known_fields(best_row) >= 2:
        return best_row

    previous_row = NO_HEADER
    for row in candidates:
        is_title = sum(map(bool, row.cells)) == 1
        if not is_title and any(map(is_price, row.cells)):
            return previous_row
        previous_row = NO_HEADER if is_title else row
    return best_row


def list_columns(header: TableRow, data_rows: Sequence[TableRow]) -> list[FileColumn]:
    """Return the columns that have a value in some row."""
    samples_by_index: dict[int, str] = {}
    for row in data_rows:
        for index, cell in enumerate(row.cells):
            if cell:
                samples_by_index.setdefault(index, cell)
    return [
        FileColumn(
            index=index,
            header=header.get_cell(index)[:MAX_REPORTED_VALUE_LENGTH],
            sample=sample[:MAX_REPORTED_VALUE_LENGTH],
        )
        for index, sample in sorted(samples_by_index.items())
    ]


def detect_mapping(columns: Sequence[FileColumn]) -> ColumnMapping:
    """Assign columns by header. Name and price fall back to their content where it leaves no doubt."""
    indexes_by_key = {build_header_key(column.header): column.index for column in reversed(columns)}
    indexes_by_field = {
        field: next((indexes_by_key[key] for key in keys.split() if key in indexes_by_key), None)
        for field, keys in HEADER_KEYS_BY_FIELD.items()
    }
    mapping = ColumnMapping(**indexes_by_field)

    unassigned_columns = [column for column in columns if column.index not in indexes_by_field.values()]
    price_indexes = [column.index for column in unassigned_columns if is_price(column.sample)]
    text_indexes = [column.index for column in unassigned_columns if not is_price(column.sample)]
    if mapping.price is None and len(price_indexes) == 1:
        mapping.price = price_indexes[0]
    if mapping.name is None and len(text_indexes) == 1:
        mapping.name = text_indexes[0]
    return mapping


def _count_known_fields(row: TableRow) -> int:
    row_keys = set(map(build_header_key, row.cells))
    return sum(not row_keys.isdisjoint(keys.split()) for keys in HEADER_KEYS_BY_FIELD.values())
