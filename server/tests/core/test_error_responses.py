from dataclasses import replace
from uuid import uuid4

import httpx
import pytest

from swingby.adapters.errors import MailUnavailableError
from swingby.application import create_app
from tests.support.faults import fail_next_call
from tests.support.responses import read_error, read_json
from tests.support.servers import reserve_closed_port

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_returns_code_message_and_details(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found", "details": {}}


async def test_missing_record_names_its_resource_in_details(customer):
    response = await customer.get(f"/teams/{uuid4()}")

    assert response.json()["details"] == {"resource": "team"}


async def test_unsupported_method_returns_405(anonymous_client):
    assert read_error(await anonymous_client.put("/health")) == (405, "method_not_allowed")


async def test_validation_error_names_every_invalid_field(anonymous_client):
    response = await anonymous_client.post("/auth/verify", json={"code": "12"})

    assert read_error(response) == (422, "validation_failed")
    assert [error["field"] for error in response.json()["details"]["fields"]] == ["body.email", "body.code"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'{"email": "\xff"}', b"[" * 100_000, b"9" * 5000],
    ids=["empty", "incomplete", "array", "invalid-utf8", "deep-nesting", "long-integer"],
)
async def test_malformed_body_returns_422(anonymous_client, content):
    response = await anonymous_client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud800"], ids=["nul", "lone-surrogate"])
@pytest.mark.parametrize(
    ("method", "path", "body_template"),
    [
        ("POST", "/auth/code", '{"email": "p%s@example.com"}'),
        ("POST", "/auth/code", '{"email": "p@example%s.com"}'),
        ("POST", "/auth/verify", '{"email": "p@example.com", "code": "12345%s"}'),
        ("PATCH", "/account", '{"displayName": "Sam%s"}'),
        ("PUT", "/account/places/home", '{"address": "1 Main%s", "lat": 0, "lng": 0}'),
        ("PUT", "/account/places/home", '{"address": "1 Main", "lat": "%s", "lng": 0}'),
        ("POST", "/devices", '{"token": "a%s", "platform": "ios"}'),
        ("POST", "/devices", '{"token": "a", "platform": "ios%s"}'),
    ],
)
async def test_text_that_postgresql_cannot_store_returns_422(customer, method, path, body_template, escape):
    response = await customer.request(method, path, content=body_template % escape, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("cursor", ["abc", "é", "\x00", "WzEsMl0="])
async def test_invalid_cursor_returns_422(customer, cursor):
    assert read_error(await customer.get("/orders", params={"cursor": cursor})) == (422, "validation_failed")


async def test_unexpected_exception_returns_500_without_its_text(app, adapters):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    client = httpx.AsyncClient(transport=transport, base_url="http://api.test")
    fail_next_call(adapters.mailer, "send_mail", RuntimeError("private"))

    response = await client.post("/auth/code", json={"email": "pat@example.com"})

    assert read_error(response) == (500, "internal_error")
    assert "private" not in response.text


async def test_cause_of_a_503_is_logged(anonymous_client, adapters, caplog):
    fail_next_call(adapters.mailer, "send_mail", MailUnavailableError("SMTPAuthenticationError"))

    await anonymous_client.post("/auth/code", json={"email": "pat@example.com"})

    assert "code=mail_unavailable, error=SMTPAuthenticationError" in caplog.text


async def test_health_returns_ok(anonymous_client):
    assert read_json(await anonymous_client.get("/health")) == {"status": "ok"}


async def test_health_returns_503_when_the_database_is_unreachable(runtime):
    with reserve_closed_port() as address:
        settings = replace(runtime.settings, database_url=f"postgresql://{address}/swingby")
        transport = httpx.ASGITransport(create_app(settings, runtime.adapters))

        response = await httpx.AsyncClient(transport=transport).get("http://api.test/health")

    assert read_error(response) == (503, "database_unavailable")
