"""Formats for text that users read in pushes and mail."""

from datetime import datetime


def format_clock_time(local_time: datetime) -> str:
    """Return local_time as, for example, "12:05 pm"."""
    return local_time.strftime("%I:%M %p").lstrip("0").lower()
