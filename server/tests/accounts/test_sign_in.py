import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from swingby.accounts.errors import InvalidCodeError
from swingby.accounts.models import AuthSession, SignInCode, User
from swingby.accounts.schemas import SignInRequest
from swingby.accounts.sign_in import sign_in
from swingby.adapters.errors import MailUnavailableError, RecipientRejectedError
from tests.support.faults import fail_next_call
from tests.support.responses import read_error, read_json
from tests.support.sign_in import EMAIL
from tests.support.table_rows import list_rows

INVALID_CODE = (401, "invalid_code")
MAIL_OUTAGE = MailUnavailableError("SMTP delivery failed: TimeoutError")


def set_random_numbers(monkeypatch, *numbers):
    remaining_numbers = iter(numbers)
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: next(remaining_numbers))


async def test_sign_in_creates_a_customer_with_no_display_name(client):
    user = (await client.sign_in())["user"]

    assert (user["email"], user["role"], user["displayName"]) == (EMAIL, "customer", "")


async def test_sign_in_to_an_existing_account_returns_its_user(client, customer):
    user = (await client.sign_in(customer.email.upper()))["user"]

    assert user["id"] == customer.user_id


async def test_request_code_creates_no_user(client, runtime):
    await client.fetch_code()

    assert await list_rows(runtime, User) == []


async def test_request_code_does_not_store_the_code(client, runtime, monkeypatch):
    set_random_numbers(monkeypatch, 987654)

    await client.fetch_code()

    [stored_code] = await list_rows(runtime, SignInCode)
    assert "987654" not in stored_code.model_dump_json()


async def test_stored_code_hash_depends_on_the_secret_key(client, runtime):
    code = await client.fetch_code()
    other_runtime = replace(runtime, settings=replace(runtime.settings, secret_key="k" * 32))

    async with other_runtime.open_context() as context:
        with pytest.raises(InvalidCodeError):
            await sign_in(context, SignInRequest(email=EMAIL, code=code), "127.0.0.1")


async def test_code_keeps_its_leading_zeros(client, monkeypatch):
    set_random_numbers(monkeypatch, 4217)

    assert await client.fetch_code() == "004217"
    assert (await client.verify_code("004217")).status_code == 200


async def test_address_is_trimmed_and_case_insensitive(client, runtime):
    code = await client.fetch_code(" Pat@Example.com ")

    read_json(await client.verify_code(code, "pat@example.com"))

    assert [user.email for user in await list_rows(runtime, User)] == ["pat@example.com"]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(client, clock, age_seconds, expected_status):
    code = await client.fetch_code()
    clock.advance_time(timedelta(seconds=age_seconds))

    assert (await client.verify_code(code)).status_code == expected_status


async def test_code_works_once(client):
    code = await client.fetch_code()
    read_json(await client.verify_code(code))

    assert read_error(await client.verify_code(code)) == INVALID_CODE


async def test_code_verified_twice_concurrently_creates_one_session(client, runtime):
    code = await client.fetch_code()

    responses = await asyncio.gather(client.verify_code(code), client.verify_code(code))

    assert sorted(response.status_code for response in responses) == [200, 401]
    assert len(await list_rows(runtime, AuthSession)) == 1


async def test_code_of_another_address_is_invalid(client, monkeypatch):
    set_random_numbers(monkeypatch, 1, 2)
    await client.fetch_code()
    other_code = await client.fetch_code("lee@example.com")

    assert read_error(await client.verify_code(other_code)) == INVALID_CODE


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_five_wrong_attempts_invalidate_the_code(client, attempt_count, expected_status):
    code = await client.fetch_code()
    await client.verify_wrong_codes(code, attempt_count)

    assert (await client.verify_code(code)).status_code == expected_status


async def test_resend_invalidates_the_previous_code(client, monkeypatch):
    set_random_numbers(monkeypatch, 1, 2)
    previous_code = await client.fetch_code()
    await client.fetch_code()

    assert read_error(await client.verify_code(previous_code)) == INVALID_CODE


async def test_resend_after_five_wrong_attempts_gives_a_valid_code(client):
    await client.verify_wrong_codes(await client.fetch_code(), 5)

    assert (await client.verify_code(await client.fetch_code())).status_code == 200


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [(MAIL_OUTAGE, (503, "mail_unavailable")), (RecipientRejectedError("550"), (422, "email_rejected"))],
)
async def test_request_code_reports_a_mail_failure(client, adapters, error, expected_error):
    fail_next_call(adapters.mailer, "send_mail", error)

    assert read_error(await client.request_code()) == expected_error


async def test_failed_resend_leaves_the_previous_code_valid(client, adapters):
    code = await client.fetch_code()
    fail_next_call(adapters.mailer, "send_mail", MAIL_OUTAGE)
    await client.request_code()

    assert (await client.verify_code(code)).status_code == 200


async def test_responses_are_the_same_for_known_and_unknown_addresses(client, customer, monkeypatch):
    set_random_numbers(monkeypatch, 1, 2)

    async def record_responses(email):
        responses = [await client.request_code(email), await client.verify_code("999999", email)]
        for response in responses:
            del response.headers["X-Request-ID"]
        return [(response.status_code, response.headers, response.content) for response in responses]

    assert await record_responses(customer.email) == await record_responses("unknown@example.com")


@pytest.mark.parametrize(
    "email",
    [
        "",
        "pat",
        "pat@example.com, lee@example.com",
        "pat@example.com\r\nBcc: lee@example.com",
        "=?utf-8?q?lee?=@example.com",
        f"{'p' * 250}@example.com",
    ],
)
async def test_request_code_refuses_a_malformed_address(client, adapters, email):
    assert read_error(await client.request_code(email)) == (422, "validation_failed")
    assert adapters.mailer.messages == []


@pytest.mark.parametrize("code", ["4217", "1234567", "12345a", "١٢٣٤٥٦", 123456])
async def test_verify_code_refuses_anything_but_six_digits(client, code):
    assert read_error(await client.verify_code(code)) == (422, "validation_failed")


async def test_cleanup_job_deletes_only_expired_codes(client, clock, runtime):
    await client.fetch_code("lee@example.com")
    clock.advance_time(timedelta(minutes=10))
    await client.fetch_code()

    await run_due_work(runtime)

    assert [code.email for code in await list_rows(runtime, SignInCode)] == [EMAIL]
