import asyncio

from swingby.outbox.worker import OutboxWorker
from tests.support.faults import block_next_call
from tests.support.live_instances import run_live_instance
from tests.support.orders import accept_order
from tests.support.servers import wait_for_result


async def test_idle_worker_runs_a_new_task_without_polling(
    runtime, owner, customer, placed_order, monkeypatch
):
    is_idle = asyncio.Event()
    run_due_tasks = OutboxWorker.run_due_tasks

    async def run_and_signal_idle(worker):
        await run_due_tasks(worker)
        if worker.kind == "send_push":
            is_idle.set()

    monkeypatch.setattr(OutboxWorker, "run_due_tasks", run_and_signal_idle)
    monkeypatch.setattr("swingby.outbox.worker.POLL_INTERVAL_SECONDS", None)
    push_call = block_next_call(runtime.adapters.push_service, "send_push")
    push_call.may_return.set()

    async with run_live_instance(runtime):
        await wait_for_result(is_idle.wait())
        await accept_order(owner, placed_order)
        await wait_for_result(push_call.has_started.wait())

    assert len(customer.list_pushes("order_accepted")) == 1
