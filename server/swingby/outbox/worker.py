import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from datetime import timedelta
from typing import Generic, TypeVar

from sqlmodel import bindparam, col, delete, select, update

from swingby.core.context import Context, Runtime
from swingby.core.errors import ServiceUnavailableError
from swingby.core.rows import AnyRow
from swingby.core.sql import NOW_PARAMETER
from swingby.outbox.models import OutboxTask
from swingby.outbox.service import TaskPayload

BATCH_SIZE = 20
LEASE_DURATION = timedelta(seconds=60)
MAX_RETRY_DELAY_SECONDS = 3600
# NOTIFY wakes the worker for new tasks; polling finds retries and expired leases.
POLL_INTERVAL_SECONDS = 2

_DUE_TASKS = (
    select(OutboxTask.id)
    .where(OutboxTask.kind == bindparam("task_kind"), col(OutboxTask.run_at) <= NOW_PARAMETER)
    .order_by(col(OutboxTask.run_at))
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
_CLAIM_TASKS = (
    update(OutboxTask)
    .where(col(OutboxTask.id) == _DUE_TASKS.c.id)
    .values(run_at=bindparam("lease_end"), attempt_count=OutboxTask.attempt_count + 1)
    .returning(
        col(OutboxTask.id), col(OutboxTask.payload), col(OutboxTask.attempt_count), col(OutboxTask.created_at)
    )
)
_DELETE_TASK = (
    delete(OutboxTask)
    .where(col(OutboxTask.id) == bindparam("task_id"))
    .execution_options(synchronize_session=False)
)

PayloadT = TypeVar("PayloadT", bound=TaskPayload)

logger = logging.getLogger(__name__)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(2**attempt_count, MAX_RETRY_DELAY_SECONDS))


class OutboxWorker(Generic[PayloadT]):
    """Runs the tasks of one kind, so that a slow mail server, for example, delays no push."""

    def __init__(
        self,
        runtime: Runtime,
        payload_class: type[PayloadT],
        handler: Callable[[Context, PayloadT], Awaitable[None]],
    ) -> None:
        self.kind = payload_class.kind
        self._runtime = runtime
        self._payload_class = payload_class
        self._handler = handler
        self._has_new_tasks = asyncio.Event()

    def signal_new_tasks(self) -> None:
        self._has_new_tasks.set()

    async def run_forever(self) -> None:
        while True:
            self._has_new_tasks.clear()
            try:
                await self.run_due_tasks()
            except Exception:
                logger.exception("outbox worker failed: kind=%s", self.kind)
            with suppress(TimeoutError):
                async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                    await self._has_new_tasks.wait()

    async def run_due_tasks(self) -> None:
        while True:
            tasks = await self._claim_tasks()
            await asyncio.gather(*(self._run_task(task) for task in tasks))
            if len(tasks) < BATCH_SIZE:
                return

    async def _claim_tasks(self) -> Sequence[AnyRow]:
        now = self._runtime.adapters.clock.get_time()
        parameters = {"task_kind": self.kind, "now": now, "lease_end": now + LEASE_DURATION}
        async with self._runtime.database.write_engine.begin() as connection:
            tasks = await connection.execute(_CLAIM_TASKS, parameters)
            return sorted(tasks, key=lambda task: task.created_at)

    async def _run_task(self, task: AnyRow) -> None:
        try:
            async with self._runtime.open_context() as context:
                await self._handler(context, self._payload_class.model_validate(task.payload))
                await context.session.exec(_DELETE_TASK, params={"task_id": task.id})
                await context.session.commit()
        except ServiceUnavailableError as error:
            logger.warning("outbox task %s failed: kind=%s, error=%s", task.id, self.kind, error)
            await self._schedule_retry(task, str(error))
        except Exception as error:
            logger.exception("outbox task %s failed: kind=%s", task.id, self.kind)
            await self._schedule_retry(task, type(error).__name__)

    async def _schedule_retry(self, task: AnyRow, error_text: str) -> None:
        async with self._runtime.open_context() as context:
            await context.session.exec(
                update(OutboxTask)
                .where(col(OutboxTask.id) == task.id)
                .values(run_at=context.now + calculate_retry_delay(task.attempt_count), last_error=error_text)
            )
            await context.session.commit()
