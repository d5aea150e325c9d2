from collections.abc import Sequence
from uuid import uuid4

from swingby.menus.schemas import ModifierGroup, ModifierGroupInput, ModifierOption, ModifierOptionInput


def build_modifier_groups(
    group_inputs: Sequence[ModifierGroupInput], current_groups: Sequence[ModifierGroup] = ()
) -> list[ModifierGroup]:
    """Return group_inputs with option ids assigned.

    Carts and past orders refer to options by id, so an option keeps its id from current_groups when
    the input names that id or, lacking one, has the same group name and option name.
    """
    unassigned_options = {option.id: option for group in current_groups for option in group.options}
    explicit_ids = {option.id for group in group_inputs for option in group.options}
    ids_by_name = {
        (group.name, option.name): option.id
        for group in current_groups
        for option in group.options
        if option.id not in explicit_ids
    }

    def build_option(group_name: str, option: ModifierOptionInput) -> ModifierOption:
        option_id = option.id or ids_by_name.get((group_name, option.name))
        current_option = unassigned_options.pop(option_id, None) if option_id else None
        return _merge_option(option, current_option)

    return [
        ModifierGroup(
            name=group.name,
            required=group.required,
            min=max(group.min, 1) if group.required else group.min,
            max=group.max,
            options=[build_option(group.name, option) for option in group.options],
        )
        for group in group_inputs
    ]


def _merge_option(option: ModifierOptionInput, current_option: ModifierOption | None) -> ModifierOption:
    if current_option and option.available in (None, current_option.available):
        return current_option.model_copy(update={"name": option.name, "price_cents": option.price_cents})
    return ModifierOption(
        id=current_option.id if current_option else uuid4(),
        name=option.name,
        price_cents=option.price_cents,
        available=option.available is not False,
    )
