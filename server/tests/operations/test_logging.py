import json
import logging

import pytest

from swingby.core.request_logging import JsonFormatter
from tests.support.operations import load_operations


@pytest.fixture
def get_log_lines(caplog):
    caplog.set_level(logging.INFO, logger="swingby")
    return lambda: [
        JsonFormatter().format(record) for record in caplog.records if record.name.startswith("swingby")
    ]


async def test_request_is_logged_with_its_route_and_status(customer, placed_order, get_log_lines):
    await customer.get(f"/orders/{placed_order['id']}")

    [entry] = map(json.loads, get_log_lines())
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/orders/{order_id}", 200)


async def test_each_response_has_its_own_request_id(anonymous_client):
    responses = [await anonymous_client.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


async def test_log_of_every_operation_holds_no_code_token_address_or_coordinate(
    actors, variables, adapters, get_log_lines
):
    for operation in load_operations():
        await operation.send_request(actors, variables)

    log_text = str([json.loads(line) | {"time": None, "request_id": None} for line in get_log_lines()])
    sign_in_code = adapters.mailer.messages[0].subject[:6]
    secrets = (
        sign_in_code,
        variables["invite_code"],
        actors["customer"].token,
        "@example.com",
        str(variables["lat"]),
    )
    assert [secret for secret in secrets if secret in log_text] == []
