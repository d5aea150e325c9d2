from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.pubsub import notify_on_commit

EVENT_CHANNEL = "events"
# A NOTIFY payload is limited to 8,000 bytes.
RECIPIENTS_PER_MESSAGE = 100


class EventType(StrEnum):
    ACCOUNT = "account"
    COMPANY = "company"
    ORDER = "order"
    PERKS = "perks"
    QUEUE = "queue"
    REWARDS = "rewards"
    RUN = "run"
    TEAM = "team"
    SESSION_ENDED = "session_ended"


class EventMessage(BaseModel):
    type: EventType
    id: UUID
    recipient_ids: list[UUID]


def publish_event(
    session: AsyncSession, event_type: EventType, resource_id: UUID, user_ids: Iterable[UUID | None]
) -> None:
    """Tell the WebSockets of user_ids, on commit, that resource_id changed. None is a purged user."""
    recipient_ids = list({user_id for user_id in user_ids if user_id is not None})
    for start in range(0, len(recipient_ids), RECIPIENTS_PER_MESSAGE):
        batch = recipient_ids[start : start + RECIPIENTS_PER_MESSAGE]
        message = EventMessage(type=event_type, id=resource_id, recipient_ids=batch)
        notify_on_commit(session, EVENT_CHANNEL, message.model_dump_json())


def publish_events(
    session: AsyncSession, event_type: EventType, recipients: Iterable[tuple[UUID, UUID]]
) -> None:
    """Publish one event per resource, given (resource_id, user_id) pairs."""
    user_ids_by_resource_id: dict[UUID, list[UUID]] = {}
    for resource_id, user_id in recipients:
        user_ids_by_resource_id.setdefault(resource_id, []).append(user_id)
    for resource_id, user_ids in user_ids_by_resource_id.items():
        publish_event(session, event_type, resource_id, user_ids)
