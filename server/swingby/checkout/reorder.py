from uuid import UUID

from swingby.accounts.models import User
from swingby.checkout.cart_lines import build_order_line, find_unavailable_reason, find_violated_group
from swingby.checkout.schemas import CartLine, LineUnavailableReason, ReorderResponse, UnavailableLine
from swingby.core.context import Context
from swingby.menus.service import get_menu_items_by_id
from swingby.orders.history import get_own_order
from swingby.restaurants.availability import get_prep_duration


async def prepare_reorder(context: Context, user: User, order_id: UUID) -> ReorderResponse:
    """Split a past order's lines into those that an ASAP order can have now, repriced, and the rest."""
    order, restaurant = await get_own_order(context, user, order_id)
    items_by_id = await get_menu_items_by_id(
        context.session, restaurant.id, {line.menu_item_id for line in order.lines}
    )
    local_pickup_time = (context.now + get_prep_duration(restaurant)).astimezone(restaurant.zone_info)

    response = ReorderResponse(lines=[], unavailable_lines=[])
    for past_line in order.lines:
        cart_line = CartLine.model_validate(past_line)
        reason = find_unavailable_reason(
            cart_line, items_by_id.get(past_line.menu_item_id), local_pickup_time
        )
        if reason is None and find_violated_group(cart_line, items_by_id[past_line.menu_item_id]):
            reason = LineUnavailableReason.OPTIONS_CHANGED
        if reason:
            response.unavailable_lines.append(UnavailableLine(**dict(past_line), reason=reason))
        else:
            response.lines.append(build_order_line(cart_line, items_by_id[past_line.menu_item_id]))
    return response
