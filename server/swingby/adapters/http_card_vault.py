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


class HttpCardVault:
    """Speaks the contract in docs/card-vault.md."""

    def __init__(
        self, base_url: str, api_key: str, currency: str, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._currency = currency
        self._client = httpx.AsyncClient(
            base_url=base_url, headers={"Authorization": f"Bearer {api_key}"}, timeout=timeout_seconds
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
        try:
            return str(response.json()["paymentIntentId"])
        except (ValueError, KeyError, TypeError):
            raise PaymentUnavailableError("card vault response has no paymentIntentId") from None

    async def capture(self, payment_intent_id: str) -> None:
        response = await self._post_action(payment_intent_id, "capture", HTTPStatus.CONFLICT)
        if not response.is_success:
            raise CaptureFailedError("the authorization is voided or expired")

    async def void(self, payment_intent_id: str) -> None:
        response = await self._post_action(payment_intent_id, "void", HTTPStatus.CONFLICT)
        if not response.is_success:
            raise AlreadyCapturedError

    async def refund(self, payment_intent_id: str) -> None:
        await self._post_action(payment_intent_id, "refund")

    async def delete_token(self, provider_ref: str) -> None:
        path = f"/tokens/{quote(provider_ref, safe='')}"
        await self._send_request(self._client.build_request("DELETE", path))

    async def _post_action(
        self, payment_intent_id: str, action: str, refusal_status: HTTPStatus | None = None
    ) -> httpx.Response:
        path = f"/authorizations/{quote(payment_intent_id, safe='')}/{action}"
        return await self._send_request(self._client.build_request("POST", path), refusal_status)

    async def _send_request(
        self, request: httpx.Request, refusal_status: HTTPStatus | None = None
    ) -> httpx.Response:
        """Return a 2xx or refusal_status response; anything else is an unknown outcome."""
        try:
            response = await self._client.send(request)
        except httpx.HTTPError as error:
            # The cause is dropped because its text can hold a URL with a provider_ref.
            raise PaymentUnavailableError(f"card vault request failed: {type(error).__name__}") from None
        if not response.is_success and response.status_code != refusal_status:
            raise PaymentUnavailableError(f"card vault answered status {response.status_code}")
        return response
