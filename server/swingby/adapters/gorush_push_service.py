import json

import httpx

from swingby.adapters.errors import PushUnavailableError, UnregisteredDeviceError
from swingby.adapters.interfaces import DevicePlatform, PushMessage

TIMEOUT_SECONDS = 5
GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2
# Lowercase fragments of the APNs and FCM errors for a token that will never work again.
UNREGISTERED_ERROR_FRAGMENTS = (
    "unregistered",
    "notregistered",
    "not-registered",
    "requested entity was not found",
)


class GorushPushService:
    """Posts one token per request, because the gateway masks tokens in the failures that it reports."""

    def __init__(self, base_url: str, ios_bundle_id: str) -> None:
        self._ios_bundle_id = ios_bundle_id
        self._client = httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS)

    async def send_push(self, token: str, platform: DevicePlatform, message: PushMessage) -> None:
        notification = {
            "tokens": [token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
            **self._build_platform_fields(platform, message),
        }
        try:
            response = await self._client.post("/api/push", json={"notifications": [notification]})
            logs = response.raise_for_status().json().get("logs") or []
        except (httpx.HTTPError, ValueError) as error:
            raise PushUnavailableError(f"push gateway request failed: {type(error).__name__}") from None

        error_text = " ".join(entry.get("error", "") for entry in logs).strip()
        if any(fragment in error_text.lower() for fragment in UNREGISTERED_ERROR_FRAGMENTS):
            raise UnregisteredDeviceError
        if error_text:
            raise PushUnavailableError(f"push gateway reported: {error_text}")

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
            "data": {"body": json.dumps(message.data)},
        }
