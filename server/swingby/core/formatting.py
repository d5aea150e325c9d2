"""Formats for text that users read in pushes and mail."""

from datetime import date, datetime

SYMBOLS_BY_CURRENCY = {"USD": "$", "EUR": "€", "GBP": "£"}


def format_amount(amount_cents: int, currency: str) -> str:
    """Return amount_cents as, for example, "$1,250.00" or "CHF 12.50"."""
    prefix = SYMBOLS_BY_CURRENCY.get(currency, f"{currency} ")
    return f"{prefix}{amount_cents // 100:,}.{amount_cents % 100:02d}"


def format_date(local_date: date) -> str:
    """Return local_date as, for example, "9 January 2027"."""
    return f"{local_date.day} {local_date:%B %Y}"


def format_clock_time(local_time: datetime) -> str:
    """Return local_time as, for example, "12:05 pm"."""
    return local_time.strftime("%I:%M %p").lstrip("0").lower()


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
