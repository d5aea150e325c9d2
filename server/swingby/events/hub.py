import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from starlette.status import WS_1008_POLICY_VIOLATION, WS_1013_TRY_AGAIN_LATER

from swingby.accounts.authentication import TokenClaims
from swingby.core.events import EventMessage, EventType

MAX_QUEUED_MESSAGES = 1000


class Subscription:
    """The outgoing messages of one WebSocket: text to send, or an integer close code."""

    def __init__(self, auth_session_id: UUID) -> None:
        self.auth_session_id = auth_session_id
        self.queue: asyncio.Queue[str | int] = asyncio.Queue()
        self._is_closed = False

    def send_text(self, text: str) -> None:
        if self.queue.qsize() >= MAX_QUEUED_MESSAGES:
            self.close(WS_1013_TRY_AGAIN_LATER)
        elif not self._is_closed:
            self.queue.put_nowait(text)

    def close(self, close_code: int) -> None:
        if not self._is_closed:
            self._is_closed = True
            self.queue.put_nowait(close_code)


class EventHub:
    """Forwards published events to the WebSockets of this process."""

    def __init__(self) -> None:
        self._subscriptions_by_user_id: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, claims: TokenClaims) -> Iterator[Subscription]:
        subscription = Subscription(claims.auth_session_id)
        subscriptions = self._subscriptions_by_user_id.setdefault(claims.user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user_id[claims.user_id]

    def dispatch_event(self, payload: str) -> None:
        event = EventMessage.model_validate_json(payload)
        text = event.model_dump_json(include={"type", "id"})
        for user_id in event.recipient_ids:
            for subscription in self._subscriptions_by_user_id.get(user_id, ()):
                if event.type is not EventType.SESSION_ENDED:
                    subscription.send_text(text)
                elif subscription.auth_session_id == event.id:
                    subscription.close(WS_1008_POLICY_VIOLATION)

    def close_subscriptions(self) -> None:
        """Make every app reconnect, after which it refetches what it may have missed."""
        for subscriptions in self._subscriptions_by_user_id.values():
            for subscription in subscriptions:
                subscription.close(WS_1013_TRY_AGAIN_LATER)
