"""No request makes the server fail. An unhandled exception propagates through the test client."""

import json
from contextlib import asynccontextmanager
from urllib.parse import urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from sqlmodel.ext.asyncio.session import AsyncSession

from tests.support.operations import load_operations

EXAMPLES_PER_OPERATION = 6
MALFORMED_VALUES = ("a\0b", "\ud800", float("nan"), 10**30, -1, "", None)


@asynccontextmanager
async def roll_back_afterwards(runtime):
    """Run the block's requests in one transaction and undo it, so that the operation table stays valid."""
    async with runtime.database.write_engine.connect() as connection:
        await connection.begin()

        def create_session(**_options):
            return AsyncSession(connection, expire_on_commit=False, join_transaction_mode="create_savepoint")

        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(runtime.database, "create_session", create_session)
            yield


async def find_server_errors(runtime, actors, variables, generate_requests):
    """Send the requests that generate_requests derives from the first valid request of each route."""
    failures = []
    visited_routes = set()
    for operation in load_operations():
        if operation.route not in visited_routes:
            visited_routes.add(operation.route)
            async with roll_back_afterwards(runtime):
                for request in generate_requests(operation.route, operation.build_request(variables)):
                    response = await send_raw_request(actors[operation.actor], request)
                    if response.is_server_error:
                        failures.append((request, response.text))
        await operation.send_request(actors, variables)
    return failures


async def send_raw_request(client, request):
    """Encode request here, because httpx refuses NaN and lone surrogates."""
    url = f"{request['url']}?{urlencode(request['params'], doseq=True, errors='surrogatepass')}"
    if request["json"] is None:
        return await client.request(request["method"], url, files=request["files"])
    headers = {"Content-Type": "application/json"}
    return await client.request(request["method"], url, content=json.dumps(request["json"]), headers=headers)


def replace_each_value(value):
    """Yield copies of value in which one scalar, at any depth, is malformed."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: replacement} for replacement in replace_each_value(child))
    elif isinstance(value, list):
        yield from ([replacement, *value[1:]] for replacement in replace_each_value(value[0]))
    else:
        yield from MALFORMED_VALUES


def draw_examples(strategy):
    examples = []

    @settings(
        max_examples=EXAMPLES_PER_OPERATION, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


@pytest.fixture(scope="module")
def get_api_operation(shared_app):
    schema = schemathesis.openapi.from_dict(shared_app.openapi())
    return lambda route: schema[route.split()[1]][route.split()[0]]


async def test_requests_generated_from_the_schema_cause_no_server_error(
    runtime, actors, variables, get_api_operation
):
    def generate_requests(route, request):
        for case in draw_examples(get_api_operation(route).as_strategy(headers={})):
            yield request | {"params": case.query, "json": None if request["json"] is None else case.body}

    assert await find_server_errors(runtime, actors, variables, generate_requests) == []


async def test_malformed_value_in_a_valid_request_causes_no_server_error(
    runtime, actors, variables, get_api_operation
):
    def generate_requests(route, request):
        for parameter in get_api_operation(route).query:
            yield from (
                request | {"params": request["params"] | {parameter.name: value}}
                for value in MALFORMED_VALUES
            )
        yield from (request | {"json": body} for body in replace_each_value(request["json"] or {}))

    assert await find_server_errors(runtime, actors, variables, generate_requests) == []
