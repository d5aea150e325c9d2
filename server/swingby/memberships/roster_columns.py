"""Finds a roster's header row and the column with each person's own e-mail address."""

import re
from collections import Counter
from collections.abc import Sequence

from swingby.memberships.errors import AmbiguousEmailColumnError, NoEmailColumnError
from swingby.spreadsheets.reading import MAX_HEADER_ROW_COUNT, NO_HEADER, TableRow, build_header_key

# Patterns for a column's key, the best first.
EMAIL_KEY_PATTERNS = (
    r"(work|business|company|office|primary|employee)e?mail(address)?|e?mail(address)?work",
    r"e?mails?(address(es)?|adresse)?",
    r"user(principal)?name|login",
)
OTHER_PERSONS_EMAIL_PATTERN = r"manager|supervisor|recovery|emergency|reportsto"


def find_header(rows: Sequence[TableRow]) -> TableRow:
    """Return the first row that names an e-mail column or, failing that, the row above the first address."""
    candidates = rows[:MAX_HEADER_ROW_COUNT]
    for row in candidates:
        names_email_column = any(_rank_email_header(cell) < len(EMAIL_KEY_PATTERNS) for cell in row.cells)
        if names_email_column and not _has_address(row):
            return row
    previous_row = NO_HEADER
    for row in candidates:
        if _has_address(row):
            return previous_row
        previous_row = row
    raise NoEmailColumnError


def find_email_column(header: TableRow, data_rows: Sequence[TableRow]) -> int:
    """Prefer the best header, then the column with the most addresses."""
    address_counts = Counter(
        index for row in data_rows for index, cell in enumerate(row.cells) if "@" in cell
    )
    ranks_by_index = {
        index: (_rank_email_header(header.get_cell(index)), -address_count)
        for index, address_count in address_counts.items()
        if not re.search(OTHER_PERSONS_EMAIL_PATTERN, build_header_key(header.get_cell(index)))
    }
    if not ranks_by_index:
        raise NoEmailColumnError
    best_rank = min(ranks_by_index.values())
    best_indexes = [index for index, rank in ranks_by_index.items() if rank == best_rank]
    if len(best_indexes) > 1:
        raise AmbiguousEmailColumnError(
            [header.get_cell(index) or f"Column {index + 1}" for index in best_indexes]
        )
    return best_indexes[0]


def _rank_email_header(header_cell: str) -> int:
    """Return the index of the matching pattern, or the pattern count if none matches."""
    key = build_header_key(header_cell)
    ranks = (rank for rank, pattern in enumerate(EMAIL_KEY_PATTERNS) if re.fullmatch(pattern, key))
    return next(ranks, len(EMAIL_KEY_PATTERNS))


def _has_address(row: TableRow) -> bool:
    return any("@" in cell for cell in row.cells)
