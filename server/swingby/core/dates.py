from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + index * ONE_DAY for index in range((last_date - first_date).days + 1)]


def get_local_date(now: datetime, time_zone: str) -> date:
    return now.astimezone(ZoneInfo(time_zone)).date()


def get_start_of_day(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_end_of_day(local_date: date, time_zone: str) -> datetime:
    """Return the first instant after local_date."""
    return get_start_of_day(local_date + ONE_DAY, time_zone)
