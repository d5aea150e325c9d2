import asyncio

from dev.background_work import run_due_work
from swingby.orders.lifecycle import ACTIVE_DURATION
from tests.support.companies import get_remaining_cents
from tests.support.orders import accept_order, build_line, complete_order, place_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_error, read_json
from tests.support.restaurants import list_queue_entries, update_restaurant
from tests.support.rewards import earn_reward, get_stamp_counts


async def post_refund(staff, order):
    return await staff.post(f"/merchant/orders/{order['id']}/refund")


async def test_concurrent_refunds_return_card_credit_and_reward_once(
    owner, customer, restaurant, menu_item, company, card_vault, runtime
):
    await earn_reward(owner, customer, restaurant, menu_item)
    await company.add_member(customer)
    await company.grant_credit(customer)
    order = await place_order(
        customer, menu_item, useStampReward=True, lines=[build_line(menu_item, quantity=2)]
    )
    await accept_order(owner, order)

    await asyncio.gather(post_refund(owner, order), post_refund(owner, order))
    await run_due_work(runtime)

    assert summarize_payments(card_vault)[-1] == (700, "refunded")
    assert (await get_remaining_cents(customer), await get_stamp_counts(customer)) == (500, [(0, 1)])


async def test_refund_before_acceptance_returns_409(owner, placed_order):
    assert read_error(await post_refund(owner, placed_order)) == (409, "invalid_order_transition")


async def test_refund_requires_an_owner(staff_member, accepted_order):
    assert read_error(await post_refund(staff_member, accepted_order)) == (403, "owner_required")


async def test_refunded_order_leaves_the_queue(owner, restaurant, accepted_order):
    await post_refund(owner, accepted_order)

    assert await list_queue_entries(owner, restaurant) == []


async def test_refund_during_preparation_is_pushed_to_staff(owner, staff_member, accepted_order, runtime):
    await post_refund(owner, accepted_order)
    await run_due_work(runtime)

    [push] = staff_member.list_pushes("queue_cancelled")
    assert push.title == f"Order {accepted_order['pickupCode']} was refunded"


async def test_refund_after_collection_is_not_pushed_to_staff(owner, staff_member, collected_order, runtime):
    read_json(await post_refund(owner, collected_order))
    await run_due_work(runtime)

    assert staff_member.list_pushes("queue_cancelled") == []


async def test_refund_of_an_inactive_accepted_order_is_not_pushed_to_staff(
    owner, staff_member, accepted_order, clock, runtime
):
    clock.advance_time(ACTIVE_DURATION)

    read_json(await post_refund(owner, accepted_order))
    await run_due_work(runtime)

    assert staff_member.list_pushes("queue_cancelled") == []


async def test_refunded_order_cannot_become_ready(owner, accepted_order):
    await post_refund(owner, accepted_order)

    response = await owner.post(f"/merchant/orders/{accepted_order['id']}/ready")

    assert read_error(response) == (409, "invalid_order_transition")


async def test_refund_keeps_the_earned_stamp(owner, customer, restaurant, placed_order):
    await update_restaurant(owner, restaurant, loyaltyEnabled=True)
    await complete_order(owner, placed_order)

    await post_refund(owner, placed_order)

    assert await get_stamp_counts(customer) == [(1, 0)]


async def test_refunded_order_leaves_the_companys_report(owner, company, meal_plan, collected_order):
    await post_refund(owner, collected_order)

    assert (await company.get_spend())["totalCents"] == 0
