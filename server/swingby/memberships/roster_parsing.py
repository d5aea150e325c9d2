"""Finds the people in an employee export, such as Microsoft 365's, Google Workspace's or BambooHR's."""

import re
from collections.abc import Sequence

from swingby.core.field_types import parse_email_address
from swingby.core.text_folding import split_folded_words
from swingby.memberships.roster_columns import find_email_column, find_header
from swingby.memberships.schemas import RosterErrorCode, RosterPerson, RosterPreview, RosterRowError
from swingby.spreadsheets.reading import (
    MAX_REPORTED_VALUE_LENGTH,
    TableRow,
    build_header_key,
    list_data_rows,
    read_table,
)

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


def parse_roster(content: bytes) -> RosterPreview:
    rows = read_table(content)
    header = find_header(rows)
    data_rows = list_data_rows(rows, header)
    email_index = find_email_column(header, data_rows)
    header_keys = [build_header_key(cell) for cell in header.cells]

    people_by_email: dict[str, RosterPerson] = {}
    row_errors = []
    for row in data_rows:
        cell = row.get_cell(email_index)
        email = parse_email_address(cell.removeprefix("mailto:"))
        if email is None:
            row_errors.append(_build_row_error(row, "invalid_email" if cell else "missing_email", cell))
        elif email in people_by_email:
            row_errors.append(_build_row_error(row, "duplicate_email", cell))
        else:
            people_by_email[email] = _build_person(row, header_keys, email)
    return RosterPreview(
        email_column=header.get_cell(email_index),
        people=list(people_by_email.values()),
        row_errors=row_errors,
    )


def _build_row_error(row: TableRow, code: RosterErrorCode, cell: str) -> RosterRowError:
    return RosterRowError(row_number=row.number, code=code, value=cell[:MAX_REPORTED_VALUE_LENGTH])


def _build_person(row: TableRow, header_keys: Sequence[str], email: str) -> RosterPerson:
    values_by_key = {key: value for key, value in zip(header_keys, row.cells, strict=False) if value}
    return RosterPerson(
        row_number=row.number,
        email=email,
        name=_get_name(values_by_key),
        inactive_status=_find_inactive_status(values_by_key),
    )


def _get_name(values_by_key: dict[str, str]) -> str:
    full_names = [values_by_key[key] for key in FULL_NAME_KEYS if key in values_by_key]
    name_parts = [values_by_key[key] for key in NAME_PART_KEYS if key in values_by_key]
    name = full_names[0] if full_names else " ".join(name_parts)
    return name[:MAX_REPORTED_VALUE_LENGTH]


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
