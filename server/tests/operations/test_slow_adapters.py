import asyncio

import pytest

from dev.background_work import run_due_work
from tests.support.faults import block_next_call
from tests.support.orders import accept_order, cancel_order, place_order
from tests.support.restaurants import ORIGIN
from tests.support.servers import wait_for_result
from tests.support.sign_in import SignInClient


@pytest.fixture
def actions_by_name(app, owner, customer, company, menu_item, placed_order):
    return {
        "place_order": lambda: place_order(customer, menu_item),
        "accept_order": lambda: accept_order(owner, placed_order),
        "cancel_order": lambda: cancel_order(customer, placed_order),
        "request_code": SignInClient(app).fetch_code,
        "invite_member": lambda: company.invite_people("lee@example.com"),
    }


@pytest.fixture(
    autouse=True,
    params=[
        ("place_order", "card_vault", "authorize"),
        ("accept_order", "card_vault", "capture"),
        ("cancel_order", "card_vault", "void"),
        ("request_code", "mailer", "send_mail"),
        ("invite_member", "mailer", "send_mail"),
        ("accept_order", "push_service", "send_push"),
    ],
    ids="-".join,
)
async def blocked_adapter_call(request, runtime, adapters, actions_by_name):
    """An action, or the outbox task that it enqueued, waits for an adapter throughout the test."""
    action_name, adapter_name, method_name = request.param
    await run_due_work(runtime)
    blocked_call = block_next_call(getattr(adapters, adapter_name), method_name)

    async def run_action():
        await actions_by_name[action_name]()
        await run_due_work(runtime)

    action_task = asyncio.create_task(run_action())
    await wait_for_result(blocked_call.has_started.wait())
    yield
    blocked_call.may_return.set()
    await action_task


async def test_blocked_adapter_call_holds_no_database_connection(runtime):
    engines = (runtime.database.read_engine, runtime.database.write_engine)

    assert [engine.pool.checkedout() for engine in engines] == [0, 0]


async def test_browsing_continues_during_a_blocked_adapter_call(customer, restaurant):
    paths = ("/restaurants", f"/restaurants/{restaurant['id']}/menu", "/orders")

    responses = [await wait_for_result(customer.get(path, params=ORIGIN)) for path in paths]

    assert [response.status_code for response in responses] == [200, 200, 200]
