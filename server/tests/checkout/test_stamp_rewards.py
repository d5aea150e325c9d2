import asyncio

import pytest

from tests.support.faults import fail_next_call
from tests.support.orders import build_order_request, get_quote, place_order, post_order, reject_order
from tests.support.payments import VAULT_TIMEOUT
from tests.support.restaurants import update_menu_item, update_restaurant
from tests.support.rewards import earn_reward, get_stamp_counts
from tests.support.users import add_card


@pytest.fixture(autouse=True)
async def reward(owner, customer, restaurant, menu_item):
    await earn_reward(owner, customer, restaurant, menu_item)


async def test_reward_is_not_applied_unless_requested(customer, menu_item):
    assert (await get_quote(customer, menu_item))["stampRewardCents"] == 0


@pytest.mark.parametrize(("price_cents", "expected"), [(1000, (800, 200)), (500, (500, 0))])
async def test_reward_covers_up_to_its_value(owner, customer, menu_item, price_cents, expected):
    await update_menu_item(owner, menu_item, priceCents=price_cents)

    order = await place_order(customer, menu_item, useStampReward=True)

    assert (order["stampRewardCents"], order["totalCents"]) == expected


async def test_placed_order_consumes_the_reward(customer, menu_item):
    await place_order(customer, menu_item, useStampReward=True)

    assert await get_stamp_counts(customer) == [(0, 0)]


async def test_reward_is_kept_when_there_is_nothing_to_cover(owner, customer, menu_item):
    await update_menu_item(owner, menu_item, priceCents=0)

    await place_order(customer, menu_item, useStampReward=True)

    assert await get_stamp_counts(customer) == [(0, 1)]


async def test_reward_is_usable_after_loyalty_is_disabled(owner, customer, restaurant, menu_item):
    await update_restaurant(owner, restaurant, loyaltyEnabled=False)

    assert (await get_quote(customer, menu_item, useStampReward=True))["stampRewardCents"] == 800


async def test_decline_returns_the_reward(customer, menu_item):
    declined_card = await add_card(customer, "0002")

    await post_order(customer, menu_item, useStampReward=True, paymentMethodId=declined_card["id"])

    assert await get_stamp_counts(customer) == [(0, 1)]


async def test_rejection_returns_the_reward(owner, customer, menu_item):
    await reject_order(owner, await place_order(customer, menu_item, useStampReward=True))

    assert await get_stamp_counts(customer) == [(0, 1)]


async def test_concurrent_cancellations_return_the_reward_once(customer, menu_item):
    order = await place_order(customer, menu_item, useStampReward=True)

    await asyncio.gather(*(customer.post(f"/orders/{order['id']}/cancel") for _ in range(2)))

    assert await get_stamp_counts(customer) == [(0, 1)]


async def test_concurrent_orders_cannot_share_one_reward(customer, menu_item):
    requests = [build_order_request(menu_item, useStampReward=True, expectedTotalCents=200) for _ in range(2)]

    responses = await asyncio.gather(*(customer.post("/orders", json=request) for request in requests))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.fixture
async def timed_out_request(customer, menu_item, card_vault):
    request = build_order_request(menu_item, useStampReward=True, expectedTotalCents=200)
    fail_next_call(card_vault, "authorize", VAULT_TIMEOUT)
    await customer.post("/orders", json=request)
    return request


async def test_quote_counts_the_reward_reserved_by_the_carts_own_attempt(customer, timed_out_request):
    response = await customer.post("/orders/quote", json=timed_out_request)

    assert response.json()["totalCents"] == 200


async def test_quote_leaves_the_reward_of_an_open_attempt_reserved(customer, timed_out_request):
    await customer.post("/orders/quote", json=timed_out_request)

    assert await get_stamp_counts(customer) == [(0, 0)]
