from datetime import datetime, timedelta
from typing import Protocol

from swingby.core.approval import ApprovalStatus
from swingby.core.dates import ONE_DAY, get_end_of_day, get_local_date
from swingby.restaurants.errors import RestaurantUnavailableError
from swingby.restaurants.models import Restaurant
from swingby.restaurants.opening_hours import Opening, Schedule, find_next_opening
from swingby.restaurants.schemas import Availability, UnavailableReason


class OrderingSettings(Protocol):
    """The columns that availability depends on, from a Restaurant or from a search row."""

    status: ApprovalStatus
    accepting_orders: bool
    paused_until: datetime | None
    prep_minutes_default: int


def get_prep_duration(restaurant: OrderingSettings) -> timedelta:
    return timedelta(minutes=restaurant.prep_minutes_default)


def get_availability(restaurant: Restaurant, now: datetime) -> Availability:
    return calculate_availability(restaurant, restaurant.schedule, now)


def calculate_availability(restaurant: OrderingSettings, schedule: Schedule, now: datetime) -> Availability:
    opening = find_next_opening(schedule, now)
    reason = _find_unavailable_reason(restaurant, schedule, opening, now)
    if opening is None or now < opening.start:
        opens_at = opening.start if opening else None
        return Availability(is_open=False, unavailable_reason=reason, closes_at=None, opens_at=opens_at)
    closes_at = opening.end if opening.end - now <= ONE_DAY else None
    return Availability(is_open=True, unavailable_reason=reason, closes_at=closes_at, opens_at=None)


def get_end_of_business_day(restaurant: Restaurant, now: datetime) -> datetime:
    """Return the next midnight, or the closing time if the current or today's next opening runs past it."""
    time_zone = restaurant.time_zone
    midnight = get_end_of_day(get_local_date(now, time_zone), time_zone)
    opening = find_next_opening(restaurant.schedule, now)
    if opening and opening.start < midnight and opening.end - opening.start <= ONE_DAY:
        return max(opening.end, get_end_of_day(get_local_date(opening.start, time_zone), time_zone))
    return midnight


def require_taking_orders(restaurant: Restaurant, now: datetime) -> None:
    if reason := get_availability(restaurant, now).unavailable_reason:
        raise RestaurantUnavailableError(restaurant.id, reason)


def _find_unavailable_reason(
    restaurant: OrderingSettings, schedule: Schedule, opening: Opening | None, now: datetime
) -> UnavailableReason | None:
    if restaurant.status is not ApprovalStatus.APPROVED:
        return UnavailableReason.NOT_LISTED
    if opening is None or now < opening.start:
        is_closed_date = now.astimezone(schedule.time_zone).date() in schedule.closed_dates
        return UnavailableReason.CLOSED_TODAY if is_closed_date else UnavailableReason.CLOSED
    if not restaurant.accepting_orders:
        return UnavailableReason.NOT_ACCEPTING
    if restaurant.paused_until and now < restaurant.paused_until:
        return UnavailableReason.PAUSED
    if now + get_prep_duration(restaurant) > opening.end:
        return UnavailableReason.CLOSING_SOON
    return None
