"""Reads an OpenAddresses CSV file row by row; read_table would hold its millions of rows in memory."""

import csv
import re
from collections import Counter
from collections.abc import Iterable, Iterator
from enum import StrEnum
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from swingby.geocoding.address_import import AddressRow
from swingby.geocoding.errors import InvalidAddressFileError
from swingby.geocoding.search_keys import parse_number_value
from swingby.spreadsheets.csv_reading import DELIMITERS, detect_encoding
from swingby.spreadsheets.reading import MAX_HEADER_ROW_COUNT

REQUIRED_COLUMNS = ("LON", "LAT", "NUMBER", "STREET")
COLUMNS = (*REQUIRED_COLUMNS, "CITY", "REGION", "POSTCODE")
MAX_FIELD_LENGTH = 100


class SkipReason(StrEnum):
    NO_NUMBER = "no house number"
    NO_STREET = "no street"
    INVALID_COORDINATES = "invalid coordinates"
    FIELD_TOO_LONG = f"a value longer than {MAX_FIELD_LENGTH} characters"
    EXTRA_FIELDS = "more values than the header has columns"


class Header(NamedTuple):
    line_number: int
    delimiter: str
    column_names: list[str]


def detect_file_encoding(path: Path) -> str:
    encoding = detect_encoding(path.read_bytes())
    if encoding is None:
        raise InvalidAddressFileError(
            f"{path} is not UTF-8, UTF-16 or Windows-1252 text; extract an archive, or save a workbook as CSV"
        )
    return encoding


def _read_header(lines: Iterator[str]) -> Header:
    """Consume lines up to and including the first one that names every required column."""
    fewest_missing_columns = list(REQUIRED_COLUMNS)
    for line_number, line in enumerate(islice(lines, MAX_HEADER_ROW_COUNT), start=1):
        for delimiter in DELIMITERS:
            column_names = [name.replace('"', "").strip().upper() for name in line.split(delimiter)]
            missing_columns = [name for name in REQUIRED_COLUMNS if name not in column_names]
            if not missing_columns:
                return Header(line_number, delimiter, column_names)
            fewest_missing_columns = min(fewest_missing_columns, missing_columns, key=len)
    raise InvalidAddressFileError(
        f"no OpenAddresses CSV header in the first {MAX_HEADER_ROW_COUNT} lines; "
        f"missing columns: {', '.join(fewest_missing_columns)}"
    )


def _parse_row(values: list[str]) -> AddressRow | SkipReason:
    """Parse values, which are in the order of COLUMNS."""
    lng_text, lat_text, number, street, city, region, postcode = values
    # Registers write 0 for a missing house number, and 0,0 for a missing position.
    if not parse_number_value(number):
        return SkipReason.NO_NUMBER
    if not street:
        return SkipReason.NO_STREET
    if max(map(len, values)) > MAX_FIELD_LENGTH:
        return SkipReason.FIELD_TOO_LONG
    try:
        lat, lng = _parse_coordinate(lat_text), _parse_coordinate(lng_text)
    except ValueError:
        return SkipReason.INVALID_COORDINATES
    if not (abs(lat) <= 90 and abs(lng) <= 180) or lat == lng == 0:
        return SkipReason.INVALID_COORDINATES
    return AddressRow(_remove_number_format(number), street, city, region, postcode, lat, lng)


def _remove_number_format(house_number: str) -> str:
    """Undo a spreadsheet's thousands separator and decimals: "1,355" and "1355.0" become "1355"."""
    match = re.fullmatch(r"(\d{1,2})(?:[,. ](\d{3})|(\d*))(?:[.,]00?)?", house_number)
    return "".join(match.groups("")) if match else house_number


def _parse_coordinate(text: str) -> float:
    return float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-"))


class AddressFileReader:
    """Yields the valid rows of a file and counts the skipped ones."""

    def __init__(self) -> None:
        self.valid_count = 0
        self.skipped_counts: Counter[SkipReason] = Counter()
        self._first_skipped_lines: dict[SkipReason, int] = {}

    def read_rows(self, lines: Iterable[str]) -> Iterator[AddressRow]:
        for line_number, result in _parse_lines(iter(lines)):
            if isinstance(result, AddressRow):
                self.valid_count += 1
                yield result
            else:
                self.skipped_counts[result] += 1
                self._first_skipped_lines.setdefault(result, line_number)
        if not self.valid_count:
            raise InvalidAddressFileError(". ".join(["the file has no valid row", *self.describe_skips()]))

    def describe_skips(self) -> list[str]:
        return [
            f"Rows skipped for {reason}: {count:,} (first on line {self._first_skipped_lines[reason]})"
            for reason, count in self.skipped_counts.items()
        ]


def _parse_lines(lines: Iterator[str]) -> Iterator[tuple[int, AddressRow | SkipReason]]:
    """Yield the line number and the parse result of each non-empty row after the header."""
    header = _read_header(lines)
    # PostgreSQL cannot store NUL.
    records = csv.reader(
        (line.replace("\0", "") for line in lines),
        delimiter=header.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    try:
        for fields in records:
            line_number = header.line_number + records.line_num
            field_by_column = dict(zip(header.column_names, fields, strict=False))
            values = [" ".join(field_by_column.get(name, "").split()) for name in COLUMNS]
            if any(fields[len(header.column_names) :]):
                yield line_number, SkipReason.EXTRA_FIELDS
            elif any(values):
                yield line_number, _parse_row(values)
    except csv.Error as error:
        line_number = header.line_number + records.line_num
        raise InvalidAddressFileError(f"malformed CSV on line {line_number}: {error}") from None
