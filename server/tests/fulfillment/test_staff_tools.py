from dev.background_work import run_due_work
from tests.support.orders import cancel_order, place_order
from tests.support.responses import read_items
from tests.support.restaurants import get_merchant_path


async def test_new_order_is_pushed_to_all_staff(owner, staff_member, placed_order, runtime):
    await run_due_work(runtime)

    assert [len(client.list_pushes("queue_new")) for client in (owner, staff_member)] == [1, 1]


async def test_sent_run_is_pushed_to_staff_once(owner, sent_run, runtime):
    await run_due_work(runtime)

    assert [push.body for push in owner.list_pushes("queue_new")] == ["3 items. Tap to answer."]


async def test_cancellation_is_pushed_to_staff(owner, customer, placed_order, runtime):
    await cancel_order(customer, placed_order)
    await run_due_work(runtime)

    assert len(owner.list_pushes("queue_cancelled")) == 1


async def test_history_finds_an_order_by_its_pickup_code(owner, customer, restaurant, menu_item):
    orders = [await place_order(customer, menu_item, pickupCode=code) for code in ("0042", "0043")]

    history = read_items(
        await owner.get(get_merchant_path(restaurant, "/orders"), params={"pickupCode": "0042"})
    )

    assert [order["id"] for order in history] == [orders[0]["id"]]


async def test_history_shows_amounts_to_owners_only(owner, staff_member, restaurant, collected_order):
    histories = [
        read_items(await client.get(get_merchant_path(restaurant, "/orders")))
        for client in (owner, staff_member)
    ]

    assert [history[0]["amounts"] is not None for history in histories] == [True, False]
