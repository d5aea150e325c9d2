from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.adapters.errors import UnregisteredDeviceError
from swingby.adapters.interfaces import PushMessage
from swingby.core.context import Context
from swingby.core.rows import fetch_rows
from swingby.notifications.models import DeviceToken
from swingby.outbox.models import OutboxTask
from swingby.outbox.service import TaskPayload, enqueue_tasks

# After a longer gateway outage, a push would describe a state that is out of date.
PUSH_LIFETIME = timedelta(hours=1)

_SELECT_DEVICES = (
    select(User.id, col(User.notification_settings), DeviceToken.token)
    .join(DeviceToken)
    .where(col(User.id) == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
)


class PushCategory(StrEnum):
    """Each value is a field of NotificationSettings."""

    ORDER_READY = "order_ready"
    ORDER_UPDATES = "order_updates"
    TEAM_RUNS = "team_runs"
    PERKS = "perks"
    QUEUE_ALERTS = "queue_alerts"


class SendPushTask(TaskPayload):
    kind = "send_push"

    user_id: UUID
    token: str
    message: PushMessage
    expires_at: datetime


async def enqueue_push(
    context: Context,
    user_ids: Iterable[UUID | None],
    category: PushCategory,
    message: PushMessage,
) -> None:
    """Enqueue message for every device of those user_ids who have category enabled."""
    devices = await fetch_rows(context.session, _SELECT_DEVICES, {"user_ids": list(user_ids)})
    expires_at = context.now + PUSH_LIFETIME
    tasks = [
        SendPushTask(user_id=user_id, token=token, message=message, expires_at=expires_at)
        for user_id, notification_settings, token in devices
        if getattr(notification_settings, category)
    ]
    await enqueue_tasks(context, tasks)


async def discard_pushes(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(
        delete(OutboxTask).where(
            col(OutboxTask.kind) == SendPushTask.kind,
            col(OutboxTask.payload).contains({"user_id": str(user_id)}),
        )
    )


async def send_push(context: Context, task: SendPushTask) -> None:
    device = await context.session.get(DeviceToken, task.token)
    await context.release_connection()
    # The user may have signed out, or another signed in on the device, since the task was enqueued.
    if device is None or device.user_id != task.user_id or task.expires_at <= context.now:
        return
    try:
        await context.adapters.push_service.send_push(device.token, device.platform, task.message)
    except UnregisteredDeviceError:
        await context.session.exec(delete(DeviceToken).where(col(DeviceToken.token) == task.token))
