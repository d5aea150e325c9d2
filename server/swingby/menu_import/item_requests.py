"""Builds the request that creates or updates a menu item from an imported or a copied one."""

from collections.abc import Sequence

from swingby.core.errors import ValidationFailedError
from swingby.menu_import.item_matching import DEFAULT_CATEGORY
from swingby.menu_import.menu_parsing import VARIATION_GROUP_NAME
from swingby.menu_import.schemas import ImportItem
from swingby.menus.models import MenuItem
from swingby.menus.schemas import MAX_GROUPS_PER_ITEM, MenuItemCreate, ModifierGroup, ModifierGroupInput


def build_copy_request(source_item: MenuItem) -> MenuItemCreate:
    """Leave out the ids and the sold-out state, which differ between locations."""
    values = source_item.model_dump(exclude={"id", "available"})
    for group in values["modifier_groups"]:
        for option in group["options"]:
            del option["id"], option["available"]
    return MenuItemCreate.model_validate(values)


def build_import_request(item: ImportItem, current_item: MenuItem | None) -> MenuItemCreate:
    """Set only the fields that the file has, and keep the groups that the merchant created."""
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
