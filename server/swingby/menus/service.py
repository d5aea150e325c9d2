from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel import bindparam, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.errors import NotFoundError
from swingby.core.idempotency import find_created_row
from swingby.core.text_folding import build_search_text
from swingby.menus.errors import MenuFullError
from swingby.menus.models import MenuItem
from swingby.menus.modifier_groups import build_modifier_groups
from swingby.menus.schemas import MAX_MENU_ITEMS, MenuItemCreate, MenuItemUpdate
from swingby.restaurants.models import MENU_SEARCH_TEXT, Restaurant
from swingby.restaurants.service import lock_restaurant

# The merchant's order, with the items of each category adjacent.
MENU_ORDER = (func.min(MenuItem.sort_index).over(partition_by=MenuItem.category), col(MenuItem.sort_index))

_SELECT_ITEMS_BY_ID = select(MenuItem).where(
    MenuItem.restaurant_id == bindparam("restaurant_id"),
    col(MenuItem.id).in_(bindparam("ids", expanding=True)),
)


async def list_menu_items(session: AsyncSession, restaurant_id: UUID) -> list[MenuItem]:
    return list(
        await session.exec(
            select(MenuItem).where(MenuItem.restaurant_id == restaurant_id).order_by(*MENU_ORDER)
        )
    )


async def get_menu_items_by_id(
    session: AsyncSession, restaurant_id: UUID, menu_item_ids: Iterable[UUID]
) -> dict[UUID, MenuItem]:
    parameters = {"restaurant_id": restaurant_id, "ids": list(menu_item_ids)}
    return {item.id: item for item in await session.exec(_SELECT_ITEMS_BY_ID, params=parameters)}


@asynccontextmanager
async def change_menu(session: AsyncSession, restaurant_id: UUID) -> AsyncIterator[None]:
    """Serialize the block with checkouts and other edits; then update the derived data and commit."""
    restaurant = await lock_restaurant(session, restaurant_id)
    yield
    restaurant.menu_version += 1
    item_texts = await session.exec(
        select(MenuItem.search_text).where(MenuItem.restaurant_id == restaurant_id)
    )
    await session.exec(
        update(MENU_SEARCH_TEXT.table)
        .where(col(Restaurant.id) == restaurant_id)
        .values({MENU_SEARCH_TEXT: build_search_text(*item_texts)})
    )
    await session.commit()


async def get_menu_item(session: AsyncSession, restaurant_id: UUID, menu_item_id: UUID) -> MenuItem:
    item = await session.get(MenuItem, menu_item_id, populate_existing=True)
    if item is None or item.restaurant_id != restaurant_id:
        raise NotFoundError("menu item", menu_item_id)
    return item


def _build_menu_item(restaurant_id: UUID, sort_index: int, request: MenuItemCreate) -> MenuItem:
    values = dict(request)
    values["modifier_groups"] = build_modifier_groups(request.modifier_groups)
    return MenuItem(
        **values,
        restaurant_id=restaurant_id,
        sort_index=sort_index,
        search_text=build_search_text(request.name),
    )


async def add_menu_items(
    session: AsyncSession, restaurant_id: UUID, requests: Sequence[MenuItemCreate]
) -> list[MenuItem]:
    """Append items to the menu, within change_menu."""
    statement = select(func.count(), func.coalesce(func.max(MenuItem.sort_index), -1)).where(
        MenuItem.restaurant_id == restaurant_id
    )
    item_count, last_sort_index = (await session.exec(statement)).one()
    if item_count + len(requests) > MAX_MENU_ITEMS:
        raise MenuFullError(item_count + len(requests), MAX_MENU_ITEMS)

    items = [
        _build_menu_item(restaurant_id, sort_index, request)
        for sort_index, request in enumerate(requests, start=last_sort_index + 1)
    ]
    session.add_all(items)
    return items


def apply_item_changes(item: MenuItem, request: MenuItemCreate | MenuItemUpdate) -> MenuItem:
    """Apply the fields present in request, within change_menu."""
    changes = request.get_provided_fields()
    if "modifier_groups" in changes:
        changes["modifier_groups"] = build_modifier_groups(request.modifier_groups, item.modifier_groups)
    if changes.get("available", item.available) != item.available:
        changes["sold_out_until"] = None
    item.sqlmodel_update(changes)
    item.search_text = build_search_text(item.name)
    return item


async def create_menu_item(session: AsyncSession, restaurant_id: UUID, request: MenuItemCreate) -> MenuItem:
    async with change_menu(session, restaurant_id):
        if item := await find_created_row(session, MenuItem, request.id, restaurant_id=restaurant_id):
            # Every field counts as provided, so that one that the repeat omits returns to its default.
            return apply_item_changes(item, MenuItemUpdate(**dict(request)))
        [item] = await add_menu_items(session, restaurant_id, [request])
        return item


async def update_menu_item(
    session: AsyncSession, restaurant_id: UUID, menu_item_id: UUID, request: MenuItemUpdate
) -> MenuItem:
    async with change_menu(session, restaurant_id):
        return apply_item_changes(await get_menu_item(session, restaurant_id, menu_item_id), request)


async def delete_menu_item(session: AsyncSession, restaurant_id: UUID, menu_item_id: UUID) -> None:
    async with change_menu(session, restaurant_id):
        await session.delete(await get_menu_item(session, restaurant_id, menu_item_id))
