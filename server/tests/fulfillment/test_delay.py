import asyncio
from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from tests.support.clock import format_api_time, parse_local_time
from tests.support.responses import read_items, read_json
from tests.support.runs import apply_run_actions

PROMISED_AT = format_api_time(parse_local_time("2027-01-13 12:10"))
DELAYED_PROMISED_AT = format_api_time(parse_local_time("2027-01-13 12:15"))
CONDITIONAL_DELAY = {"minutes": 5, "expectedPromisedAt": PROMISED_AT}


@pytest.mark.parametrize(("elapsed_minutes", "expected_time"), [(0, "12:15 pm"), (20, "12:25 pm")])
async def test_delay_pushes_the_new_time_counted_from_now_at_the_earliest(
    owner, customer, accepted_order, clock, runtime, elapsed_minutes, expected_time
):
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    await owner.post(f"/merchant/orders/{accepted_order['id']}/delay", json={"minutes": 5})
    await run_due_work(runtime)

    assert [push.body for push in customer.list_pushes("order_delayed")] == [
        f"The food will now be ready at {expected_time}."
    ]


async def test_delay_of_a_run_reaches_a_runner_without_an_order(owner, runner, sent_run, runtime):
    await apply_run_actions(owner, sent_run, "accept")

    await owner.post(f"/merchant/runs/{sent_run['id']}/delay", json={"minutes": 5})
    await run_due_work(runtime)

    assert len(runner.list_pushes("order_delayed")) == 1


async def test_repeated_conditional_delay_returns_the_time_of_the_first(owner, accepted_order):
    path = f"/merchant/orders/{accepted_order['id']}/delay"
    await owner.post(path, json=CONDITIONAL_DELAY)

    order = read_json(await owner.post(path, json=CONDITIONAL_DELAY))

    assert order["promisedAt"] == DELAYED_PROMISED_AT


async def test_concurrent_conditional_delays_push_once(owner, customer, accepted_order, runtime):
    path = f"/merchant/orders/{accepted_order['id']}/delay"

    await asyncio.gather(*(owner.post(path, json=CONDITIONAL_DELAY) for _ in range(2)))
    await run_due_work(runtime)

    assert len(customer.list_pushes("order_delayed")) == 1


async def test_repeated_conditional_delay_of_a_run_adds_the_time_once(owner, sent_run):
    await apply_run_actions(owner, sent_run, "accept")
    path = f"/merchant/runs/{sent_run['id']}/delay"
    await owner.post(path, json=CONDITIONAL_DELAY)

    orders = read_items(await owner.post(path, json=CONDITIONAL_DELAY))

    assert [order["promisedAt"] for order in orders] == [DELAYED_PROMISED_AT] * 2
