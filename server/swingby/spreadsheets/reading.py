"""Reads the table in a CSV or XLSX file as rows of text. It blocks, so call it in a thread."""

import csv
import math
import re
import zipfile
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice

import charset_normalizer

from swingby.core.body_limit import MEGABYTE
from swingby.core.errors import PayloadTooLargeError
from swingby.core.text_folding import split_folded_words
from swingby.spreadsheets.errors import (
    EmptyFileError,
    MalformedCsvError,
    TooManyRowsError,
    UnreadableFileError,
)

# In order of preference.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The comma comes last and so loses a tie, because it also occurs within values such as "3,50".
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_ROW_COUNT = 100
# The header is searched for in this many rows, which allows for titles above it.
MAX_HEADER_ROW_COUNT = 20
MAX_DATA_ROW_COUNT = 20_000
# Includes empty rows: the height of an Excel sheet.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 200
MAX_UNPACKED_MEGABYTES = 100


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
    records = _read_workbook(content) if content.startswith(b"PK\x03\x04") else _read_csv(content)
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


def decode_text(content: bytes) -> charset_normalizer.CharsetMatch | None:
    # The library's own ranking can put Windows-1252 above valid UTF-8 that holds unusual names.
    matches = charset_normalizer.from_bytes(content, cp_isolation=TEXT_ENCODINGS, threshold=math.inf)
    return min(matches, key=lambda match: TEXT_ENCODINGS.index(match.encoding), default=None)


def _read_csv(content: bytes) -> Iterator[Sequence[str]]:
    match = decode_text(content)
    if match is None or "\0" in str(match):
        raise UnreadableFileError("file is neither an XLSX workbook nor UTF-8, UTF-16 or Windows-1252 text")
    text = str(match)
    return _parse_records(text, max(DELIMITERS, key=lambda delimiter: _score_delimiter(text, delimiter)))


def _parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    row_number = 1
    try:
        for record in csv.reader(
            StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
        ):
            yield record
            row_number += 1
    except csv.Error as error:
        raise MalformedCsvError(row_number, str(error)) from None


def _score_delimiter(text: str, delimiter: str) -> int:
    """Return how many of the first rows delimiter splits into the same number of cells."""
    row_counts_by_width: Counter[int] = Counter()
    with suppress(MalformedCsvError):
        for record in islice(_parse_records(text, delimiter), DELIMITER_SAMPLE_ROW_COUNT):
            row_counts_by_width[len(record)] += 1
    return max((count for width, count in row_counts_by_width.items() if width > 1), default=0)


def _read_workbook(content: bytes) -> Iterable[Sequence[str]]:
    # Imported on first use, because it adds about 10 MiB to a process.
    import openpyxl

    try:
        with zipfile.ZipFile(BytesIO(content)) as archive:
            unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE:
            raise PayloadTooLargeError(f"workbook exceeds the limit of {MAX_UNPACKED_MEGABYTES} MB unpacked")

        workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
        sheet = workbook.active or workbook.worksheets[0]
        # Some programs write a wrong sheet size, which would cut rows off.
        sheet.reset_dimensions()
        for values in sheet.iter_rows(values_only=True):
            yield [_format_value(value) for value in values[:MAX_COLUMN_COUNT]]
    except PayloadTooLargeError:
        raise
    # openpyxl raises many unrelated exception types for a damaged or foreign archive.
    except Exception as error:
        raise UnreadableFileError(f"file is not a readable XLSX workbook: {type(error).__name__}") from None


def _format_value(value: object) -> str:
    if value is None:
        return ""
    # 15 digits are what a spreadsheet shows; more would expose binary rounding, as in 19.990000000000002.
    return f"{value:.15g}" if isinstance(value, float) else str(value)
