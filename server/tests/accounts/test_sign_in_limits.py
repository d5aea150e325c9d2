from dataclasses import replace

from swingby.accounts import sign_in
from tests.support.responses import read_error
from tests.support.sign_in import SignInClient

RATE_LIMITED = (429, "rate_limited")


async def test_sixth_code_for_an_address_is_refused_with_retry_after(client, adapters):
    for _ in range(5):
        await client.fetch_code()

    response = await client.request_code("PAT@example.com")

    assert read_error(response) == RATE_LIMITED
    assert response.headers["Retry-After"] == "900"
    assert len(adapters.mailer.messages) == 5


async def test_attempt_limit_of_an_address_survives_resends_and_a_new_ip(app, client):
    for _ in range(4):
        await client.verify_wrong_codes(await client.fetch_code(), 5)
    other_client = SignInClient(app, client_ip="127.0.0.2")

    response = await other_client.verify_code(await other_client.fetch_code())

    assert read_error(response) == RATE_LIMITED


async def test_successful_sign_ins_do_not_use_up_the_code_limit(client):
    for _ in range(5):
        await client.sign_in()

    assert (await client.request_code()).status_code == 204


async def test_code_limit_per_ip_covers_every_address_of_that_ip_only(app, client, monkeypatch):
    monkeypatch.setattr(sign_in, "CODES_PER_IP", replace(sign_in.CODES_PER_IP, max_count=1))
    await client.fetch_code("lee@example.com")

    assert read_error(await client.request_code()) == RATE_LIMITED
    assert (await SignInClient(app, client_ip="127.0.0.2").request_code()).status_code == 204


async def test_attempt_limit_per_ip_covers_every_address(client, monkeypatch):
    monkeypatch.setattr(sign_in, "ATTEMPTS_PER_IP", replace(sign_in.ATTEMPTS_PER_IP, max_count=1))
    await client.verify_code("000000", "lee@example.com")

    assert read_error(await client.verify_code("000000")) == RATE_LIMITED
