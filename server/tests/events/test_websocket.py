"""Sockets connect to a live instance. The fixtures' clients and runtime belong to another instance."""

import asyncio
import json
from contextlib import AsyncExitStack
from uuid import UUID, uuid4

import httpx
import pytest
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from dev.background_work import run_due_work
from swingby.accounts.authentication import encode_token
from swingby.accounts.models import AuthSession, User
from swingby.core.events import EVENT_CHANNEL, EventType, publish_event
from swingby.core.pubsub import notify_on_commit
from tests.support.faults import block_next_call
from tests.support.live_instances import run_live_instance
from tests.support.orders import mark_order_ready
from tests.support.restaurants import create_restaurant, get_merchant_path
from tests.support.servers import SHORT_TIMEOUT_SECONDS, wait_for_result
from tests.support.users import create_user_client

POLICY_VIOLATION = 1008
TRY_AGAIN_LATER = 1013
TERMINATE_LISTENERS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
)


@pytest.fixture
async def live_address(runtime):
    async with run_live_instance(runtime) as address:
        yield address


@pytest.fixture
async def open_socket(live_address):
    async with AsyncExitStack() as exit_stack:

        async def connect_socket(token=None):
            socket = await exit_stack.enter_async_context(connect(f"ws://{live_address}/events", proxy=None))
            if token:
                await socket.send(json.dumps({"token": token}))
                assert await receive_event(socket) == {"type": "ready"}
            return socket

        yield connect_socket


@pytest.fixture
async def notified_order(runtime, accepted_order):
    """An accepted order with no push left in the outbox."""
    await run_due_work(runtime)
    return accepted_order


@pytest.fixture
async def draft_with_invitation(owner, customer):
    draft = await create_restaurant(owner, isDraft=True)
    await owner.post(get_merchant_path(draft, "/staff"), json={"email": customer.email})
    return draft


async def receive_event(socket):
    return json.loads(await wait_for_result(socket.recv()))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as error_info:
        await receive_event(socket)
    return error_info.value.rcvd.code


async def publish_order_event(runtime, *user_ids):
    """Return the expected message. Events keep their order, so one that arrives first had none before it."""
    order_id = uuid4()
    async with runtime.open_context() as context:
        publish_event(context.session, EventType.ORDER, order_id, map(UUID, user_ids))
        await context.session.commit()
    return {"type": "order", "id": str(order_id)}


async def create_tokens_by_user_id(runtime, user_count):
    async with runtime.open_context() as context:
        users = [User(email=f"{index}@example.com", created_at=context.now) for index in range(user_count)]
        context.session.add_all(users)
        await context.session.flush()
        sessions = [AuthSession(user_id=user.id, created_at=context.now) for user in users]
        context.session.add_all(sessions)
        await context.session.commit()
    return {str(session.user_id): encode_token(runtime.settings.secret_key, session) for session in sessions}


async def test_event_reaches_every_socket_of_its_recipient_only(
    open_socket, runtime, customer, other_customer
):
    sockets = [await open_socket(client.token) for client in (customer, customer, other_customer)]

    event = await publish_order_event(runtime, customer.user_id)
    other_event = await publish_order_event(runtime, other_customer.user_id)

    assert [await receive_event(socket) for socket in sockets] == [event, event, other_event]


async def test_event_reaches_more_recipients_than_fit_in_one_notify_payload(open_socket, runtime):
    tokens_by_user_id = await create_tokens_by_user_id(runtime, 210)
    sockets = [await open_socket(token) for token in tokens_by_user_id.values()]

    event = await publish_order_event(runtime, *tokens_by_user_id)

    assert await asyncio.gather(*map(receive_event, sockets)) == [event] * 210


async def test_event_of_a_rolled_back_transaction_is_not_sent(open_socket, runtime, customer):
    socket = await open_socket(customer.token)

    async with runtime.open_context() as context:
        user = await context.session.get_one(User, UUID(customer.user_id))
        publish_event(context.session, EventType.ACCOUNT, user.id, [user.id])
        await context.session.rollback()
        await context.session.commit()

    later_event = await publish_order_event(runtime, customer.user_id)
    assert await receive_event(socket) == later_event


