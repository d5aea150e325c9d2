import pytest

from swingby.menu_import.item_matching import DEFAULT_CATEGORY, match_items
from swingby.menu_import.schemas import ImportItem
from swingby.menus.models import MenuItem


@pytest.mark.parametrize(
    ("incoming_categories", "current_categories", "expected_categories"),
    [
        pytest.param(["DINNER"], ["Lunch", "Dinner"], ["Dinner"], id="same_category"),
        pytest.param(["Dinner"], ["Lunch"], [None], id="other_category"),
        pytest.param([None], ["Lunch"], ["Lunch"], id="no_incoming_category"),
        pytest.param(["Dinner"], [DEFAULT_CATEGORY], [DEFAULT_CATEGORY], id="no_current_category"),
        pytest.param([None], ["Lunch", "Dinner"], [None], id="two_current_items"),
        pytest.param(["Lunch", "Dinner"], [DEFAULT_CATEGORY], [None, None], id="two_incoming_items"),
        pytest.param([None, "Lunch"], ["Lunch"], [None, "Lunch"], id="current_item_already_matched"),
    ],
)
def test_items_of_one_name_match_by_category(incoming_categories, current_categories, expected_categories):
    incoming_items = [ImportItem(name="BURGER", price_cents=0, category=name) for name in incoming_categories]
    current_items = [MenuItem(name="Burger", category=name) for name in current_categories]

    matches = match_items(incoming_items, current_items)

    assert [match and match.category for match in matches] == expected_categories
