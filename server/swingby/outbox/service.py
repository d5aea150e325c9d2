from collections.abc import Sequence
from typing import ClassVar
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json
from sqlmodel import col, select, text, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.pubsub import notify_on_commit
from swingby.outbox.models import OutboxTask

OUTBOX_CHANNEL = "outbox"

_INSERT_TASKS = text(
    "INSERT INTO outbox_tasks (id, kind, payload, run_at, attempt_count, created_at) "
    "SELECT gen_random_uuid(), :kind, jsonb_array_elements(CAST(:payloads AS jsonb)), :now, 0, :now"
)


class TaskPayload(BaseModel):
    """The arguments of one kind of task. A task can run more than once, so its handler is idempotent."""

    kind: ClassVar[str]


def enqueue_task(context: Context, payload: TaskPayload) -> None:
    now = context.now
    context.session.add(
        OutboxTask(kind=payload.kind, payload=payload.model_dump(mode="json"), run_at=now, created_at=now)
    )
    notify_on_commit(context.session, OUTBOX_CHANNEL, payload.kind)


async def enqueue_tasks(context: Context, payloads: Sequence[TaskPayload]) -> None:
    """Enqueue any number of payloads of one kind in a single statement."""
    if not payloads:
        return
    kind = payloads[0].kind
    connection = await context.session.connection()
    await connection.execute(
        _INSERT_TASKS, {"kind": kind, "payloads": to_json(payloads).decode(), "now": context.now}
    )
    notify_on_commit(context.session, OUTBOX_CHANNEL, kind)


async def list_failing_tasks(session: AsyncSession) -> Sequence[OutboxTask]:
    statement = select(OutboxTask).where(col(OutboxTask.last_error).is_not(None))
    return (await session.exec(statement.order_by(col(OutboxTask.created_at)))).all()


async def retry_failing_tasks(session: AsyncSession, task_id: UUID | None) -> int:
    """Make the failing task task_id, or all of them if it is None, due now. Return the task count."""
    statement = update(OutboxTask).where(col(OutboxTask.last_error).is_not(None))
    if task_id:
        statement = statement.where(col(OutboxTask.id) == task_id)
    result = await session.exec(statement.values(run_at=OutboxTask.created_at, attempt_count=0))
    if task_id and result.rowcount == 0:
        raise NotFoundError("failing outbox task", task_id)
    await session.commit()
    return result.rowcount
