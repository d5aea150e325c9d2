import asyncio

from tests.support.responses import read_error, read_items, read_json
from tests.support.users import add_card, build_card_request


async def list_default_flags(client):
    return [card["isDefault"] for card in read_items(await client.get("/payment-methods"))]


async def test_second_card_does_not_become_the_default(customer):
    assert (await add_card(customer, "1881"))["isDefault"] is False


async def test_two_first_cards_added_concurrently_give_one_default(owner):
    await asyncio.gather(add_card(owner), add_card(owner))

    assert sorted(await list_default_flags(owner)) == [False, True]


async def test_payment_method_response_omits_the_provider_ref(customer):
    request = build_card_request()

    response = await customer.post("/payment-methods", json=request)

    assert request["providerRef"] not in response.text


async def test_add_payment_method_repeated_returns_the_saved_card(customer):
    request = build_card_request()
    first_card = read_json(await customer.post("/payment-methods", json=request))

    assert read_json(await customer.post("/payment-methods", json=request)) == first_card


async def test_add_payment_method_with_another_users_provider_ref_returns_409(customer, other_customer):
    request = build_card_request()
    await customer.post("/payment-methods", json=request)

    response = await other_customer.post("/payment-methods", json=request)

    assert read_error(response) == (409, "card_already_saved")
