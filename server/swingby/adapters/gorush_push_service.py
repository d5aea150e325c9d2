import asyncio
import json

import httpx
from pydantic import BaseModel, ValidationError

from swingby.adapters.errors import PushUnavailableError, UnregisteredDeviceError
from swingby.adapters.interfaces import DevicePlatform, PushMessage

TIMEOUT_SECONDS = 5
GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2
# Lowercase fragments of the APNs and FCM errors for a token that will never work again.
UNREGISTERED_ERROR_FRAGMENTS = (
    "unregistered",
    "expiredtoken",
    "notregistered",
    "not-registered",
    "requested entity was not found",
)


class GorushFailure(BaseModel):
    error: str


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushFailure] | None = None


class GorushPushService:
    """Posts one token per request, because the gateway masks tokens in the failures that it reports."""

    def __init__(self, base_url: str, ios_bundle_id: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._ios_bundle_id = ios_bundle_id
        self._timeout_seconds = timeout_seconds
        # httpx's own timeout applies to each read; _post_notification limits the whole call.
        self._client = httpx.AsyncClient(base_url=base_url, timeout=None)

    async def send_push(self, token: str, platform: DevicePlatform, message: PushMessage) -> None:
        notification = {
            "tokens": [token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
            **self._build_platform_fields(platform, message),
        }
        response = await self._post_notification(notification)
        if response.counts == 0:
            raise PushUnavailableError(f"push gateway has platform {platform} disabled")

        # A connection error quotes the APNs URL, which ends in the unmasked token.
        error_text = " ".join(failure.error for failure in response.logs or []).replace(token, "<token>")
        if any(fragment in error_text.lower() for fragment in UNREGISTERED_ERROR_FRAGMENTS):
            raise UnregisteredDeviceError
        if response.logs:
            raise PushUnavailableError(f"push gateway reported: {error_text!r}")

    async def _post_notification(self, notification: dict[str, object]) -> GorushResponse:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.post("/api/push", json={"notifications": [notification]})
            if not response.is_success:
                raise PushUnavailableError(f"push gateway answered status {response.status_code}")
            return GorushResponse.model_validate_json(response.content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise PushUnavailableError(f"push gateway request failed: {type(error).__name__}") from None

    def _build_platform_fields(self, platform: DevicePlatform, message: PushMessage) -> dict[str, object]:
        # expo-notifications reads custom data from data.body; FCM accepts only string values there.
        if platform is DevicePlatform.IOS:
            return {
                "platform": GORUSH_PLATFORM_IOS,
                "topic": self._ios_bundle_id,
                "collapse_id": message.collapse_id,
                "data": {"body": message.data},
            }
        return {
            "platform": GORUSH_PLATFORM_ANDROID,
            "android": {
                "priority": "high",
                "notification": {"tag": message.collapse_id, "channel_id": "orders", "sound": "default"},
            },
            # In the foreground expo-notifications shows the push itself, and reads its tag from data.
            "data": {"body": json.dumps(message.data), "tag": message.collapse_id},
        }
