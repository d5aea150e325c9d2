import pytest

from tests.support.discovery import create_restaurant_at_distance, search_names
from tests.support.responses import read_items
from tests.support.restaurants import (
    ORIGIN,
    create_menu_item,
    get_menu_item_path,
    update_menu_item,
    update_restaurant,
)


@pytest.fixture
async def restaurant_with_menu(owner):
    restaurant_with_menu = await create_restaurant_at_distance(
        owner, 500, name="Café Esquina", cuisines=["mexican"]
    )
    for name in ("Chicken soup", "Steak taco", "Cheeseburger", "Crème brûlée"):
        await create_menu_item(owner, restaurant_with_menu, name=name)
    return restaurant_with_menu


@pytest.mark.parametrize(
    "text",
    ["CAFE", "esqu", "mexican", "creme brulee", "tacos", "burger", "soup chicken", "esquina taco"],
)
async def test_search_matches_names_cuisines_and_menu_items(customer, menu_item, restaurant_with_menu, text):
    assert await search_names(customer, q=text) == ["Café Esquina"]


@pytest.mark.parametrize("text", ["esqina", "esquinna", "eskuina", "esqiuna", "cafe esqina"])
async def test_search_tolerates_one_typo_in_a_name(customer, menu_item, restaurant_with_menu, text):
    assert await search_names(customer, q=text) == ["Café Esquina"]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("pierogi", id="unknown_word"),
        pytest.param("tea", id="short_infix"),
        pytest.param("chicken taco", id="words_of_different_items"),
        pytest.param("%", id="like_wildcard"),
        pytest.param("' OR 1=1 --", id="sql"),
    ],
)
async def test_search_without_a_match_is_empty(customer, restaurant_with_menu, text):
    assert await search_names(customer, q=text) == []


async def test_search_ignores_typo_matches_when_an_exact_match_exists(owner, customer, restaurant):
    await create_restaurant_at_distance(owner, 100, name="Sumo")

    assert await search_names(customer, q="sumo") == ["Sumo"]


async def test_search_pages_through_typo_matches(owner, customer):
    for name, distance_meters in (("Forno West", 900), ("Forno East", 100)):
        await create_restaurant_at_distance(owner, distance_meters, name=name)

    assert await search_names(customer, q="frono", limit=1) == ["Forno East", "Forno West"]


@pytest.mark.parametrize(("text", "expected_name"), [("taco", "Steak taco"), ("esquina", None)])
async def test_search_reports_the_matching_menu_item(customer, restaurant_with_menu, text, expected_name):
    [result] = read_items(await customer.get("/restaurants", params=ORIGIN | {"q": text}))

    assert (result["matchingItem"] or {}).get("name") == expected_name


async def test_search_finds_a_renamed_menu_item(owner, customer, menu_item):
    await update_menu_item(owner, menu_item, name="Pierogi")

    assert await search_names(customer, q="pierogi") == ["Kumo Noodle Bar"]


async def test_search_omits_a_deleted_menu_item(owner, customer, menu_item):
    await owner.delete(get_menu_item_path(menu_item))

    assert await search_names(customer, q="tonkotsu") == []


async def test_search_finds_a_renamed_restaurant(owner, customer, restaurant):
    await update_restaurant(owner, restaurant, name="Tide")

    assert await search_names(customer, q="tide") == ["Tide"]
