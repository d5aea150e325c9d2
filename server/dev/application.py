from email.utils import format_datetime

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.fakes import FakeAdapters
from dev.router import create_dev_router
from swingby.adapters.interfaces import Clock
from swingby.application import create_app
from swingby.core.settings import Settings


class ClockDateMiddleware:
    """Writes the Date header from the adjustable clock, because the app's countdowns follow that header."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_date(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Date"] = format_datetime(self._clock.get_time(), usegmt=True)
            await send(message)

        await self._app(scope, receive, send_with_date)


def create_dev_app(settings: Settings) -> FastAPI:
    adapters = FakeAdapters()
    app = create_app(settings, adapters)
    app.include_router(create_dev_router(app.state.runtime, adapters))
    app.add_middleware(ClockDateMiddleware, clock=adapters.clock)
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    return app
