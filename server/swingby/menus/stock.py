"""Marking items and options sold out, and restocking those that were sold out for one day."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.row_processing import process_rows
from swingby.menus.models import MenuItem
from swingby.menus.schemas import ModifierOption, StockStatus, StockUpdate
from swingby.menus.service import change_menu, get_menu_item
from swingby.restaurants.availability import get_end_of_business_day
from swingby.restaurants.models import Restaurant


async def set_stock_status(
    context: Context, restaurant: Restaurant, menu_item_id: UUID, request: StockUpdate
) -> MenuItem:
    async with change_menu(context.session, restaurant.id):
        item = await get_menu_item(context.session, restaurant.id, menu_item_id)
        targets = _list_editable_targets(item)
        target = next((target for target in targets if target.id == (request.option_id or item.id)), None)
        if target is None:
            raise NotFoundError("option", request.option_id)

        target.available = request.status is StockStatus.AVAILABLE
        is_temporary = request.status is StockStatus.SOLD_OUT_TODAY
        target.sold_out_until = get_end_of_business_day(restaurant, context.now) if is_temporary else None
        item.next_restock_at = _find_next_restock_time(targets)
    return item


async def restock_due_items(context: Context) -> None:
    statement = select(MenuItem.restaurant_id).where(col(MenuItem.next_restock_at) <= context.now).distinct()
    await process_rows(context, statement, _restock_menu)


async def _restock_menu(context: Context, restaurant_id: UUID) -> None:
    now = context.now
    statement = select(MenuItem).where(
        MenuItem.restaurant_id == restaurant_id, col(MenuItem.next_restock_at) <= now
    )
    async with change_menu(context.session, restaurant_id):
        for item in await context.session.exec(statement):
            _restock_item(item, now)


def _restock_item(item: MenuItem, now: datetime) -> None:
    targets = _list_editable_targets(item)
    for target in targets:
        if target.sold_out_until and target.sold_out_until <= now:
            target.available = True
            target.sold_out_until = None
    item.next_restock_at = _find_next_restock_time(targets)


def _list_editable_targets(item: MenuItem) -> list[MenuItem | ModifierOption]:
    """Return item and its options. The groups are copied first, so that the ORM notices a change to them."""
    item.modifier_groups = [group.model_copy(deep=True) for group in item.modifier_groups]
    return [item, *(option for group in item.modifier_groups for option in group.options)]


def _find_next_restock_time(targets: list[MenuItem | ModifierOption]) -> datetime | None:
    return min((target.sold_out_until for target in targets if target.sold_out_until), default=None)
