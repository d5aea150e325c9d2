import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from swingby.rewards import points
from tests.support.responses import read_error, read_items, read_json
from tests.support.restaurants import update_restaurant
from tests.support.rewards import get_stamp_counts
from tests.support.runs import complete_run, get_points_balance


@pytest.fixture
async def earned_points(owner, runner, customer, team, menu_item, clock):
    """customer earns 12 points."""
    await complete_run(owner, customer, [runner], team, menu_item)
    clock.advance_time(timedelta(hours=1))


@pytest.fixture
async def gift_path(owner, runner, customer, other_customer, team, menu_item, earned_points):
    """runner earns 14 points."""
    run = await complete_run(owner, runner, [customer, other_customer], team, menu_item)
    return f"/runs/{run['id']}/points"


@pytest.fixture
async def redemption(owner, restaurant, earned_points):
    await update_restaurant(owner, restaurant, acceptsPoints=True)
    return {"id": str(uuid4()), "restaurantId": restaurant["id"]}


async def test_concurrent_gifts_move_the_points_once(runner, customer, gift_path):
    await asyncio.gather(*(customer.post(gift_path, json={"amount": 3}) for _ in range(2)))

    assert [await get_points_balance(client) for client in (customer, runner)] == [9, 17]


@pytest.mark.parametrize("amount", [0, 6])
async def test_gift_out_of_range_returns_422(customer, open_run, amount):
    response = await customer.post(f"/runs/{open_run['id']}/points", json={"amount": amount})

    assert read_error(response) == (422, "validation_failed")


async def test_gift_above_the_balance_returns_409(other_customer, gift_path):
    response = await other_customer.post(gift_path, json={"amount": 1})

    assert read_error(response) == (409, "insufficient_points")


async def test_gift_by_the_runner_returns_409(runner, gift_path):
    assert read_error(await runner.post(gift_path, json={"amount": 1})) == (409, "gift_not_allowed")


async def test_gift_before_collection_returns_409(customer, sent_run):
    response = await customer.post(f"/runs/{sent_run['id']}/points", json={"amount": 1})

    assert read_error(response) == (409, "gift_not_allowed")


async def test_points_history_lists_entries_newest_first(customer, gift_path):
    await customer.post(gift_path, json={"amount": 3})

    entries = read_items(await customer.get("/rewards/points"))

    assert [(entry["source"], entry["amount"], entry["toUserName"]) for entry in entries] == [
        ("colleague_gift", -3, "Maya Okafor"),
        ("platform_run", 12, None),
    ]


async def test_repeated_redemption_exchanges_the_points_for_one_reward(customer, redemption, monkeypatch):
    monkeypatch.setattr(points, "POINTS_PER_REWARD", 5)

    for _ in range(2):
        read_json(await customer.post("/rewards/redemptions", json=redemption))

    assert (await get_points_balance(customer), await get_stamp_counts(customer)) == (7, [(0, 1)])


async def test_redemption_below_100_points_returns_409(customer, redemption):
    response = await customer.post("/rewards/redemptions", json=redemption)

    assert read_error(response) == (409, "insufficient_points")


async def test_redemption_where_points_are_not_accepted_returns_409(customer, restaurant):
    response = await customer.post("/rewards/redemptions", json={"restaurantId": restaurant["id"]})

    assert read_error(response) == (409, "points_not_accepted")
