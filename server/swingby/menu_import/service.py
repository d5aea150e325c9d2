"""Merges items from a file or from another restaurant into a menu. Nothing on the menu is deleted."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.errors import ValidationFailedError
from swingby.menu_import.item_matching import DEFAULT_CATEGORY, match_items
from swingby.menu_import.menu_parsing import VARIATION_GROUP_NAME, parse_menu
from swingby.menu_import.schemas import ColumnMapping, ImportItem, MenuImportPreview, MergeCounts
from swingby.menus.models import MenuItem
from swingby.menus.schemas import MAX_GROUPS_PER_ITEM, MenuItemCreate, ModifierGroup, ModifierGroupInput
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
        requests = [_build_request(item, match) for item, match in zip(items, matches, strict=True)]
        await _merge_items(session, restaurant_id, requests, matches)
    return _count_matches(matches)


async def copy_menu(session: AsyncSession, source_restaurant_id: UUID, restaurant_id: UUID) -> MergeCounts:
    """Copy every item, but not its sold-out state, which differs between locations."""
    availability_fields: dict[str, Any] = {
        "available": True,
        "modifier_groups": {"__all__": {"options": {"__all__": {"id", "available"}}}},
    }
    async with change_menu(session, restaurant_id):
        source_items = await list_menu_items(session, source_restaurant_id)
        matches = match_items(source_items, await list_menu_items(session, restaurant_id))
        requests = [
            MenuItemCreate.model_validate(item.model_dump(exclude=availability_fields))
            for item in source_items
        ]
        items = await _merge_items(session, restaurant_id, requests, matches)
        for item, source_item in zip(items, source_items, strict=True):
            item.photo = source_item.photo or item.photo
    return _count_matches(matches)


def _build_request(item: ImportItem, current_item: MenuItem | None) -> MenuItemCreate:
    """Set only the fields that the file has, and keep the groups that the merchant added by hand."""
    values = {name: value for name, value in item if value is not None}
    values.setdefault("category", current_item.category if current_item else DEFAULT_CATEGORY)
    if current_item:
        values["modifier_groups"] = _merge_groups(item.modifier_groups, current_item.modifier_groups)
        if len(values["modifier_groups"]) > MAX_GROUPS_PER_ITEM:
            raise ValidationFailedError(
                f"item {item.name!r} would exceed {MAX_GROUPS_PER_ITEM} modifier groups"
            )
    return MenuItemCreate(**values)


def _merge_groups(
    file_groups: Sequence[ModifierGroupInput], current_groups: Sequence[ModifierGroup]
) -> list[ModifierGroupInput]:
    """A renamed variation group is recognized by its options; keeping it would charge a size twice."""
    kept_groups = list(current_groups)
    merged_groups = []
    for file_group in file_groups:
        match = next((group for group in kept_groups if _is_same_group(file_group, group)), None)
        if match:
            kept_groups.remove(match)
        merged_groups.append(file_group.model_copy(update={"name": (match or file_group).name}))
    kept_groups = [group for group in kept_groups if group.name != VARIATION_GROUP_NAME]
    return [*merged_groups, *map(ModifierGroupInput.model_validate, kept_groups)]


def _is_same_group(file_group: ModifierGroupInput, group: ModifierGroup) -> bool:
    file_option_names = {option.name.casefold() for option in file_group.options}
    shared_option_count = sum(option.name.casefold() in file_option_names for option in group.options)
    return group.name == file_group.name or (group.required and shared_option_count >= 2)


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
        new_items = iter(
            await add_menu_items(session, restaurant_id, [request for request, match in batch if not match])
        )
        items += (
            apply_item_changes(match, request) if match else next(new_items) for request, match in batch
        )
    return items


def _count_matches(matches: Sequence[MenuItem | None]) -> MergeCounts:
    created_count = sum(match is None for match in matches)
    return MergeCounts(created_count=created_count, updated_count=len(matches) - created_count)
