import pytest

from tests.support.responses import read_error
from tests.support.restaurants import (
    build_menu_item_request,
    build_modifier_group,
    create_menu_item,
    get_option_id,
    update_menu_item,
)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"min": 3, "max": 1}, id="min_above_max"),
        pytest.param({"min": 3, "max": 3}, id="min_above_option_count"),
        pytest.param({"options": []}, id="no_options"),
        pytest.param(
            {"options": [{"name": f"Option {index}"} for index in range(51)]}, id="too_many_options"
        ),
    ],
)
async def test_create_menu_item_with_an_invalid_group_returns_422(owner, restaurant, overrides):
    request = build_menu_item_request(modifierGroups=[build_modifier_group(**overrides)])

    response = await owner.post(f"/merchant/restaurants/{restaurant['id']}/menu-items", json=request)

    assert read_error(response) == (422, "validation_failed")


async def test_create_menu_item_with_21_groups_returns_422_naming_the_limit(owner, restaurant):
    groups = [build_modifier_group(name=f"Group {index}") for index in range(21)]
    request = build_menu_item_request(modifierGroups=groups)

    response = await owner.post(f"/merchant/restaurants/{restaurant['id']}/menu-items", json=request)

    assert read_error(response) == (422, "validation_failed")
    assert "at most 20" in response.json()["message"]


async def test_required_group_has_a_min_of_at_least_one(owner, restaurant):
    menu_item = await create_menu_item(owner, restaurant, modifierGroups=[build_modifier_group(min=0)])

    assert menu_item["modifierGroups"][0]["min"] == 1


async def test_option_resent_by_name_keeps_its_id(owner, sized_item):
    group = build_modifier_group(options=[{"name": "Large", "priceCents": 200}])

    updated_item = await update_menu_item(owner, sized_item, modifierGroups=[group])

    assert get_option_id(updated_item, "Large") == get_option_id(sized_item, "Large")


async def test_option_renamed_by_id_keeps_its_id_when_a_new_option_takes_its_name(owner, sized_item):
    large_id = get_option_id(sized_item, "Large")
    group = build_modifier_group(options=[{"name": "Large"}, {"id": large_id, "name": "Medium"}])

    updated_item = await update_menu_item(owner, sized_item, modifierGroups=[group])

    assert get_option_id(updated_item, "Medium") == large_id


async def test_option_copied_from_another_item_gets_a_new_id(owner, restaurant, sized_item):
    copied_item = await create_menu_item(owner, restaurant, modifierGroups=sized_item["modifierGroups"])

    assert get_option_id(copied_item, "Large") != get_option_id(sized_item, "Large")
