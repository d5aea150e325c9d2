import logging
import traceback
from operator import methodcaller

import pytest
from starlette.responses import Response

from swingby.adapters.errors import (
    AlreadyCapturedError,
    CaptureFailedError,
    CardDeclinedError,
    PaymentUnavailableError,
)
from swingby.adapters.http_card_vault import HttpCardVault
from tests.support.servers import SHORT_TIMEOUT_SECONDS, reserve_closed_port, wait_for_result

PROVIDER_REF = "tok_8f3a91"
CALLS_BY_NAME = {
    "authorize": methodcaller("authorize", PROVIDER_REF, 1250, "attempt-1"),
    "capture": methodcaller("capture", "pi_1"),
    "void": methodcaller("void", "pi_1"),
    "refund": methodcaller("refund", "pi_1"),
    "delete_token": methodcaller("delete_token", PROVIDER_REF),
}

parametrize_calls = pytest.mark.parametrize("call_vault", CALLS_BY_NAME.values(), ids=CALLS_BY_NAME.keys())


@pytest.fixture(scope="module")
def vault(shared_http_stub):
    return HttpCardVault(f"{shared_http_stub.url}/v1", "api-key", "EUR")


async def test_authorize_sends_the_amount_the_api_key_and_the_idempotency_key(vault, http_stub):
    http_stub.set_json_response(201, {"paymentIntentId": "pi_1"})

    await vault.authorize(PROVIDER_REF, 1250, "attempt-1")

    [request] = http_stub.requests
    assert (request.method, request.url.path) == ("POST", "/v1/authorizations")
    assert request.headers["Authorization"] == "Bearer api-key"
    assert request.headers["Idempotency-Key"] == "attempt-1"
    assert await request.json() == {"providerRef": PROVIDER_REF, "amountCents": 1250, "currency": "EUR"}


async def test_authorize_returns_the_payment_intent_id(vault, http_stub):
    http_stub.set_json_response(201, {"paymentIntentId": "pi_1"})

    assert await vault.authorize(PROVIDER_REF, 1250, "attempt-1") == "pi_1"


async def test_authorize_treats_402_as_a_decline(vault, http_stub):
    http_stub.response = Response(status_code=402)

    with pytest.raises(CardDeclinedError):
        await vault.authorize(PROVIDER_REF, 1250, "attempt-1")


@pytest.mark.parametrize(
    "body", ["", "<p>OK</p>", "[]", "{}", '{"paymentIntentId": null}', '{"paymentIntentId": ""}']
)
async def test_authorize_treats_success_without_an_id_as_an_unknown_outcome(vault, http_stub, body):
    http_stub.response = Response(body, 201)

    with pytest.raises(PaymentUnavailableError, match="paymentIntentId"):
        await vault.authorize(PROVIDER_REF, 1250, "attempt-1")


@pytest.mark.parametrize("action", ["capture", "void", "refund"])
async def test_action_posts_to_the_escaped_path_of_the_authorization(vault, http_stub, action):
    await getattr(vault, action)("pi/1?")

    [request] = http_stub.requests
    assert request.method == "POST"
    assert request.scope["raw_path"].decode() == f"/v1/authorizations/pi%2F1%3F/{action}"


@pytest.mark.parametrize("code", ["voided", "expired"])
async def test_capture_of_an_ended_authorization_fails_definitely(vault, http_stub, code):
    http_stub.set_json_response(409, {"code": code})

    with pytest.raises(CaptureFailedError, match=code):
        await vault.capture("pi_1")


async def test_void_reports_a_captured_authorization(vault, http_stub):
    http_stub.set_json_response(409, {"code": "already_captured"})

    with pytest.raises(AlreadyCapturedError):
        await vault.void("pi_1")


async def test_delete_token_deletes_the_escaped_path_of_the_token(vault, http_stub):
    http_stub.response = Response(status_code=204)

    await vault.delete_token("a/../b#")

    [request] = http_stub.requests
    assert (request.method, request.scope["raw_path"]) == ("DELETE", b"/v1/tokens/a%2F..%2Fb%23")


@parametrize_calls
@pytest.mark.parametrize("status_code", [302, 401, 404, 409, 500])
async def test_response_outside_the_contract_is_an_unknown_outcome(vault, http_stub, call_vault, status_code):
    http_stub.set_json_response(status_code, {"code": "request_in_progress"})

    with pytest.raises(PaymentUnavailableError, match=str(status_code)):
        await call_vault(vault)


@parametrize_calls
async def test_timeout_is_an_unknown_outcome(endless_response_url, call_vault):
    vault = HttpCardVault(endless_response_url, "api-key", "EUR", SHORT_TIMEOUT_SECONDS)

    with pytest.raises(PaymentUnavailableError, match="Timeout"):
        await wait_for_result(call_vault(vault))


async def test_refused_connection_is_an_unknown_outcome():
    with reserve_closed_port() as address, pytest.raises(PaymentUnavailableError):
        await HttpCardVault(f"http://{address}", "api-key", "EUR").capture("pi_1")


@pytest.mark.parametrize("call_name", ["authorize", "delete_token"])
async def test_provider_ref_is_absent_from_errors_and_logs(vault, http_stub, caplog, call_name):
    caplog.set_level(logging.WARNING, logger="uvicorn.access")  # The test server's own logger.
    caplog.set_level(logging.DEBUG)
    http_stub.set_json_response(500, {"message": f"cannot load {PROVIDER_REF}"})

    with pytest.raises(PaymentUnavailableError) as error_info:
        await CALLS_BY_NAME[call_name](vault)

    assert PROVIDER_REF not in "".join(traceback.format_exception(error_info.value)) + caplog.text
