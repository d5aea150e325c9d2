from collections import Counter
from enum import Enum, auto

from starlette.types import ASGIApp, Receive, Scope, Send

from swingby.core.error_handlers import build_error_response
from swingby.core.errors import ServerOverloadedError

MAX_CONCURRENT_REQUESTS = 100


class RequestKind(Enum):
    """What a request can wait for."""

    DATABASE_READ = auto()
    DATABASE_WRITE = auto()
    CARD_VAULT = auto()
    MAIL = auto()


def _classify_request(method: str, path: str) -> RequestKind:
    if method == "GET":
        return RequestKind.DATABASE_READ
    if path == "/orders" or (path.startswith("/merchant/") and path.endswith("/accept")):
        return RequestKind.CARD_VAULT
    if path == "/auth/code":
        return RequestKind.MAIL
    return RequestKind.DATABASE_WRITE


class LoadSheddingMiddleware:
    """Answers 503 at once past MAX_CONCURRENT_REQUESTS, instead of queuing until every request times out.

    Each RequestKind has its own count, so that a stalled service blocks only the requests that call it.
    uvicorn's own limit would also count idle WebSockets.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._request_counts: Counter[RequestKind] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_kind = _classify_request(scope["method"], scope["path"])
        if self._request_counts[request_kind] >= MAX_CONCURRENT_REQUESTS:
            await build_error_response(ServerOverloadedError(MAX_CONCURRENT_REQUESTS))(scope, receive, send)
            return

        self._request_counts[request_kind] += 1
        try:
            await self._app(scope, receive, send)
        finally:
            self._request_counts[request_kind] -= 1
