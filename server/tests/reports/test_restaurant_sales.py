import pytest

from tests.support.clock import parse_local_time
from tests.support.orders import accept_order, build_line, place_order
from tests.support.responses import read_json
from tests.support.restaurants import create_menu_item, get_merchant_path, update_restaurant
from tests.support.rewards import earn_reward
from tests.support.spreadsheets import read_csv_records

DATE_RANGE = {"from": "2027-01-13", "to": "2027-01-14"}


async def get_sales(owner, restaurant):
    return read_json(await owner.get(get_merchant_path(restaurant, "/sales"), params=DATE_RANGE))


@pytest.fixture
async def mixed_sales(owner, customer, restaurant, menu_item, company):
    """With 10% tax: 1,100 by card; 2,200 by credit, reward and card; 1,100 refunded; one unanswered."""
    await update_restaurant(owner, restaurant, taxRatePercent=10)
    await earn_reward(owner, customer, restaurant, menu_item)
    await company.add_member(customer, await company.create_meal_plan())
    await accept_order(
        owner,
        await place_order(
            customer, menu_item, useStampReward=True, lines=[build_line(menu_item, quantity=2)]
        ),
    )
    refunded_order = await accept_order(owner, await place_order(customer, menu_item))
    await owner.post(f"/merchant/orders/{refunded_order['id']}/refund")
    await place_order(customer, menu_item)


async def test_export_splits_a_days_sales_by_source(owner, restaurant, mixed_sales):
    records = read_csv_records(
        await owner.get(get_merchant_path(restaurant, "/sales.csv"), params=DATE_RANGE)
    )

    assert records[0] == {
        "Date": "2027-01-13",
        "Orders": "2",
        "Sales": "33.00",
        "Card": "15.00",
        "Company credit": "10.00",
        "Rewards": "8.00",
        "Tax included": "3.00",
        "Refunded": "11.00",
    }


async def test_sale_belongs_to_the_restaurants_local_date(owner, customer, restaurant, menu_item, clock):
    clock.set_time(parse_local_time("2027-01-13 23:30"))
    await accept_order(owner, await place_order(customer, menu_item))

    assert [day["totalCents"] for day in (await get_sales(owner, restaurant))["days"]] == [1000, 0]


async def test_best_sellers_are_ranked_by_quantity(owner, customer, restaurant, menu_item):
    other_item = await create_menu_item(owner, restaurant, name="Gyoza", priceCents=300)
    await accept_order(
        owner,
        await place_order(
            customer, menu_item, lines=[build_line(menu_item), build_line(other_item, quantity=3)]
        ),
    )

    assert (await get_sales(owner, restaurant))["bestSellers"] == [
        {"name": "Gyoza", "quantity": 3, "subtotalCents": 900},
        {"name": "Tonkotsu ramen", "quantity": 1, "subtotalCents": 1000},
    ]
