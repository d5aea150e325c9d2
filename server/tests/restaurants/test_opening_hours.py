from datetime import UTC, date, datetime

import pytest

from swingby.restaurants.opening_hours import Opening, Schedule, WeeklyInterval, find_next_opening
from tests.support.clock import NEW_YORK, parse_local_time

WEDNESDAY, THURSDAY, FRIDAY, SUNDAY = 3, 4, 5, 7


def build_schedule(*intervals, closed_dates=()):
    weekly_intervals = frozenset(WeeklyInterval(*interval) for interval in intervals)
    return Schedule(weekly_intervals, NEW_YORK, frozenset(closed_dates))


def is_open(schedule, local_time):
    now = parse_local_time(local_time)
    opening = find_next_opening(schedule, now)
    return opening is not None and opening.start <= now


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [
        pytest.param("2027-01-15 00:30", False, id="friday_early"),
        pytest.param("2027-01-15 18:00", True, id="friday_at_opening"),
        pytest.param("2027-01-16 00:30", True, id="saturday_early"),
        pytest.param("2027-01-16 02:00", False, id="saturday_at_closing"),
    ],
)
def test_hours_past_midnight_end_on_the_next_day(local_time, expected):
    assert is_open(build_schedule((FRIDAY, "18:00", "02:00")), local_time) is expected


def test_equal_open_and_close_last_24_hours():
    assert is_open(build_schedule((FRIDAY, "09:00", "09:00")), "2027-01-16 08:59")


def test_close_of_2359_includes_the_last_minute():
    assert is_open(build_schedule((FRIDAY, "09:00", "23:59")), "2027-01-15 23:59:30")


def test_touching_intervals_merge():
    schedule = build_schedule((WEDNESDAY, "18:00", "23:59"), (THURSDAY, "00:00", "03:00"))

    opening = find_next_opening(schedule, parse_local_time("2027-01-13 19:00"))

    assert opening.end == parse_local_time("2027-01-14 03:00")


def test_next_opening_between_split_shifts_is_the_second_shift():
    schedule = build_schedule((WEDNESDAY, "17:00", "22:00"), (WEDNESDAY, "11:00", "14:00"))

    opening = find_next_opening(schedule, parse_local_time("2027-01-13 15:00"))

    assert opening.start == parse_local_time("2027-01-13 17:00")


def test_next_opening_after_the_only_weekly_interval_is_a_week_later():
    opening = find_next_opening(
        build_schedule((WEDNESDAY, "09:00", "11:00")), parse_local_time("2027-01-13 12:00")
    )

    assert opening.start == parse_local_time("2027-01-20 09:00")


def test_hours_follow_the_clock_change():
    opening = find_next_opening(
        build_schedule((SUNDAY, "13:00", "18:00")), parse_local_time("2027-03-14 00:30")
    )

    assert opening == Opening(datetime(2027, 3, 14, 17, tzinfo=UTC), datetime(2027, 3, 14, 22, tzinfo=UTC))


@pytest.mark.parametrize(
    ("closed_date", "local_time", "expected"),
    [
        pytest.param(date(2027, 1, 15), "2027-01-15 19:00", False, id="on_the_closed_date"),
        pytest.param(date(2027, 1, 15), "2027-01-16 00:30", False, id="night_of_the_closed_date"),
        pytest.param(date(2027, 1, 16), "2027-01-15 23:30", True, id="evening_before"),
        pytest.param(date(2027, 1, 16), "2027-01-16 00:30", False, id="past_midnight_into_the_closed_date"),
    ],
)
def test_closure_covers_the_whole_date(closed_date, local_time, expected):
    schedule = build_schedule((FRIDAY, "18:00", "02:00"), closed_dates=[closed_date])

    assert is_open(schedule, local_time) is expected


def test_schedule_without_hours_has_no_opening():
    assert find_next_opening(build_schedule(), parse_local_time("2027-01-13 12:00")) is None
