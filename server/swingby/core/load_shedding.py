from starlette.types import ASGIApp, Receive, Scope, Send

from swingby.core.error_handlers import build_error_response
from swingby.core.errors import ServerOverloadedError

MAX_CONCURRENT_REQUESTS = 100


class LoadSheddingMiddleware:
    """Answers 503 at once past MAX_CONCURRENT_REQUESTS, instead of queuing until every request times out.

    Reads and writes are counted apart, so that checkouts waiting for a slow vault do not block browsing.
    uvicorn's own limit would also count idle WebSockets.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._request_counts = {"read": 0, "write": 0}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_kind = "read" if scope["method"] == "GET" else "write"
        if self._request_counts[request_kind] >= MAX_CONCURRENT_REQUESTS:
            await build_error_response(ServerOverloadedError(MAX_CONCURRENT_REQUESTS))(scope, receive, send)
            return

        self._request_counts[request_kind] += 1
        try:
            await self._app(scope, receive, send)
        finally:
            self._request_counts[request_kind] -= 1
