"""Rate limits under uvicorn, which by default trusts X-Forwarded-For from a proxy on loopback."""

from dataclasses import replace

import httpx
import pytest

from swingby.accounts import sign_in
from tests.support.live_instances import run_live_instance
from tests.support.sign_in import EMAIL, SignInClient


@pytest.fixture
async def request_code(runtime, monkeypatch):
    """Return the status from a second app instance, with a limit of one code per IP address."""
    monkeypatch.setattr(sign_in, "CODES_PER_IP", replace(sign_in.CODES_PER_IP, max_count=1))
    async with (
        run_live_instance(runtime) as address,
        httpx.AsyncClient(base_url=f"http://{address}", trust_env=False) as client,
    ):

        async def send_request(forwarded_for=None):
            headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
            return (await client.post("/auth/code", json={"email": EMAIL}, headers=headers)).status_code

        yield send_request


async def test_limit_reached_on_one_instance_holds_on_another(app, request_code):
    await SignInClient(app).fetch_code()

    assert await request_code() == 429


async def test_clients_behind_one_proxy_are_counted_separately(request_code):
    statuses = [await request_code(client_ip) for client_ip in ("192.0.2.1", "192.0.2.2", "192.0.2.1")]

    assert statuses == [204, 204, 429]


async def test_only_the_address_that_the_proxy_appended_is_counted(request_code):
    await request_code("192.0.2.1")

    assert await request_code("192.0.2.2, 192.0.2.1") == 429
