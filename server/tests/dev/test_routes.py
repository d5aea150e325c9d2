from datetime import datetime, timedelta

import pytest

from dev.application import create_dev_app
from tests.support.orders import get_order
from tests.support.responses import read_items, read_json


@pytest.fixture
async def app(app):
    """Replaces the app behind every client fixture with the dev server's."""
    dev_app = create_dev_app(app.state.runtime.settings)
    yield dev_app
    await dev_app.state.runtime.database.close()


async def advance_clock_past_acceptance_timeout(client, order):
    now = datetime.fromisoformat(order["createdAt"]) + timedelta(minutes=11)
    read_json(await client.put("/dev/clock", json={"now": now.isoformat()}))


async def test_mail_route_lists_the_mail_of_one_address_newest_first(anonymous_client, runtime):
    for email in ("pat@example.com", "lee@example.com", "pat@example.com"):
        await anonymous_client.post("/auth/code", json={"email": email})

    items = read_items(await anonymous_client.get("/dev/mail", params={"to": "Pat@Example.com"}))

    first_message, _, last_message = runtime.adapters.mailer.messages
    assert items == [vars(last_message), vars(first_message)]


@pytest.mark.usefixtures("accepted_order")
async def test_payments_route_lists_amounts_and_states(anonymous_client):
    [payment] = read_items(await anonymous_client.get("/dev/payments"))

    assert (payment["amountCents"], payment["state"]) == (1000, "captured")


async def test_clock_route_runs_the_jobs_that_became_due(customer, placed_order):
    await advance_clock_past_acceptance_timeout(customer, placed_order)

    assert (await get_order(customer, placed_order))["state"] == "rejected"


async def test_pushes_route_lists_the_pushes_of_a_token(customer, placed_order):
    await advance_clock_past_acceptance_timeout(customer, placed_order)

    [push] = read_items(await customer.get("/dev/pushes", params={"token": customer.device_token}))

    assert push["data"] == {"type": "order_rejected", "orderId": placed_order["id"]}


async def test_date_header_follows_the_clock(anonymous_client):
    response = await anonymous_client.put("/dev/clock", json={"now": "2030-06-01T12:00:00-04:00"})

    assert response.headers["Date"].startswith("Sat, 01 Jun 2030 16:")
