from uuid import uuid4

import httpx

from swingby.accounts.authentication import encode_token
from swingby.accounts.models import AuthSession
from swingby.accounts.sign_in import get_or_create_user
from swingby.adapters.interfaces import DevicePlatform
from swingby.notifications.models import DeviceToken
from tests.support.responses import read_json


class UserClient(httpx.AsyncClient):
    """An HTTP client that is signed in as user, on a device that receives pushes."""

    def __init__(self, app, user, token, device_token):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="http://api.test",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.user_id = str(user.id)
        self.email = user.email
        self.token = token
        self.device_token = device_token
        self._push_service = app.state.runtime.adapters.push_service

    def list_pushes(self, push_type):
        pushes = self._push_service.messages_by_token.get(self.device_token, [])
        return [push for push in pushes if push.data["type"] == push_type]


async def create_user_client(app, display_name="Alex Doe", email=None):
    runtime = app.state.runtime
    async with runtime.open_context() as context:
        user = await get_or_create_user(context, email or f"{uuid4().hex}@example.com")
        user.display_name = display_name
        auth_session = AuthSession(user_id=user.id, created_at=context.now)
        context.session.add(auth_session)
        await context.session.flush()
        device = DeviceToken(
            token=uuid4().hex, platform=DevicePlatform.IOS, user_id=user.id, auth_session_id=auth_session.id
        )
        context.session.add(device)
        await context.session.commit()
    return UserClient(app, user, encode_token(runtime.settings.secret_key, auth_session), device.token)


def build_card_request(last4="4242", **overrides):
    return {
        "providerRef": f"fake_{last4}_{uuid4().hex}",
        "brand": "visa",
        "last4": last4,
        "expMonth": 12,
        "expYear": 2031,
        "label": "personal",
    } | overrides


async def add_card(client, last4="4242", **overrides):
    """The fake vault declines last4 0002."""
    return read_json(await client.post("/payment-methods", json=build_card_request(last4, **overrides)))
