"""Reads the table in a CSV or XLSX file as rows of text. It blocks, so call it in a thread."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from swingby.core.text_folding import split_folded_words
from swingby.spreadsheets.csv_reading import read_csv_records
from swingby.spreadsheets.errors import EmptyFileError, TooManyRowsError
from swingby.spreadsheets.workbook_reading import read_workbook_records

# The header is searched for in this many rows, which allows for titles above it.
MAX_HEADER_ROW_COUNT = 20
MAX_DATA_ROW_COUNT = 20_000
# Includes empty rows: the height of an Excel sheet.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 200
# A preview truncates the cells that it quotes to this length.
MAX_REPORTED_VALUE_LENGTH = 100
ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet program shows it, so empty rows count.
    number: int
    cells: Sequence[str]

    def get_cell(self, column_index: int | None) -> str:
        return self.cells[column_index] if column_index is not None and column_index < len(self.cells) else ""


NO_HEADER = TableRow(number=0, cells=[])


def build_header_key(header_cell: str) -> str:
    """Reduce, for example, "E-mail Address [Required]" to "emailaddress" and "Price (USD)" to "price"."""
    return "".join(split_folded_words(re.split(r"[\[(]", header_cell)[0]))


def read_table(content: bytes) -> list[TableRow]:
    """Return the non-empty rows of a CSV file or of a workbook's active sheet, with whitespace collapsed."""
    is_workbook = content.startswith(ZIP_SIGNATURE)
    records = read_workbook_records(content, MAX_COLUMN_COUNT) if is_workbook else read_csv_records(content)
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [" ".join(cell.split()) for cell in record[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(TableRow(number, cells))
        if len(rows) > MAX_HEADER_ROW_COUNT + MAX_DATA_ROW_COUNT or number > MAX_ROW_NUMBER:
            raise TooManyRowsError(MAX_DATA_ROW_COUNT)
    if not rows:
        raise EmptyFileError
    return rows


def list_data_rows(rows: Sequence[TableRow], header: TableRow) -> list[TableRow]:
    """Return the rows below header, without the copies of it that joined files and printouts contain."""
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if len(data_rows) > MAX_DATA_ROW_COUNT:
        raise TooManyRowsError(MAX_DATA_ROW_COUNT)
    return data_rows
