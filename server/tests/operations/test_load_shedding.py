import asyncio

import pytest

from swingby.core import load_shedding
from tests.support.faults import block_next_call
from tests.support.orders import build_cart, place_order
from tests.support.responses import read_error


@pytest.fixture
async def finish_checkout(customer, menu_item, card_vault, monkeypatch):
    """Occupy all write capacity with a checkout that waits for the vault."""
    monkeypatch.setattr(load_shedding, "MAX_CONCURRENT_REQUESTS", 1)
    authorization = block_next_call(card_vault, "authorize")
    checkout = asyncio.create_task(place_order(customer, menu_item))
    await authorization.has_started.wait()

    async def release_and_wait():
        authorization.may_return.set()
        await checkout

    yield release_and_wait
    await release_and_wait()


async def test_write_past_capacity_returns_503(customer, menu_item, finish_checkout):
    assert read_error(await customer.post("/orders/quote", json=build_cart(menu_item))) == (
        503,
        "server_overloaded",
    )


async def test_reads_continue_while_writes_wait_for_the_vault(customer, restaurant, finish_checkout):
    assert (await customer.get(f"/restaurants/{restaurant['id']}/menu")).status_code == 200


async def test_capacity_returns_when_requests_finish(customer, menu_item, finish_checkout):
    await finish_checkout()

    assert (await customer.post("/orders/quote", json=build_cart(menu_item))).status_code == 200
