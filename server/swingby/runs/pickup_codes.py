import secrets
from uuid import UUID

from sqlmodel import select

from swingby.core.context import Context
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.runs.errors import PickupCodesExhaustedError
from swingby.runs.models import IS_OPEN, Run

PICKUP_CODE_COUNT = 10_000


async def allocate_pickup_code(context: Context, restaurant_id: UUID, proposed_code: str | None) -> str:
    """Return proposed_code if it is free, otherwise a random free code. Requires the restaurant's lock."""
    order_codes = select(Order.pickup_code).where(
        Order.restaurant_id == restaurant_id, build_active_condition(context.now)
    )
    run_codes = select(Run.pickup_code).where(Run.restaurant_id == restaurant_id, IS_OPEN)
    used_codes = set(
        await context.session.exec(select(order_codes.union_all(run_codes).subquery().c.pickup_code))
    )
    if len(used_codes) >= PICKUP_CODE_COUNT:
        raise PickupCodesExhaustedError(restaurant_id)

    code = proposed_code
    while code is None or code in used_codes:
        code = f"{secrets.randbelow(PICKUP_CODE_COUNT):04d}"
    return code
