import pytest

from swingby.menu_import.menu_parsing import parse_menu
from tests.support.spreadsheets import build_workbook


def parse_lines(*lines):
    return parse_menu("\n".join(lines).encode(), mapping=None)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("\ufeffName,Price\nTea,3.50".encode(), id="byte_order_mark"),
        pytest.param(b"category;name;price\nDrinks;Tea;3,50", id="semicolons"),
        pytest.param(b"Our menu 2027\n\nITEM NAME,Price (USD)\n,\nTea,$3.50", id="title_and_empty_rows"),
        pytest.param('produto,preço\nTea,"R$ 3,50"'.encode("cp1252"), id="portuguese"),
        pytest.param(b"Tuote,Hinta\nTea,3.50", id="unknown_header"),
        pytest.param(b"Tea,3.50", id="no_header"),
        pytest.param(build_workbook([["Dish", "Price"], ["Tea", 3.5]]), id="xlsx"),
    ],
)
def test_parse_menu_reads_name_and_price_from_each_file_form(content):
    preview = parse_menu(content, mapping=None)

    assert ([(item.name, item.price_cents) for item in preview.items], preview.row_errors) == (
        [("Tea", 350)],
        [],
    )


def test_variations_become_a_required_group_priced_above_the_cheapest():
    [item] = parse_lines(
        "Token,Item Name,Variation Name,Categories,Price",
        "A1,Latte,Large,Coffee,5.25",
        "A2,Latte,Small,,4.00",
    ).items

    [group] = item.modifier_groups
    assert (item.price_cents, group.required) == (400, True)
    assert [(option.name, option.price_cents) for option in group.options] == [("Large", 125), ("Small", 0)]


def test_same_name_in_two_categories_is_two_items():
    assert len(parse_lines("Category,Name,Price", "Tacos,Chicken,4", "Burritos,Chicken,9").items) == 2


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("Soup,$6/$7,", "ambiguous_price"),
        (",4,", "missing_name"),
        ("TEA,4,", "duplicate_item"),
        ("Soup,3,50,", "extra_cells"),
        ("Soup,4,Y", "archived"),
        pytest.param(f"{'Soup ' * 30},4,", "invalid_text", id="long_name"),
    ],
)
def test_problem_row_is_reported_by_number_and_cause(line, expected_code):
    preview = parse_lines("Name,Price,Archived", "Tea,3,N", "", line)

    assert [(error.row_number, error.code) for error in preview.row_errors] == [(4, expected_code)]


def test_two_unnamed_price_columns_leave_the_price_unassigned():
    preview = parse_lines("Name,Small,Large", "Latte,4,5")

    assert (preview.mapping.price, preview.items) == (None, [])
