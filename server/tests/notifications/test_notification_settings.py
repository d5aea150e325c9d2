from dev.background_work import run_due_work
from tests.support.orders import complete_order
from tests.support.responses import read_json


async def test_disabled_category_suppresses_only_its_own_pushes(owner, customer, placed_order, runtime):
    await customer.patch("/account", json={"notificationSettings": {"orderUpdates": False}})

    await complete_order(owner, placed_order)
    await run_due_work(runtime)

    assert [len(customer.list_pushes(push_type)) for push_type in ("order_accepted", "order_ready")] == [0, 1]


async def test_update_keeps_the_settings_that_it_omits(customer):
    await customer.patch("/account", json={"notificationSettings": {"orderUpdates": False}})

    account = read_json(
        await customer.patch("/account", json={"notificationSettings": {"orderReady": False}})
    )

    assert account["notificationSettings"]["orderUpdates"] is False
