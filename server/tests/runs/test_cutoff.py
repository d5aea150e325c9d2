import asyncio
from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from swingby.fulfillment.run_closing import send_due_runs
from swingby.jobs import run_job
from tests.support.faults import block_next_call
from tests.support.orders import build_order_request, get_order, place_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_error, read_json
from tests.support.restaurants import list_queue_entries
from tests.support.runs import get_run

CUTOFF = timedelta(minutes=10)


@pytest.fixture
def pass_cutoff(clock, runtime):
    async def advance_and_run_jobs():
        clock.advance_time(CUTOFF)
        await run_due_work(runtime)

    return advance_and_run_jobs


@pytest.fixture
def order_request(menu_item, open_run):
    return build_order_request(menu_item, runId=open_run["id"])


async def test_cutoff_sends_a_run_with_colleague_orders(runner, open_run, run_orders, pass_cutoff):
    await pass_cutoff()

    assert (await get_run(runner, open_run))["state"] == "sent"


async def test_cutoff_leaves_each_member_authorized_for_their_own_total(run_orders, card_vault, pass_cutoff):
    await pass_cutoff()

    assert summarize_payments(card_vault) == [(1000, "authorized"), (2000, "authorized")]


async def test_cutoff_cancels_a_run_without_colleague_orders(runner, menu_item, open_run, pass_cutoff):
    await place_order(runner, menu_item, runId=open_run["id"])

    await pass_cutoff()

    assert (await get_run(runner, open_run))["cancellationCause"] == "no_colleague_orders"


async def test_runners_only_order_continues_as_an_ordinary_order(
    owner, runner, restaurant, menu_item, open_run, pass_cutoff
):
    order = await place_order(runner, menu_item, runId=open_run["id"])

    await pass_cutoff()

    [entry] = await list_queue_entries(owner, restaurant)
    assert (entry["id"], entry["runId"]) == (order["id"], None)


async def test_run_sent_long_after_its_cutoff_gives_staff_the_full_time_to_answer(
    customer, run_orders, clock, runtime
):
    clock.advance_time(timedelta(minutes=30))

    await run_due_work(runtime)

    assert (await get_order(customer, run_orders[0]))["state"] == "placed"


async def test_order_after_the_cutoff_returns_409_before_the_job_has_run(customer, order_request, clock):
    clock.advance_time(CUTOFF)

    assert read_error(await customer.post("/orders", json=order_request)) == (409, "run_closed")


async def test_repeat_of_a_placed_order_after_the_cutoff_returns_it(customer, order_request, pass_cutoff):
    await customer.post("/orders", json=order_request)
    await pass_cutoff()

    assert read_json(await customer.post("/orders", json=order_request))["state"] == "placed"


async def test_run_sent_during_authorization_refuses_the_order_and_voids_it(
    customer, order_request, card_vault, clock, runtime
):
    clock.advance_time(CUTOFF - timedelta(seconds=1))
    authorization = block_next_call(card_vault, "authorize")
    post_task = asyncio.create_task(customer.post("/orders", json=order_request))
    await authorization.has_started.wait()
    clock.advance_time(timedelta(seconds=2))
    await run_due_work(runtime)

    authorization.may_return.set()
    response = await post_task
    await run_due_work(runtime)

    assert read_error(response) == (409, "run_closed")
    assert summarize_payments(card_vault) == [(1000, "voided")]


async def test_authorization_that_returns_before_the_job_runs_joins_the_sent_run(
    customer, open_run, order_request, card_vault, clock, runtime
):
    clock.advance_time(CUTOFF - timedelta(seconds=1))
    authorization = block_next_call(card_vault, "authorize")
    post_task = asyncio.create_task(customer.post("/orders", json=order_request))
    await authorization.has_started.wait()
    clock.advance_time(timedelta(seconds=2))

    authorization.may_return.set()
    await post_task
    await run_due_work(runtime)

    run = await get_run(customer, open_run)
    assert (run["state"], run["orderIds"]) == ("sent", [order_request["id"]])


async def test_send_racing_two_cutoff_jobs_closes_the_run_once(runner, open_run, clock, runtime):
    clock.advance_time(CUTOFF)

    await asyncio.gather(
        runner.post(f"/runs/{open_run['id']}/send"),
        run_job(runtime, send_due_runs),
        run_job(runtime, send_due_runs),
    )
    await run_due_work(runtime)

    assert len(runner.list_pushes("run_cancelled")) == 1


async def test_send_of_a_sent_run_returns_409(runner, sent_run):
    assert read_error(await runner.post(f"/runs/{sent_run['id']}/send")) == (409, "run_closed")
