import secrets
from uuid import UUID

from sqlmodel import bindparam, select, union_all

from swingby.core.context import Context
from swingby.core.rows import fetch_rows
from swingby.core.sql import NOW_PARAMETER
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.runs.errors import PickupCodesExhaustedError
from swingby.runs.models import IS_OPEN, Run

PICKUP_CODE_COUNT = 10_000

_USED_CODES = union_all(
    select(Order.pickup_code).where(
        Order.restaurant_id == bindparam("restaurant_id"), build_active_condition(NOW_PARAMETER)
    ),
    select(Run.pickup_code).where(Run.restaurant_id == bindparam("restaurant_id"), IS_OPEN),
).subquery()
_SELECT_USED_CODES = select(_USED_CODES.c.pickup_code)


async def allocate_pickup_code(context: Context, restaurant_id: UUID, proposed_code: str | None) -> str:
    """Return proposed_code if it is free, otherwise a random free code. Requires the restaurant's lock."""
    rows = await fetch_rows(
        context.session, _SELECT_USED_CODES, {"restaurant_id": restaurant_id, "now": context.now}
    )
    used_codes = {row.pickup_code for row in rows}
    if len(used_codes) >= PICKUP_CODE_COUNT:
        raise PickupCodesExhaustedError(restaurant_id)

    code = proposed_code
    while code is None or code in used_codes:
        code = f"{secrets.randbelow(PICKUP_CODE_COUNT):04d}"
    return code
