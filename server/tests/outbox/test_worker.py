import asyncio
from datetime import timedelta

import pytest

from swingby.adapters.errors import PushUnavailableError
from swingby.outbox.models import OutboxTask
from swingby.outbox.service import TaskPayload, enqueue_task
from swingby.outbox.worker import BATCH_SIZE, LEASE_DURATION, OutboxWorker, calculate_retry_delay
from tests.support.faults import block_next_call, fail_next_call
from tests.support.table_rows import list_rows

OUTAGE = PushUnavailableError("push gateway answered status 502")


class NumberTask(TaskPayload):
    kind = "record_number"

    number: int


class OtherTask(TaskPayload):
    kind = "other"


class NumberRecorder:
    def __init__(self, runtime):
        self._runtime = runtime
        self.numbers = []

    async def record_number(self, number):
        self.numbers.append(number)

    async def run_worker(self):
        worker = OutboxWorker(
            self._runtime, NumberTask, lambda _context, task: self.record_number(task.number)
        )
        await worker.run_due_tasks()


@pytest.fixture
def recorder(runtime):
    return NumberRecorder(runtime)


async def enqueue_numbers(runtime, numbers):
    async with runtime.open_context() as context:
        for number in numbers:
            enqueue_task(context, NumberTask(number=number))
        await context.session.commit()


async def test_worker_runs_and_deletes_a_committed_task(runtime, recorder):
    await enqueue_numbers(runtime, [7])

    await recorder.run_worker()

    assert recorder.numbers == [7]
    assert await list_rows(runtime, OutboxTask) == []


async def test_uncommitted_transaction_enqueues_nothing(runtime):
    async with runtime.open_context() as context:
        enqueue_task(context, NumberTask(number=7))
        await context.session.flush()

    assert await list_rows(runtime, OutboxTask) == []


async def test_worker_leaves_tasks_of_another_kind_unclaimed(runtime, recorder):
    async with runtime.open_context() as context:
        enqueue_task(context, OtherTask())
        await context.session.commit()

    await recorder.run_worker()

    assert [task.attempt_count for task in await list_rows(runtime, OutboxTask)] == [0]


async def test_two_workers_run_each_task_once(runtime, recorder):
    numbers = list(range(BATCH_SIZE * 2 + 1))
    await enqueue_numbers(runtime, numbers)

    await asyncio.gather(recorder.run_worker(), recorder.run_worker())

    assert sorted(recorder.numbers) == numbers


async def test_retry_delay_doubles_after_each_failure(runtime, recorder, clock):
    await enqueue_numbers(runtime, [7])

    delays_seconds = []
    for _ in range(3):
        fail_next_call(recorder, "record_number", OUTAGE)
        await recorder.run_worker()
        [task] = await list_rows(runtime, OutboxTask)
        delays_seconds.append((task.run_at - clock.get_time()).total_seconds())
        clock.set_time(task.run_at)

    assert delays_seconds == [2, 4, 8]


def test_retry_delay_is_at_most_one_hour():
    assert calculate_retry_delay(10_000) == timedelta(hours=1)


async def test_failing_task_does_not_stop_its_batch(runtime, recorder):
    await enqueue_numbers(runtime, [1, 2, 3])
    fail_next_call(recorder, "record_number", KeyError("number"))

    await recorder.run_worker()

    assert len(recorder.numbers) == 2
    assert [task.last_error for task in await list_rows(runtime, OutboxTask)] == ["KeyError"]


async def test_writes_of_a_failing_handler_are_rolled_back(runtime):
    async def write_and_fail(context, _task):
        enqueue_task(context, OtherTask())
        await context.session.flush()
        raise OUTAGE

    await enqueue_numbers(runtime, [7])

    await OutboxWorker(runtime, NumberTask, write_and_fail).run_due_tasks()

    assert [task.kind for task in await list_rows(runtime, OutboxTask)] == [NumberTask.kind]


@pytest.mark.parametrize(
    ("elapsed_time", "expected_numbers"),
    [(LEASE_DURATION - timedelta(seconds=1), [7]), (LEASE_DURATION, [7, 7])],
)
async def test_task_of_a_stalled_worker_runs_again_once_its_lease_expires(
    runtime, recorder, clock, elapsed_time, expected_numbers
):
    await enqueue_numbers(runtime, [7])
    stalled_call = block_next_call(recorder, "record_number")
    stalled_worker = asyncio.create_task(recorder.run_worker())
    await stalled_call.has_started.wait()

    clock.advance_time(elapsed_time)
    await recorder.run_worker()
    stalled_call.may_return.set()
    await stalled_worker

    assert recorder.numbers == expected_numbers
