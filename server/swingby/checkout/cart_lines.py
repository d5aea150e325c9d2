"""Checks cart lines against the current menu and turns them into priced order lines."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from swingby.checkout.errors import InvalidSelectionError, ItemUnavailableError
from swingby.checkout.schemas import CartLine, LineUnavailableReason
from swingby.menus.models import MenuItem
from swingby.menus.schemas import ModifierGroup, ModifierOption
from swingby.orders.schemas import OrderLine


def build_order_lines(
    cart_lines: Sequence[CartLine], items_by_id: Mapping[UUID, MenuItem], local_pickup_time: datetime
) -> list[OrderLine]:
    reasons_by_line_index = {
        index: reason
        for index, line in enumerate(cart_lines)
        if (reason := find_unavailable_reason(line, items_by_id.get(line.menu_item_id), local_pickup_time))
    }
    if reasons_by_line_index:
        raise ItemUnavailableError(reasons_by_line_index)

    for index, line in enumerate(cart_lines):
        if group := find_violated_group(line, items_by_id[line.menu_item_id]):
            raise InvalidSelectionError(index, group)
    return [build_order_line(line, items_by_id[line.menu_item_id]) for line in cart_lines]


def find_unavailable_reason(
    line: CartLine, item: MenuItem | None, local_pickup_time: datetime
) -> LineUnavailableReason | None:
    if item is None:
        return LineUnavailableReason.REMOVED
    if not item.available:
        return LineUnavailableReason.SOLD_OUT
    if item.time_window and not item.time_window.contains_time(f"{local_pickup_time:%H:%M}"):
        return LineUnavailableReason.OUTSIDE_TIME_WINDOW
    options = _list_chosen_options(line, item)
    if len(options) < len(set(line.chosen_options)):
        return LineUnavailableReason.OPTIONS_CHANGED
    if not all(option.available for option in options):
        return LineUnavailableReason.OPTION_SOLD_OUT
    return None


def find_violated_group(line: CartLine, item: MenuItem) -> ModifierGroup | None:
    """Return the first group whose selection has too few options, too many, or one twice."""
    for group in item.modifier_groups:
        group_option_ids = {option.id for option in group.options}
        chosen_ids = [option_id for option_id in line.chosen_options if option_id in group_option_ids]
        if not chosen_ids and not group.required:
            continue
        if len(set(chosen_ids)) < len(chosen_ids) or not group.min <= len(chosen_ids) <= group.max:
            return group
    return None


def build_order_line(line: CartLine, item: MenuItem) -> OrderLine:
    options = _list_chosen_options(line, item)
    return OrderLine(
        menu_item_id=item.id,
        name=item.name,
        quantity=line.quantity,
        chosen_options=[option.id for option in options],
        option_names=[option.name for option in options],
        note=line.note,
        unit_price_cents=item.price_cents + sum(option.price_cents for option in options),
        photo=item.photo,
        illustration=item.illustration,
    )


def _list_chosen_options(line: CartLine, item: MenuItem) -> list[ModifierOption]:
    chosen_ids = set(line.chosen_options)
    return [option for group in item.modifier_groups for option in group.options if option.id in chosen_ids]
