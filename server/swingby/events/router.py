import asyncio
from contextlib import suppress

import sqlalchemy.exc
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError
from starlette.status import WS_1008_POLICY_VIOLATION, WS_1013_TRY_AGAIN_LATER

from swingby.accounts.authentication import TokenClaims, decode_token, require_session
from swingby.core.context import Runtime
from swingby.core.errors import UnauthenticatedError
from swingby.events.hub import EventHub, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


class AuthenticationMessage(BaseModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Expect {token}, answer {type: "ready"}, then send {type, id} for each change."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_subscription(websocket, await _receive_token(websocket))
        except (UnauthenticatedError, ValidationError, TimeoutError):
            await websocket.close(WS_1008_POLICY_VIOLATION)
        except (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError):
            await websocket.close(WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def _serve_subscription(websocket: WebSocket, token: str) -> None:
    runtime: Runtime = websocket.app.state.runtime
    event_hub: EventHub = websocket.app.state.event_hub
    claims = decode_token(runtime.settings.secret_key, token)

    # Subscribing before the session check leaves no gap in which a sign-out goes unnoticed.
    with event_hub.open_subscription(claims) as subscription:
        await _check_session(runtime, claims)
        await websocket.send_json({"type": "ready"})

        forwarding_task = asyncio.create_task(_forward_messages(subscription, websocket))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            forwarding_task.cancel()


async def _check_session(runtime: Runtime, claims: TokenClaims) -> None:
    """A function of its own, so that the database session does not live as long as the socket."""
    async with runtime.open_context(is_read_only=True) as context:
        await require_session(context, claims)


async def _forward_messages(subscription: Subscription, websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(message := await subscription.queue.get(), str):
            await websocket.send_text(message)
        await websocket.close(message)
