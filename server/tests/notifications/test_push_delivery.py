from datetime import timedelta
from uuid import UUID

import pytest

from dev.background_work import run_due_work
from swingby.adapters.errors import PushUnavailableError, UnregisteredDeviceError
from swingby.adapters.interfaces import PushMessage
from swingby.notifications.models import DeviceToken
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.outbox.models import OutboxTask
from tests.support.faults import fail_next_call
from tests.support.responses import read_error, read_json
from tests.support.sign_in import SignInClient
from tests.support.table_rows import list_rows

MESSAGE = PushMessage("Your order is ready", "Code 0042", {"type": "order_ready"}, "order_ready:1")
OTHER_MESSAGE = PushMessage("Your order is ready", "Code 7310", {"type": "order_ready"}, "order_ready:2")
GATEWAY_OUTAGE = PushUnavailableError("push gateway answered status 502")


@pytest.fixture
def messages_by_token(adapters):
    return adapters.push_service.messages_by_token


async def register_device(client, token):
    read_json(await client.post("/devices", json={"token": token, "platform": "android"}))


async def enqueue_message(runtime, client, message=MESSAGE):
    async with runtime.open_context() as context:
        await enqueue_push(context, [UUID(client.user_id)], PushCategory.ORDER_READY, message)
        await context.session.commit()


async def deliver_message(runtime, client, message=MESSAGE):
    await enqueue_message(runtime, client, message)
    await run_due_work(runtime)


@pytest.mark.usefixtures("other_customer")
async def test_push_reaches_every_device_of_the_recipient_only(app, runtime, customer, messages_by_token):
    second_client = SignInClient(app)
    await second_client.sign_in(customer.email)
    await register_device(second_client, "second-token")

    await deliver_message(runtime, customer)

    assert messages_by_token == {customer.device_token: [MESSAGE], "second-token": [MESSAGE]}


async def test_token_registered_again_receives_one_push(runtime, customer, messages_by_token):
    await register_device(customer, customer.device_token)

    await deliver_message(runtime, customer)

    assert messages_by_token == {customer.device_token: [MESSAGE]}


async def test_rotated_token_replaces_the_previous_one(runtime, customer):
    await register_device(customer, "rotated-token")

    devices = await list_rows(runtime, DeviceToken)
    assert [(device.token, device.platform) for device in devices] == [("rotated-token", "android")]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/devices")])
async def test_removing_a_device_drops_its_pending_pushes(runtime, customer, messages_by_token, method, path):
    await enqueue_message(runtime, customer)

    read_json(await customer.request(method, path))
    await run_due_work(runtime)

    assert messages_by_token == {}
    assert await list_rows(runtime, DeviceToken) == []


@pytest.mark.parametrize("sign_out_reaches_server", [True, False])
async def test_shared_device_receives_only_the_pushes_of_its_current_user(
    runtime, customer, other_customer, messages_by_token, sign_out_reaches_server
):
    await enqueue_message(runtime, customer)
    if sign_out_reaches_server:
        await customer.post("/auth/sign-out")
    await register_device(other_customer, customer.device_token)

    await deliver_message(runtime, customer)
    await deliver_message(runtime, other_customer, OTHER_MESSAGE)

    assert messages_by_token == {customer.device_token: [OTHER_MESSAGE]}


async def test_unregistered_token_is_deleted_and_not_retried(runtime, customer, adapters):
    fail_next_call(adapters.push_service, "send_push", UnregisteredDeviceError())

    await deliver_message(runtime, customer)

    assert await list_rows(runtime, DeviceToken) == []
    assert await list_rows(runtime, OutboxTask) == []


@pytest.mark.parametrize(("outage_minutes", "expected_messages"), [(59, [MESSAGE]), (60, [])])
async def test_failed_push_is_retried_for_one_hour(
    runtime, customer, adapters, clock, outage_minutes, expected_messages
):
    fail_next_call(adapters.push_service, "send_push", GATEWAY_OUTAGE)
    await deliver_message(runtime, customer)

    clock.advance_time(timedelta(minutes=outage_minutes))
    await run_due_work(runtime)

    assert customer.list_pushes("order_ready") == expected_messages
    assert await list_rows(runtime, OutboxTask) == []


@pytest.mark.parametrize(
    ("token", "platform"),
    [("", "ios"), ("a b", "ios"), pytest.param("a" * 1025, "ios", id="too-long"), ("abc", "web")],
)
async def test_register_device_refuses_invalid_input(customer, token, platform):
    response = await customer.post("/devices", json={"token": token, "platform": platform})

    assert read_error(response) == (422, "validation_failed")
