from dev.background_work import run_due_work
from tests.support.orders import accept_order, build_line, place_order
from tests.support.responses import read_error, read_json
from tests.support.restaurants import get_option_id, update_restaurant


async def test_receipt_lists_the_lines_amounts_and_card(owner, customer, restaurant, sized_item):
    await update_restaurant(owner, restaurant, taxRatePercent=10)
    line = build_line(sized_item, quantity=2, chosenOptions=[get_option_id(sized_item, "Large")])
    order = await place_order(customer, sized_item, lines=[line])
    await accept_order(owner, order)

    receipt = read_json(await customer.get(f"/orders/{order['id']}/receipt"))

    assert receipt["text"] == (
        "Kumo Noodle Bar\n20 W 34th St, New York\n13 January 2027, 12:00 pm\n\n"
        "2 × Chicken udon (Large): $21.00\n\n"
        "Subtotal: $21.00\nTax: $2.10\nTotal: $23.10\nPaid with the personal card ending 4242\n\n"
        f"Ordered by Sam Rivera with Swingby\nOrder {order['id']}\n"
    )


async def test_receipt_of_an_uncharged_order_returns_409(customer, placed_order):
    response = await customer.get(f"/orders/{placed_order['id']}/receipt")

    assert read_error(response) == (409, "receipt_unavailable")


async def test_mail_receipt_sends_it_to_the_users_address(customer, accepted_order, adapters, runtime):
    await customer.post(f"/orders/{accepted_order['id']}/receipt/email")
    await run_due_work(runtime)

    [message] = adapters.mailer.messages
    assert (message.to, message.subject) == (
        customer.email,
        "Your receipt from Kumo Noodle Bar, 13 January 2027",
    )
