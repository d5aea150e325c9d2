"""PostgreSQL NOTIFY and LISTEN, which connect the server's processes."""

import asyncio
import logging
from collections.abc import Callable, Mapping

import psycopg
from psycopg import sql
from sqlalchemy import event, text
from sqlalchemy.orm import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.database import CONNECT_TIMEOUT_SECONDS

RECONNECT_DELAY_SECONDS = 1

_PENDING_MESSAGES_KEY = "pending_pubsub_messages"
_NOTIFY_STATEMENT = text(
    "SELECT pg_notify(channel, payload) "
    "FROM unnest(CAST(:channels AS text[]), CAST(:payloads AS text[])) AS message(channel, payload)"
)

logger = logging.getLogger(__name__)


def notify_on_commit(session: AsyncSession, channel: str, payload: str) -> None:
    """Deliver payload to every process if, and only if, the session's transaction commits."""
    session.info.setdefault(_PENDING_MESSAGES_KEY, []).append((channel, payload))


@event.listens_for(Session, "before_commit")
def _send_pending_messages(session: Session) -> None:
    """Send all messages of the transaction in one statement."""
    if messages := session.info.pop(_PENDING_MESSAGES_KEY, None):
        channels, payloads = zip(*messages, strict=True)
        session.connection().execute(
            _NOTIFY_STATEMENT, {"channels": list(channels), "payloads": list(payloads)}
        )


@event.listens_for(Session, "after_rollback")
def _discard_pending_messages(session: Session) -> None:
    session.info.pop(_PENDING_MESSAGES_KEY, None)


def _dispatch_message(handler: Callable[[str], None], message: psycopg.Notify) -> None:
    try:
        handler(message.payload)
    except Exception:
        # One bad message, such as a new event type during a rolling upgrade, must not end the listener.
        logger.exception("NOTIFY handler failed: channel=%s", message.channel)


async def run_listener(
    database_url: str,
    handlers_by_channel: Mapping[str, Callable[[str], None]],
    on_connect: Callable[[], None],
) -> None:
    """Dispatch messages until cancelled. Messages sent while disconnected are lost; on_connect recovers."""
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                database_url,
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=30,
                keepalives_interval=5,
                keepalives_count=3,
            ) as connection:
                for channel in handlers_by_channel:
                    await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                on_connect()
                async for message in connection.notifies():
                    _dispatch_message(handlers_by_channel[message.channel], message)
        except psycopg.OperationalError:
            logger.warning("LISTEN connection lost; reconnecting in %d s", RECONNECT_DELAY_SECONDS)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
