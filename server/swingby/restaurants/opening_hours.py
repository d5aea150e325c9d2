"""Turns weekly opening hours, in local time, into intervals of absolute time."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from functools import lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from swingby.core.dates import ONE_DAY
from swingby.core.field_types import ClockTime, IsoWeekday
from swingby.core.schemas import ApiModel

# One more than a week, so that the next opening is found even if it is on today's weekday.
LOOKAHEAD_DAYS = 8
SCHEDULE_CACHE_SIZE = 1024
END_OF_DAY = "23:59"


class OpeningHours(ApiModel):
    """One weekly interval. A close at or before open falls on the next day, and 23:59 means midnight."""

    day: IsoWeekday
    open: ClockTime
    close: ClockTime


class WeeklyInterval(NamedTuple):
    """OpeningHours as a tuple, which is hashed and compared many times faster than a pydantic model."""

    day: int
    open: str
    close: str


class Schedule(NamedTuple):
    """The cache key of a restaurant's openings."""

    intervals: frozenset[WeeklyInterval]
    time_zone: ZoneInfo
    closed_dates: frozenset[date]


_HOURS_ADAPTER = TypeAdapter(list[OpeningHours])
_DATES_ADAPTER = TypeAdapter(list[date])


def build_schedule(hours: Iterable[OpeningHours], time_zone: str, closed_dates: Iterable[date]) -> Schedule:
    intervals = frozenset(WeeklyInterval(entry.day, entry.open, entry.close) for entry in hours)
    return Schedule(intervals, ZoneInfo(time_zone), frozenset(closed_dates))


@lru_cache(maxsize=SCHEDULE_CACHE_SIZE)
def parse_schedule(hours_json: str, time_zone: str, closed_dates_json: str) -> Schedule:
    return build_schedule(
        _HOURS_ADAPTER.validate_json(hours_json), time_zone, _DATES_ADAPTER.validate_json(closed_dates_json)
    )


@dataclass(frozen=True, order=True)
class Opening:
    start: datetime
    end: datetime


def find_next_opening(schedule: Schedule, now: datetime) -> Opening | None:
    """Return the opening that contains now or, failing that, the next one within LOOKAHEAD_DAYS."""
    openings = _list_merged_openings(schedule, now.astimezone(schedule.time_zone).date())
    for opening in openings:
        if opening.end > now:
            return opening
    return None


@lru_cache(maxsize=SCHEDULE_CACHE_SIZE)
def _list_merged_openings(schedule: Schedule, today: date) -> tuple[Opening, ...]:
    dates = [today + offset * ONE_DAY for offset in range(-1, LOOKAHEAD_DAYS)]
    openings = sorted(
        _build_opening(schedule, interval, start_date)
        for start_date in dates
        for interval in schedule.intervals
        if interval.day == start_date.isoweekday() and start_date not in schedule.closed_dates
    )
    merged_openings: list[Opening] = []
    for opening in openings:
        if merged_openings and opening.start <= merged_openings[-1].end:
            previous = merged_openings.pop()
            merged_openings.append(Opening(previous.start, max(previous.end, opening.end)))
        else:
            merged_openings.append(opening)
    return tuple(merged_openings)


def _build_opening(schedule: Schedule, interval: WeeklyInterval, start_date: date) -> Opening:
    def convert_to_utc(local_date: date, clock_time: str) -> datetime:
        local_time = datetime.combine(local_date, time.fromisoformat(clock_time), schedule.time_zone)
        return local_time.astimezone(UTC)

    close = "00:00" if interval.close == END_OF_DAY else interval.close
    end_date = start_date + ONE_DAY if close <= interval.open else start_date
    if end_date in schedule.closed_dates:
        close = "00:00"
    return Opening(convert_to_utc(start_date, interval.open), convert_to_utc(end_date, close))
