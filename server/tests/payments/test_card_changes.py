import pytest

from dev.background_work import run_due_work
from tests.support.orders import accept_order, build_order_request
from tests.support.payments import summarize_payments
from tests.support.responses import read_error, read_items
from tests.support.users import add_card


@pytest.fixture
async def default_card_path(customer):
    [card] = read_items(await customer.get("/payment-methods"))
    return f"/payment-methods/{card['id']}"


async def list_default_card_digits(client):
    return [card["last4"] for card in read_items(await client.get("/payment-methods")) if card["isDefault"]]


async def test_set_default_replaces_the_previous_default(customer):
    card = await add_card(customer, "1881")

    await customer.patch(f"/payment-methods/{card['id']}", json={"isDefault": True})

    assert await list_default_card_digits(customer) == ["1881"]


async def test_set_default_on_the_default_card_keeps_it(customer, default_card_path):
    await customer.patch(default_card_path, json={"isDefault": True})

    assert await list_default_card_digits(customer) == ["4242"]


async def test_deleted_card_leaves_the_wallet(customer, default_card_path):
    await customer.delete(default_card_path)

    assert read_items(await customer.get("/payment-methods")) == []


async def test_deleting_the_default_card_promotes_no_other(customer, default_card_path, menu_item):
    await add_card(customer, "1881")
    await customer.delete(default_card_path)

    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == (409, "payment_method_required")


async def test_delete_of_another_users_card_returns_404(other_customer, default_card_path):
    assert read_error(await other_customer.delete(default_card_path)) == (404, "not_found")


async def test_vault_token_is_kept_while_an_authorization_is_open(
    customer, default_card_path, placed_order, card_vault, runtime
):
    await customer.delete(default_card_path)
    await run_due_work(runtime)

    assert card_vault.deleted_refs == set()


async def test_authorization_on_a_deleted_card_is_captured(
    owner, customer, default_card_path, placed_order, card_vault
):
    await customer.delete(default_card_path)

    await accept_order(owner, placed_order)

    assert summarize_payments(card_vault) == [(1000, "captured")]


async def test_vault_token_is_deleted_once_no_authorization_is_open(
    customer, default_card_path, accepted_order, card_vault, runtime
):
    await customer.delete(default_card_path)
    await run_due_work(runtime)

    assert card_vault.deleted_refs == {card_vault.payments[0].provider_ref}


async def test_new_card_replaces_an_expired_default(owner):
    await add_card(owner, expMonth=12, expYear=2026)

    await add_card(owner, "1881")

    assert await list_default_card_digits(owner) == ["1881"]
