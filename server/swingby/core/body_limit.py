from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 1 * MEGABYTE
MAX_IMPORT_BYTES = 5 * MEGABYTE
MAX_UPLOAD_BYTES = 10 * MEGABYTE
IMPORT_PATH_SUFFIXES = ("/invitations", "/menu/import")
UPLOAD_PATH_SUFFIXES = ("/photo", "/roster-preview", "/menu/import-preview")


def _get_max_body_bytes(path: str) -> int:
    if path.endswith(UPLOAD_PATH_SUFFIXES):
        return MAX_UPLOAD_BYTES
    return MAX_IMPORT_BYTES if path.endswith(IMPORT_PATH_SUFFIXES) else MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body before it is in memory.

    Starlette's own limit answers in plain text and does not name the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return

        max_bytes = _get_max_body_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            # FastAPI turns any other exception type raised while it reads a body into a 400.
            if size_bytes > max_bytes:
                raise HTTPException(413, f"request body exceeds the limit of {max_bytes // MEGABYTE} MB")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
