import pytest

from swingby.adapters.errors import PushUnavailableError, UnregisteredDeviceError
from swingby.adapters.gorush_push_service import GorushPushService
from swingby.adapters.interfaces import DevicePlatform, PushMessage
from tests.support.servers import SHORT_TIMEOUT_SECONDS, reserve_closed_port, wait_for_result

TOKEN = "0123456789abcdef" * 4
MESSAGE = PushMessage("Your order is ready", "Code 0042", {"type": "order_ready"}, "order_ready:1")
SUCCESS_BODY = {"success": "ok", "counts": 1, "logs": []}
COMMON_FIELDS = {
    "tokens": [TOKEN],
    "title": "Your order is ready",
    "message": "Code 0042",
    "priority": "high",
    "sound": "default",
}


@pytest.fixture(scope="module")
def push_service(shared_http_stub):
    return GorushPushService(shared_http_stub.url, "app.example")


def build_failure_body(error_text):
    return SUCCESS_BODY | {"logs": [{"type": "failed-push", "token": "**********", "error": error_text}]}


async def test_ios_push_has_the_topic_the_collapse_id_and_nested_data(push_service, http_stub):
    http_stub.set_json_response(200, SUCCESS_BODY)

    await push_service.send_push(TOKEN, DevicePlatform.IOS, MESSAGE)

    [request] = http_stub.requests
    assert (request.method, request.url.path) == ("POST", "/api/push")
    [notification] = (await request.json())["notifications"]
    assert notification == COMMON_FIELDS | {
        "platform": 1,
        "topic": "app.example",
        "collapse_id": "order_ready:1",
        "data": {"body": {"type": "order_ready"}},
    }


async def test_android_push_has_the_channel_the_tag_and_string_data(push_service, http_stub):
    http_stub.set_json_response(200, SUCCESS_BODY)

    await push_service.send_push(TOKEN, DevicePlatform.ANDROID, MESSAGE)

    [notification] = (await http_stub.requests[0].json())["notifications"]
    assert notification == COMMON_FIELDS | {
        "platform": 2,
        "android": {
            "priority": "high",
            "notification": {"tag": "order_ready:1", "channel_id": "orders", "sound": "default"},
        },
        "data": {"body": '{"type": "order_ready"}', "tag": "order_ready:1"},
    }


@pytest.mark.parametrize(
    ("platform", "error_text", "expected_error"),
    [
        ("ios", "Unregistered", UnregisteredDeviceError),
        ("ios", "ExpiredToken", UnregisteredDeviceError),
        ("android", "Requested entity was not found.", UnregisteredDeviceError),
        ("android", "NotRegistered", UnregisteredDeviceError),
        ("ios", "BadDeviceToken", PushUnavailableError),
        ("ios", "DeviceTokenNotForTopic", PushUnavailableError),
        ("ios", "ExpiredProviderToken", PushUnavailableError),
        ("ios", "", PushUnavailableError),
        ("android", "max capacity reached", PushUnavailableError),
    ],
)
async def test_failure_in_a_200_response_is_classified(
    push_service, http_stub, platform, error_text, expected_error
):
    http_stub.set_json_response(200, build_failure_body(error_text))

    with pytest.raises(expected_error):
        await push_service.send_push(TOKEN, DevicePlatform(platform), MESSAGE)


@pytest.mark.parametrize(
    ("status_code", "body", "expected_text"),
    [
        (200, SUCCESS_BODY | {"counts": 0}, "platform ios disabled"),
        (200, [], "ValidationError"),
        (401, {"message": "Unauthorized"}, "status 401"),
        (502, None, "status 502"),
    ],
)
async def test_push_that_the_gateway_did_not_accept_is_a_failure(
    push_service, http_stub, status_code, body, expected_text
):
    http_stub.set_json_response(status_code, body)

    with pytest.raises(PushUnavailableError, match=expected_text):
        await push_service.send_push(TOKEN, DevicePlatform.IOS, MESSAGE)


async def test_device_token_is_absent_from_errors(push_service, http_stub):
    http_stub.set_json_response(200, build_failure_body(f'Post "https://apns.test/3/device/{TOKEN}": EOF'))

    with pytest.raises(PushUnavailableError, match="EOF") as error_info:
        await push_service.send_push(TOKEN, DevicePlatform.IOS, MESSAGE)

    assert TOKEN not in str(error_info.value)


async def test_timeout_is_a_failure(endless_response_url):
    push_service = GorushPushService(endless_response_url, "app.example", SHORT_TIMEOUT_SECONDS)

    with pytest.raises(PushUnavailableError, match="Timeout"):
        await wait_for_result(push_service.send_push(TOKEN, DevicePlatform.IOS, MESSAGE))


async def test_refused_connection_is_a_failure():
    with reserve_closed_port() as address:
        push_service = GorushPushService(f"http://{address}", "app.example")

        with pytest.raises(PushUnavailableError):
            await push_service.send_push(TOKEN, DevicePlatform.IOS, MESSAGE)
