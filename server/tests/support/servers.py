"""Real servers on loopback ports."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

LOOPBACK_HOST = "127.0.0.1"
# For a call that never completes, so that the result does not depend on the value.
SHORT_TIMEOUT_SECONDS = 0.05
# Turns a hang into a failure; a passing test never waits for it.
HANG_TIMEOUT_SECONDS = 20


async def wait_for_result(awaitable):
    return await asyncio.wait_for(awaitable, HANG_TIMEOUT_SECONDS)


@asynccontextmanager
async def serve_app(app, lifespan="on"):
    """Yield the host:port of app under uvicorn. Connections wait in the backlog until it has started."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan=lifespan, log_config=None, access_log=False))
    with socket.create_server((LOOPBACK_HOST, 0)) as listening_socket:
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"{LOOPBACK_HOST}:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await wait_for_result(server_task)


@contextmanager
def reserve_closed_port():
    """Yield a host:port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield f"{LOOPBACK_HOST}:{bound_socket.getsockname()[1]}"


class HttpStub:
    """An ASGI app that records each request and answers it with self.response."""

    def __init__(self):
        self.url = None
        self.reset_state()

    def reset_state(self):
        self.requests = []
        self.response = Response()

    def set_json_response(self, status_code, body):
        self.response = JSONResponse(body, status_code)

    async def __call__(self, scope, receive, send):
        request, response = Request(scope, receive), self.response
        self.requests.append(request)
        await request.body()
        await response(scope, receive, send)
