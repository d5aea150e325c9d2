import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from datetime import timedelta
from typing import Generic, TypeVar

from sqlmodel import col, delete, select, update

from swingby.core.context import Context, Runtime
from swingby.core.errors import ServiceUnavailableError
from swingby.outbox.models import OutboxTask
from swingby.outbox.service import TaskPayload

BATCH_SIZE = 20
LEASE_DURATION = timedelta(seconds=60)
MAX_RETRY_DELAY_SECONDS = 3600
# NOTIFY wakes the worker for new tasks; polling finds retries and expired leases.
POLL_INTERVAL_SECONDS = 2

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
        while tasks := await self._claim_tasks():
            await asyncio.gather(*(self._run_task(task) for task in tasks))

    async def _claim_tasks(self) -> Sequence[OutboxTask]:
        async with self._runtime.open_context() as context:
            due_tasks = (
                select(OutboxTask.id)
                .where(OutboxTask.kind == self.kind, OutboxTask.run_at <= context.now)
                .order_by(col(OutboxTask.run_at))
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
                .cte()
            )
            result = await context.session.exec(
                update(OutboxTask)
                .where(col(OutboxTask.id) == due_tasks.c.id)
                .values(run_at=context.now + LEASE_DURATION, attempt_count=OutboxTask.attempt_count + 1)
                .returning(OutboxTask)
            )
            tasks: Sequence[OutboxTask] = result.scalars().all()
            await context.session.commit()
            return sorted(tasks, key=lambda task: task.created_at)

    async def _run_task(self, task: OutboxTask) -> None:
        try:
            async with self._runtime.open_context() as context:
                await self._handler(context, self._payload_class.model_validate(task.payload))
                await context.session.exec(delete(OutboxTask).where(col(OutboxTask.id) == task.id))
                await context.session.commit()
        except ServiceUnavailableError as error:
            logger.warning("outbox task %s failed: kind=%s, error=%s", task.id, task.kind, error)
            await self._schedule_retry(task, str(error))
        except Exception as error:
            logger.exception("outbox task %s failed: kind=%s", task.id, task.kind)
            await self._schedule_retry(task, type(error).__name__)

    async def _schedule_retry(self, task: OutboxTask, error_text: str) -> None:
        async with self._runtime.open_context() as context:
            await context.session.exec(
                update(OutboxTask)
                .where(col(OutboxTask.id) == task.id)
                .values(run_at=context.now + calculate_retry_delay(task.attempt_count), last_error=error_text)
            )
            await context.session.commit()
