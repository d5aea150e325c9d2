from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlmodel import col, func, select

from swingby.checkout.errors import SlotUnavailableError
from swingby.checkout.schemas import PickupSlot
from swingby.core.context import Context
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.restaurants.availability import get_availability, get_prep_duration
from swingby.restaurants.models import Restaurant
from swingby.runs.models import Run

SLOT_INTERVAL = timedelta(minutes=15)
MAX_LEAD_TIME = timedelta(hours=12)
# Every UTC offset in use is a multiple of 15 minutes, so slots aligned in UTC are aligned locally.
_SLOT_EPOCH = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class PickupTimes:
    """The scheduling columns of Order."""

    pickup_at: datetime | None
    slot_at: datetime | None
    due_at: datetime
    promised_at: datetime


def round_up_to_slot(time: datetime) -> datetime:
    return time + (_SLOT_EPOCH - time) % SLOT_INTERVAL


def list_slot_times(restaurant: Restaurant, now: datetime) -> list[datetime]:
    """Return the slots from now plus the prep time to the end of the current opening."""
    availability = get_availability(restaurant, now)
    if availability.unavailable_reason:
        return []
    first_slot = round_up_to_slot(now + get_prep_duration(restaurant))
    latest_time = now + MAX_LEAD_TIME
    if availability.closes_at:
        latest_time = min(latest_time, availability.closes_at)
    slot_count = (latest_time - first_slot) // SLOT_INTERVAL + 1
    return [first_slot + index * SLOT_INTERVAL for index in range(slot_count)]


async def list_pickup_slots(context: Context, restaurant: Restaurant) -> list[PickupSlot]:
    full_slots = await _find_full_slots(context, restaurant)
    return [
        PickupSlot(pickup_at=slot, available=slot not in full_slots)
        for slot in list_slot_times(restaurant, context.now)
    ]


async def schedule_pickup(
    context: Context, restaurant: Restaurant, requested_slot: datetime | None
) -> PickupTimes:
    """Schedule an order for requested_slot or, if it is None, for the earliest time with capacity."""
    now = context.now
    prep_duration = get_prep_duration(restaurant)
    full_slots = await _find_full_slots(context, restaurant)

    earliest_slot = round_up_to_slot(now + prep_duration)
    if requested_slot is None and earliest_slot not in full_slots:
        return PickupTimes(pickup_at=None, slot_at=earliest_slot, due_at=now, promised_at=now + prep_duration)

    candidate_slots = list_slot_times(restaurant, now)
    if requested_slot is not None:
        if requested_slot not in candidate_slots:
            raise SlotUnavailableError(requested_slot, "not_offered")
        candidate_slots = [requested_slot.astimezone(UTC)]
    slot = next((slot for slot in candidate_slots if slot not in full_slots), None)
    if slot is None:
        raise SlotUnavailableError(requested_slot, "full")
    return PickupTimes(pickup_at=slot, slot_at=slot, due_at=slot - prep_duration, promised_at=slot)


def schedule_run_pickup(restaurant: Restaurant, run: Run) -> PickupTimes:
    """Estimate from the cutoff; sending the run sets the final times. A run uses no slot capacity."""
    promised_at = run.cutoff_at + get_prep_duration(restaurant)
    return PickupTimes(pickup_at=None, slot_at=None, due_at=run.cutoff_at, promised_at=promised_at)


async def _find_full_slots(context: Context, restaurant: Restaurant) -> set[datetime | None]:
    if restaurant.slot_capacity is None:
        return set()
    statement = (
        select(Order.slot_at)
        .where(Order.restaurant_id == restaurant.id, build_active_condition(context.now))
        .group_by(col(Order.slot_at))
        .having(func.count() >= restaurant.slot_capacity)
    )
    return set(await context.session.exec(statement))
