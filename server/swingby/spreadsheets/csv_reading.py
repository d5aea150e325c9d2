"""Reads CSV text whose encoding and delimiter are unknown."""

import csv
import math
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import suppress
from io import StringIO
from itertools import islice

from swingby.spreadsheets.errors import MalformedCsvError, UnreadableFileError

# In order of preference.
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The comma comes last and so loses a tie, because it also occurs within values such as "3,50".
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_ROW_COUNT = 100


def detect_encoding(content: bytes) -> str | None:
    """Return the name of a codec that decodes content and drops its byte-order mark."""
    # Imported on first use, because it adds about 2 MiB to a process.
    import charset_normalizer

    # The library's own ranking can put Windows-1252 above valid UTF-8 that holds unusual names.
    matches = charset_normalizer.from_bytes(content, cp_isolation=TEXT_ENCODINGS, threshold=math.inf)
    encoding = min((match.encoding for match in matches), key=TEXT_ENCODINGS.index, default=None)
    return "utf_8_sig" if encoding == "utf_8" else encoding


def read_csv_records(content: bytes) -> Iterator[Sequence[str]]:
    encoding = detect_encoding(content)
    text = content.decode(encoding) if encoding else None
    if text is None or "\0" in text:
        raise UnreadableFileError("file is neither an XLSX workbook nor UTF-8, UTF-16 or Windows-1252 text")
    best_delimiter = max(DELIMITERS, key=lambda delimiter: _score_delimiter(text, delimiter))
    return _parse_records(text, best_delimiter)


def _parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    records = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for record in records:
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
