import itertools

import pytest
from starlette.responses import StreamingResponse

from tests.support.servers import HttpStub, serve_app


@pytest.fixture(scope="module")
async def shared_http_stub():
    http_stub = HttpStub()
    async with serve_app(http_stub, lifespan="off") as address:
        http_stub.url = f"http://{address}"
        yield http_stub


@pytest.fixture
def http_stub(shared_http_stub):
    shared_http_stub.reset_state()
    return shared_http_stub


@pytest.fixture(scope="module")
async def endless_response_url():
    """The address of a server that never stops sending its response, which no per-read timeout detects."""

    async def send_endless_response(scope, receive, send):
        await StreamingResponse(itertools.repeat(b" "))(scope, receive, send)

    async with serve_app(send_endless_response, lifespan="off") as address:
        yield f"http://{address}"
