import asyncio
import logging
from http import HTTPStatus
from urllib.parse import quote

import httpx

from swingby.adapters.errors import (
    AlreadyCapturedError,
    CaptureFailedError,
    CardDeclinedError,
    PaymentUnavailableError,
)

# Below the app's 15 s request timeout, so that the app receives a 503 rather than no answer.
TIMEOUT_SECONDS = 10

# httpx logs each URL at INFO, and the URL of a token deletion holds a provider_ref.
logging.getLogger("httpx").setLevel(logging.WARNING)


def _read_text_field(response: httpx.Response, field_name: str) -> str:
    try:
        value = response.json()[field_name]
    except (ValueError, KeyError, TypeError):
        value = None
    if not value or not isinstance(value, str):
        raise PaymentUnavailableError(
            f"card vault answered status {response.status_code} with no {field_name}"
        )
    return value


class HttpCardVault:
    """Speaks the contract in docs/card-vault.md."""

    def __init__(
        self, base_url: str, api_key: str, currency: str, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._currency = currency
        self._timeout_seconds = timeout_seconds
        # httpx's own timeout applies to each read; _send_request limits the whole call.
        self._client = httpx.AsyncClient(
            base_url=base_url, headers={"Authorization": f"Bearer {api_key}"}, timeout=None
        )

    async def authorize(self, provider_ref: str, amount_cents: int, idempotency_key: str) -> str:
        request = self._client.build_request(
            "POST",
            "/authorizations",
            json={"providerRef": provider_ref, "amountCents": amount_cents, "currency": self._currency},
            headers={"Idempotency-Key": idempotency_key},
        )
        response = await self._send_request(request, refusal_status=HTTPStatus.PAYMENT_REQUIRED)
        if not response.is_success:
            raise CardDeclinedError
        return _read_text_field(response, "paymentIntentId")

    async def capture(self, payment_intent_id: str) -> None:
        if conflict_code := await self._post_action(payment_intent_id, "capture", ("voided", "expired")):
            raise CaptureFailedError(f"the authorization is {conflict_code}")

    async def void(self, payment_intent_id: str) -> None:
        if await self._post_action(payment_intent_id, "void", ("already_captured",)):
            raise AlreadyCapturedError

    async def refund(self, payment_intent_id: str) -> None:
        await self._post_action(payment_intent_id, "refund")

    async def delete_token(self, provider_ref: str) -> None:
        path = f"/tokens/{quote(provider_ref, safe='')}"
        await self._send_request(self._client.build_request("DELETE", path))

    async def _post_action(
        self, payment_intent_id: str, action: str, conflict_codes: tuple[str, ...] = ()
    ) -> str | None:
        """Return None on success, or the member of conflict_codes with which the vault refused action."""
        path = f"/authorizations/{quote(payment_intent_id, safe='')}/{action}"
        response = await self._send_request(self._client.build_request("POST", path), HTTPStatus.CONFLICT)
        if response.is_success:
            return None
        conflict_code = _read_text_field(response, "code")
        if conflict_code not in conflict_codes:
            raise PaymentUnavailableError(f"card vault answered {action} with status 409 and an unknown code")
        return conflict_code

    async def _send_request(
        self, request: httpx.Request, refusal_status: HTTPStatus | None = None
    ) -> httpx.Response:
        """Return a 2xx or refusal_status response; anything else is an unknown outcome."""
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.send(request)
        except (httpx.HTTPError, TimeoutError) as error:
            # The cause is dropped because its text can hold a URL with a provider_ref.
            raise PaymentUnavailableError(f"card vault request failed: {type(error).__name__}") from None
        if not response.is_success and response.status_code != refusal_status:
            raise PaymentUnavailableError(f"card vault answered status {response.status_code}")
        return response
