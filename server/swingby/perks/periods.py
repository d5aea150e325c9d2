from collections.abc import Collection
from datetime import date
from enum import StrEnum

from swingby.core.dates import ONE_DAY, list_dates


class PlanPeriod(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


MAX_DURATION_BY_PERIOD = {
    PlanPeriod.DAY: ONE_DAY,
    PlanPeriod.WEEK: 7 * ONE_DAY,
    PlanPeriod.MONTH: 31 * ONE_DAY,
}


def get_period_start(period: PlanPeriod, day: date) -> date:
    match period:
        case PlanPeriod.DAY:
            return day
        case PlanPeriod.WEEK:
            return day - day.weekday() * ONE_DAY
        case PlanPeriod.MONTH:
            return day.replace(day=1)


def get_next_period_start(period: PlanPeriod, day: date) -> date:
    return get_period_start(period, get_period_start(period, day) + MAX_DURATION_BY_PERIOD[period])


def count_usable_periods(
    period: PlanPeriod, allowed_days: Collection[int], first_date: date, last_date: date
) -> int:
    """Count the periods that have an allowed day between first_date and last_date."""
    allowed_dates = (day for day in list_dates(first_date, last_date) if day.isoweekday() in allowed_days)
    return len({get_period_start(period, day) for day in allowed_dates})


def count_max_periods_per_month(period: PlanPeriod, allowed_days: Collection[int]) -> int:
    # January has 31 days, and starts on every weekday within these years.
    return max(
        count_usable_periods(period, allowed_days, date(year, 1, 1), date(year, 1, 31))
        for year in range(2020, 2028)
    )
