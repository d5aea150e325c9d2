from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.menus.models import MenuItem
from swingby.menus.schemas import CategoryRename
from swingby.menus.service import change_menu, list_menu_items


async def sort_menu(session: AsyncSession, restaurant_id: UUID, menu_item_ids: list[UUID]) -> None:
    """Put the items in the order of menu_item_ids. Items missing from it, such as one just added, follow."""
    indexes_by_id = {menu_item_id: index for index, menu_item_id in enumerate(menu_item_ids)}
    async with change_menu(session, restaurant_id):
        items = await list_menu_items(session, restaurant_id)
        items.sort(key=lambda item: indexes_by_id.get(item.id, len(menu_item_ids)))
        for sort_index, item in enumerate(items):
            item.sort_index = sort_index


async def rename_category(session: AsyncSession, restaurant_id: UUID, request: CategoryRename) -> None:
    async with change_menu(session, restaurant_id):
        await session.exec(
            update(MenuItem)
            .where(col(MenuItem.restaurant_id) == restaurant_id, col(MenuItem.category) == request.name)
            .values(category=request.new_name)
        )


async def delete_category(session: AsyncSession, restaurant_id: UUID, name: str) -> None:
    async with change_menu(session, restaurant_id):
        await session.exec(
            delete(MenuItem).where(
                col(MenuItem.restaurant_id) == restaurant_id, col(MenuItem.category) == name
            )
        )
