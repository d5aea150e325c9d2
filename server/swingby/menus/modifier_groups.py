from collections.abc import Sequence
from uuid import UUID, uuid4

from swingby.menus.schemas import ModifierGroup, ModifierGroupInput, ModifierOption, ModifierOptionInput


def build_modifier_groups(
    group_inputs: Sequence[ModifierGroupInput], current_groups: Sequence[ModifierGroup] = ()
) -> list[ModifierGroup]:
    """Return group_inputs with option ids assigned.

    Carts and past orders refer to options by id, so an option keeps its id from current_groups when
    the input names that id or, lacking one, has the same group name and option name.
    """
    ids_by_name = {
        (group.name, option.name): option.id for group in current_groups for option in group.options
    }
    unassigned_ids = {option.id for group in current_groups for option in group.options}
    explicit_ids = {option.id for group in group_inputs for option in group.options}

    def assign_option_id(group_name: str, option: ModifierOptionInput) -> UUID:
        id_by_name = ids_by_name.get((group_name, option.name))
        option_id = option.id or (None if id_by_name in explicit_ids else id_by_name)
        if option_id is None or option_id not in unassigned_ids:
            return uuid4()
        unassigned_ids.remove(option_id)
        return option_id

    return [
        ModifierGroup(
            name=group.name,
            required=group.required,
            min=max(group.min, 1) if group.required else group.min,
            max=group.max,
            options=[
                ModifierOption(**option.model_dump() | {"id": assign_option_id(group.name, option)})
                for option in group.options
            ],
        )
        for group in group_inputs
    ]
