import asyncio

import pytest

from tests.support.orders import get_order, mark_order_collected
from tests.support.restaurants import create_restaurant, update_restaurant
from tests.support.rewards import earn_stamps, get_stamp_counts


@pytest.fixture
async def restaurant(owner):
    return await create_restaurant(owner, loyaltyEnabled=True, stampsForReward=8)


async def test_collected_order_adds_one_stamp(customer, collected_order):
    assert await get_stamp_counts(customer) == [(1, 0)]


async def test_uncollected_order_adds_no_stamp(customer, ready_order):
    assert await get_stamp_counts(customer) == []


async def test_order_at_a_restaurant_without_loyalty_adds_no_stamp(owner, customer, restaurant, ready_order):
    await update_restaurant(owner, restaurant, loyaltyEnabled=False)

    await mark_order_collected(owner, ready_order)

    assert (await get_order(customer, ready_order))["stampOutcome"] is None


async def test_eighth_stamp_resets_the_card_and_adds_a_reward(owner, customer, menu_item):
    await earn_stamps(owner, customer, menu_item, 8)

    assert await get_stamp_counts(customer) == [(0, 1)]


async def test_card_over_a_lowered_threshold_converts_at_its_next_stamp(
    owner, customer, restaurant, menu_item
):
    await earn_stamps(owner, customer, menu_item, 3)
    await update_restaurant(owner, restaurant, stampsForReward=2)

    await earn_stamps(owner, customer, menu_item, 1)

    assert await get_stamp_counts(customer) == [(0, 1)]


async def test_concurrent_collects_add_one_stamp(owner, customer, ready_order):
    await asyncio.gather(*(owner.post(f"/merchant/orders/{ready_order['id']}/collect") for _ in range(2)))

    assert await get_stamp_counts(customer) == [(1, 0)]
