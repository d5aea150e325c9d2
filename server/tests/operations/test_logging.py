import json
import logging

import httpx
import pytest
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from swingby.core.json_logging import JsonFormatter
from swingby.notifications.mail import SendMailTask
from swingby.orders.models import Order
from tests.support.faults import fail_next_call
from tests.support.operations import load_operations


def format_logged_exception(error):
    record = logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)})
    return json.loads(JsonFormatter().format(record))["exception"]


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


async def test_500_response_has_the_request_id_of_its_log_entry(app, adapters, get_log_lines):
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app, raise_app_exceptions=False))
    fail_next_call(adapters.mailer, "send_mail", RuntimeError())

    response = await client.post("http://api.test/auth/code", json={"email": "pat@example.com"})

    [entry] = map(json.loads, get_log_lines())
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-ID"])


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


async def test_logged_sql_error_names_the_constraint_without_the_row(runtime, customer, placed_order):
    async with runtime.open_context() as context:
        with pytest.raises(IntegrityError, match=customer.user_id) as error_info:
            await context.session.exec(update(Order).values(total_cents=1))

    exception_text = format_logged_exception(error_info.value)

    assert "amounts_add_up" in exception_text
    assert customer.user_id not in exception_text


def test_logged_validation_error_has_its_type_and_stack_without_the_input():
    payload = {"message": "pat@example.com"}
    with pytest.raises(ValidationError, match="pat@") as error_info:
        SendMailTask.model_validate(payload)

    exception_text = format_logged_exception(ExceptionGroup("task group failed", [error_info.value]))

    assert f'ValidationError\n  File "{__file__}"' in exception_text
    assert "pat@" not in exception_text