async def test_request_to_one_instance_reaches_a_socket_on_another(open_socket, customer):
    socket = await open_socket(customer.token)

    await customer.patch("/account", json={"displayName": "Sam"})

    assert await receive_event(socket) == {"type": "account", "id": customer.user_id}


async def test_company_update_reaches_a_members_socket(meal_plan, open_socket, admin, customer, company):
    socket = await open_socket(customer.token)

    await admin.patch(company.path, json={"timeZone": "UTC"})

    assert await receive_event(socket) == {"type": "company", "id": company.id}


async def test_deleting_a_draft_reaches_an_invitees_socket(
    draft_with_invitation, open_socket, owner, customer
):
    socket = await open_socket(customer.token)

    await owner.delete(get_merchant_path(draft_with_invitation))

    assert await receive_event(socket) == {"type": "account", "id": customer.user_id}


async def test_mark_ready_reaches_the_customers_socket_and_the_push_adapter(
    notified_order, open_socket, live_address, customer, owner, adapters
):
    socket = await open_socket(customer.token)
    push_call = block_next_call(adapters.push_service, "send_push")
    push_call.may_return.set()

    async with httpx.AsyncClient(
        base_url=f"http://{live_address}", headers=owner.headers, trust_env=False
    ) as staff:
        await mark_order_ready(staff, notified_order)
    await wait_for_result(push_call.has_started.wait())

    assert await receive_event(socket) == {"type": "order", "id": notified_order["id"]}
    assert [push.data["orderId"] for push in customer.list_pushes("order_ready")] == [notified_order["id"]]


@pytest.mark.parametrize("message", ['{"token": "a.b.c"}', '{"token": "\\ud800"}', "hello", b"\x00"])
async def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.send(message)

    assert await receive_close_code(socket) == POLICY_VIOLATION


async def test_socket_that_sends_no_token_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr("swingby.events.router.AUTHENTICATION_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)

    assert await receive_close_code(await open_socket()) == POLICY_VIOLATION


async def test_token_of_an_ended_session_closes_the_socket(open_socket, customer):
    await customer.post("/auth/sign-out")
    socket = await open_socket()

    await socket.send(json.dumps({"token": customer.token}))

    assert await receive_close_code(socket) == POLICY_VIOLATION


async def test_sign_out_closes_only_the_socket_of_that_session(open_socket, app, runtime, customer):
    second_client = await create_user_client(app, email=customer.email)
    socket, second_socket = await open_socket(customer.token), await open_socket(second_client.token)

    await customer.post("/auth/sign-out")

    later_event = await publish_order_event(runtime, customer.user_id)
    assert await receive_close_code(socket) == POLICY_VIOLATION
    assert await receive_event(second_socket) == later_event


async def test_listener_recovers_after_its_connection_is_terminated(
    open_socket, runtime, customer, monkeypatch
):
    monkeypatch.setattr("swingby.core.pubsub.RECONNECT_DELAY_SECONDS", 0)
    stale_socket = await open_socket(customer.token)

    async with runtime.database.read_engine.connect() as connection:
        await connection.execute(TERMINATE_LISTENERS)

    assert await receive_close_code(stale_socket) == TRY_AGAIN_LATER
    socket = await open_socket(customer.token)
    event = await publish_order_event(runtime, customer.user_id)
    assert await receive_event(socket) == event


async def test_listener_continues_after_an_event_of_an_unknown_type(open_socket, runtime, customer):
    socket = await open_socket(customer.token)

    async with runtime.open_context() as context:
        notify_on_commit(context.session, EVENT_CHANNEL, '{"type": "unknown"}')
        await context.session.commit()

    later_event = await publish_order_event(runtime, customer.user_id)
    assert await receive_event(socket) == later_event
