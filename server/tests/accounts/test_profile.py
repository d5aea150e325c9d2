import pytest

from tests.support.responses import read_error, read_json


async def test_get_account_returns_the_user_and_the_currency(customer):
    expected_fields = {
        "id": customer.user_id,
        "email": customer.email,
        "displayName": "Sam Rivera",
        "role": "customer",
        "createdAt": "2027-01-13T17:00:00Z",
        "currency": "USD",
    }

    assert read_json(await customer.get("/account")).items() >= expected_fields.items()


@pytest.mark.parametrize("name", ["Zoë O'Neil", "李 🍜", "'); DROP TABLE users; --", "n" * 50])
async def test_update_account_saves_the_trimmed_display_name(customer, name):
    read_json(await customer.patch("/account", json={"displayName": f" {name} "}))

    assert read_json(await customer.get("/account"))["displayName"] == name


@pytest.mark.parametrize("name", ["", "   ", None, "n" * 51, "Sam\nRivera"])
async def test_update_account_refuses_an_invalid_display_name(customer, name):
    response = await customer.patch("/account", json={"displayName": name})

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("body", [{}, {"role": "admin", "email": "lee@example.com"}])
async def test_update_account_without_an_editable_field_changes_nothing(customer, body):
    account = read_json(await customer.get("/account"))

    assert read_json(await customer.patch("/account", json=body)) == account
