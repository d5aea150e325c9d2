"""Merges items from a file or from another restaurant into a menu. Nothing on the menu is deleted."""

from collections.abc import Sequence
from uuid import UUID

from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.menu_import.item_matching import match_items
from swingby.menu_import.item_requests import build_copy_request, build_import_request
from swingby.menu_import.menu_parsing import parse_menu
from swingby.menu_import.schemas import ColumnMapping, ImportItem, MenuImportPreview, MergeCounts
from swingby.menus.models import MenuItem
from swingby.menus.schemas import MenuItemCreate
from swingby.menus.service import add_menu_items, apply_item_changes, change_menu, list_menu_items

# Other requests are served between batches.
MERGE_BATCH_SIZE = 100


async def preview_import(
    context: Context, restaurant_id: UUID, content: bytes, mapping: ColumnMapping | None
) -> MenuImportPreview:
    current_items = await list_menu_items(context.session, restaurant_id)
    await context.release_connection()
    preview = await to_thread.run_sync(parse_menu, content, mapping)
    for item, match in zip(preview.items, match_items(preview.items, current_items), strict=True):
        item.current_price_cents = match.price_cents if match else None
    return preview


async def import_items(
    session: AsyncSession, restaurant_id: UUID, items: Sequence[ImportItem]
) -> MergeCounts:
    async with change_menu(session, restaurant_id):
        matches = match_items(items, await list_menu_items(session, restaurant_id))
        requests = [build_import_request(item, match) for item, match in zip(items, matches, strict=True)]
        await _merge_items(session, restaurant_id, requests, matches)
    return _count_matches(matches)


async def copy_menu(session: AsyncSession, source_restaurant_id: UUID, restaurant_id: UUID) -> MergeCounts:
    async with change_menu(session, restaurant_id):
        source_items = await list_menu_items(session, source_restaurant_id)
        matches = match_items(source_items, await list_menu_items(session, restaurant_id))
        requests = [build_copy_request(item) for item in source_items]
        items = await _merge_items(session, restaurant_id, requests, matches)
        for item, source_item in zip(items, source_items, strict=True):
            item.photo = source_item.photo or item.photo
    return _count_matches(matches)


async def _merge_items(
    session: AsyncSession,
    restaurant_id: UUID,
    requests: Sequence[MenuItemCreate],
    matches: Sequence[MenuItem | None],
) -> list[MenuItem]:
    """Update or create the item of each request, and return the items in the order of requests."""
    pairs = list(zip(requests, matches, strict=True))
    items: list[MenuItem] = []
    for start in range(0, len(pairs), MERGE_BATCH_SIZE):
        batch = pairs[start : start + MERGE_BATCH_SIZE]
        new_requests = [request for request, match in batch if match is None]
        new_items = iter(await add_menu_items(session, restaurant_id, new_requests))
        for request, match in batch:
            items.append(apply_item_changes(match, request) if match else next(new_items))
    return items


def _count_matches(matches: Sequence[MenuItem | None]) -> MergeCounts:
    created_count = sum(match is None for match in matches)
    return MergeCounts(created_count=created_count, updated_count=len(matches) - created_count)
