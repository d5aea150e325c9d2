import csv
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import StringIO
from typing import Any

from anyio import to_thread
from fastapi import Response

# A semicolon counts as a start too, because spreadsheets in many locales split cells there.
_FORMULA_START = re.compile(r"(^|;)(?=[\s\"]*[=+\-@＝＋－＠])")


class CsvResponse(Response):
    media_type = "text/csv"


# As response_class, CsvResponse would also give the route's JSON errors the type text/csv in openapi.json.
CSV_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {CsvResponse.media_type: {"schema": {"type": "string"}}}}},
}


def convert_cents_to_decimal(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


async def create_csv_response(file_name: str, rows: Iterable[Sequence[object]]) -> CsvResponse:
    """file_name goes into a header, so it must not contain text from users."""
    content = await to_thread.run_sync(_write_csv, rows)
    return CsvResponse(content, headers={"Content-Disposition": f'attachment; filename="{file_name}"'})


def _write_csv(rows: Iterable[Sequence[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([_escape_formula(cell) for cell in row] for row in rows)
    # Excel needs the byte-order mark to read UTF-8.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(cell: object) -> object:
    return _FORMULA_START.sub(r"\1'", cell) if isinstance(cell, str) else cell
