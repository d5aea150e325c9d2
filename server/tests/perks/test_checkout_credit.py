import asyncio
from uuid import uuid4

import pytest

from tests.support.companies import get_perks, get_remaining_cents
from tests.support.faults import block_next_call
from tests.support.orders import build_order_request, complete_order, get_quote, place_order, post_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_items
from tests.support.restaurants import ORIGIN, update_menu_item
from tests.support.rewards import earn_reward, get_stamp_counts
from tests.support.runs import send_run
from tests.support.users import add_card


async def test_plan_pays_its_amount_and_the_card_the_rest(customer, meal_plan, menu_item, card_vault):
    await place_order(customer, menu_item)

    assert summarize_payments(card_vault) == [(250, "authorized")]


async def test_order_within_the_credit_never_reaches_the_vault(
    owner, customer, meal_plan, menu_item, card_vault
):
    await update_menu_item(owner, menu_item, priceCents=800)

    await complete_order(owner, await place_order(customer, menu_item))

    assert (card_vault.payments, await get_remaining_cents(customer)) == ([], 200)


async def test_retry_with_a_valid_card_after_a_decline_spends_the_credit_once(
    customer, meal_plan, menu_item, card_vault
):
    request = build_order_request(menu_item, expectedTotalCents=250)
    await customer.post(
        "/orders", json=request | {"paymentMethodId": (await add_card(customer, "0002"))["id"]}
    )

    await customer.post("/orders", json=request)

    assert (summarize_payments(card_vault), await get_remaining_cents(customer)) == ([(250, "authorized")], 0)


async def test_two_cancellations_return_the_credit_and_the_reward_once(
    owner, customer, restaurant, menu_item, company
):
    await earn_reward(owner, customer, restaurant, menu_item)
    await company.add_member(customer)
    await company.grant_credit(customer)
    order = await place_order(customer, menu_item, useStampReward=True)

    await asyncio.gather(*(customer.post(f"/orders/{order['id']}/cancel") for _ in range(2)))

    assert (await get_remaining_cents(customer), await get_stamp_counts(customer)) == (500, [(0, 1)])


async def test_concurrent_orders_at_two_restaurants_cannot_spend_one_balance_twice(
    customer, meal_plan, menu_item, other_menu_item
):
    requests = [build_order_request(item, expectedTotalCents=250) for item in (menu_item, other_menu_item)]

    responses = await asyncio.gather(*(customer.post("/orders", json=request) for request in requests))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_credit_applies_in_a_run(customer, meal_plan, menu_item, open_run):
    assert (await place_order(customer, menu_item, runId=open_run["id"]))["perkCreditCents"] == 1000


async def test_run_sent_during_authorization_returns_the_credit(
    runner, customer, meal_plan, menu_item, open_run, card_vault
):
    authorization = block_next_call(card_vault, "authorize")
    post_task = asyncio.create_task(post_order(customer, menu_item, runId=open_run["id"]))
    await authorization.has_started.wait()

    await send_run(runner, open_run)
    authorization.may_return.set()
    await post_task

    assert await get_remaining_cents(customer) == 1000


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"allowedDays": [1]}, "not_today"),
        ({"restaurantIds": [str(uuid4())]}, "not_here"),
        ({"isPaused": True}, "paused"),
    ],
)
async def test_quote_says_why_the_plan_does_not_pay(
    customer, company, meal_plan, menu_item, changes, expected_reason
):
    await company.update_meal_plan(meal_plan, **changes)

    quote = await get_quote(customer, menu_item)

    assert (quote["perkCreditCents"], quote["perk"]["unavailableReason"]) == (0, expected_reason)


async def test_quote_says_when_the_plan_is_used_up(customer, meal_plan, menu_item):
    await place_order(customer, menu_item)

    assert (await get_quote(customer, menu_item))["perk"]["unavailableReason"] == "used_up"


async def test_one_off_credit_pays_when_the_plan_does_not(customer, company, meal_plan, credit, menu_item):
    await company.update_meal_plan(meal_plan, allowedDays=[1])

    assert (await get_quote(customer, menu_item))["perkCreditCents"] == 500


async def test_plan_is_spent_first_and_then_the_earliest_expiring_credit(
    customer, company, credit, menu_item
):
    await company.grant_credit(customer, expiresOn="2027-01-20")

    await place_order(customer, menu_item)

    balances = [
        (item["expiresOn"], item["remainingCents"]) for item in (await get_perks(customer))["credits"]
    ]
    assert balances == [("2027-01-20", 250), ("2027-01-31", 500)]


async def test_highest_overlapping_incentive_applies(customer, company, restaurant, meal_plan, menu_item):
    for bonus_percent in (20, 10):
        await company.create_incentive(restaurant, bonusPercent=bonus_percent)

    assert (await get_quote(customer, menu_item))["perkCreditCents"] == 1200


async def test_incentive_debit_is_rounded_up(owner, customer, company, restaurant, meal_plan, menu_item):
    await company.create_incentive(restaurant)
    await update_menu_item(owner, menu_item, priceCents=1000)

    await place_order(customer, menu_item)

    assert await get_remaining_cents(customer) == 166


async def test_incentive_is_marked_for_members_only(customer, other_customer, company, restaurant, meal_plan):
    await company.create_incentive(restaurant)

    lists = [
        read_items(await client.get("/restaurants", params=ORIGIN)) for client in (customer, other_customer)
    ]

    assert [items[0]["bonusPercent"] for items in lists] == [20, 0]
