"""Validated field types that several packages share."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationError,
)

MAX_AMOUNT_CENTS = 1_000_000

# PostgreSQL cannot store NUL, and a line break in a name could reach a mail header.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f\u0085\u2028\u2029]*$"
MULTILINE_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"


def constrain_line(max_length: int, *, min_length: int = 0) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=SINGLE_LINE_PATTERN
    )


def constrain_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, max_length=max_length, pattern=MULTILINE_PATTERN)


_get_time_zone_names = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError(f"{name!r} is not an IANA time zone name")
    return name


def _normalize_email_address(address: str) -> str:
    # The email package decodes an encoded word even inside an address, which changes the recipient.
    if "=?" in address:
        raise ValueError("an e-mail address must not contain '=?'")
    return address.lower()


Name = Annotated[str, constrain_line(80, min_length=1)]
Address = Annotated[str, constrain_line(200, min_length=1)]
SearchText = Annotated[str, constrain_line(100)]
EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_email_address)]
Cents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, constrain_line(64), AfterValidator(_validate_time_zone)]
# Bounded, because time zone conversion overflows near the limits of datetime.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]

_EMAIL_ADDRESS_ADAPTER = TypeAdapter(EmailAddress)


def parse_email_address(text: str) -> str | None:
    """Return text as a normalized address, or None if it is not one."""
    try:
        return _EMAIL_ADDRESS_ADAPTER.validate_python(text)
    except ValidationError:
        return None
