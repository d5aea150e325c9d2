"""Finds the people in an employee export, such as Microsoft 365's, Google Workspace's or BambooHR's."""

import re
from collections import Counter
from collections.abc import Sequence

from swingby.core.field_types import parse_email_address
from swingby.core.text_folding import split_folded_words
from swingby.memberships.errors import AmbiguousEmailColumnError, NoEmailColumnError
from swingby.memberships.schemas import RosterPerson, RosterPreview, RosterRowError
from swingby.spreadsheets.reading import (
    MAX_HEADER_ROW_COUNT,
    NO_HEADER,
    TableRow,
    build_header_key,
    list_data_rows,
    read_table,
)

# Patterns for a column's key, the best first.
EMAIL_KEY_PATTERNS = (
    r"(work|business|company|office|primary|employee)e?mail(address)?|e?mail(address)?work",
    r"e?mails?(address(es)?|adresse)?",
    r"user(principal)?name|login",
)
OTHER_PERSONS_EMAIL_PATTERN = r"manager|supervisor|recovery|emergency|reportsto"
FULL_NAME_KEYS = ("displayname", "fullname", "employeename", "name")
NAME_PART_KEYS = ("firstname", "givenname", "lastname", "surname", "familyname")
INACTIVE_WORDS = {
    "suspended",
    "terminated",
    "inactive",
    "disabled",
    "deactivated",
    "archived",
    "blocked",
    "former",
}
TRUE_WORDS = {"true", "yes", "y", "1"}
FALSE_WORDS = {"false", "no", "n", "0"}
MAX_REPORTED_VALUE_LENGTH = 100


def parse_roster(content: bytes) -> RosterPreview:
    rows = read_table(content)
    header = _find_header(rows)
    data_rows = list_data_rows(rows, header)
    email_index = _find_email_column(header, data_rows)
    keys = [build_header_key(cell) for cell in header.cells]

    people_by_email: dict[str, RosterPerson] = {}
    row_errors = []
    for row in data_rows:
        cell = row.get_cell(email_index)
        email = parse_email_address(cell.removeprefix("mailto:"))
        if email is None or email in people_by_email:
            code = "duplicate_email" if email else "invalid_email" if cell else "missing_email"
            row_errors.append(
                RosterRowError(row_number=row.number, code=code, value=cell[:MAX_REPORTED_VALUE_LENGTH])
            )
            continue
        values_by_key = {key: value for key, value in zip(keys, row.cells, strict=False) if value}
        people_by_email[email] = RosterPerson(
            row_number=row.number,
            email=email,
            name=_get_name(values_by_key),
            inactive_status=_find_inactive_status(values_by_key),
        )
    return RosterPreview(
        email_column=header.get_cell(email_index),
        people=list(people_by_email.values()),
        row_errors=row_errors,
    )


def _rank_email_header(header_cell: str) -> int:
    """Return the index of the matching pattern, or the pattern count if none matches."""
    key = build_header_key(header_cell)
    ranks = (rank for rank, pattern in enumerate(EMAIL_KEY_PATTERNS) if re.fullmatch(pattern, key))
    return next(ranks, len(EMAIL_KEY_PATTERNS))


def _has_address(row: TableRow) -> bool:
    return any("@" in cell for cell in row.cells)


def _find_header(rows: Sequence[TableRow]) -> TableRow:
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


def _find_email_column(header: TableRow, data_rows: Sequence[TableRow]) -> int:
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
    best_indexes = [index for index, rank in ranks_by_index.items() if rank == min(ranks_by_index.values())]
    if len(best_indexes) > 1:
        raise AmbiguousEmailColumnError(
            [header.get_cell(index) or f"Column {index + 1}" for index in best_indexes]
        )
    return best_indexes[0]


def _get_name(values_by_key: dict[str, str]) -> str:
    full_names = [values_by_key[key] for key in FULL_NAME_KEYS if key in values_by_key]
    name_parts = [values_by_key[key] for key in NAME_PART_KEYS if key in values_by_key]
    return " ".join(full_names[:1] or name_parts)[:MAX_REPORTED_VALUE_LENGTH]


def _find_inactive_status(values_by_key: dict[str, str]) -> str | None:
    status_words = split_folded_words(
        " ".join(value for key, value in values_by_key.items() if "status" in key)
    )
    if inactive_words := [word for word in status_words if word in INACTIVE_WORDS]:
        return inactive_words[-1]
    if "not active" in " ".join(status_words):
        return "inactive"
    for key, value in values_by_key.items():
        if key in INACTIVE_WORDS and value.lower() in TRUE_WORDS:
            return key
        if key == "blockcredential" and value.lower() in TRUE_WORDS:
            return "blocked"
        if key in ("active", "accountenabled") and value.lower() in FALSE_WORDS:
            return "inactive"
    # A status column overrules the date, which may lie in the future. Some exports write 0000-00-00 for none.
    has_termination_date = re.search("[1-9]", values_by_key.get("terminationdate", ""))
    return "terminated" if has_termination_date and "active" not in status_words else None
