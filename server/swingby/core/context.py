from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.adapters.interfaces import Adapters
from swingby.core.database import Database
from swingby.core.settings import Settings


@dataclass(frozen=True)
class Context:
    """What a service function needs for one request, job or outbox task."""

    session: AsyncSession
    settings: Settings
    adapters: Adapters

    @property
    def now(self) -> datetime:
        return self.adapters.clock.get_time()

    async def release_connection(self) -> None:
        """Return the connection to the pool before slow work. The transaction must have only read."""
        await self.session.commit()


@dataclass(frozen=True)
class Runtime:
    """The resources that live as long as the process."""

    settings: Settings
    adapters: Adapters
    database: Database

    @asynccontextmanager
    async def open_context(self, *, is_read_only: bool = False) -> AsyncIterator[Context]:
        """Yield a context; whatever it has not committed on exit is rolled back."""
        async with self.database.create_session(is_read_only=is_read_only) as session:
            yield Context(session, self.settings, self.adapters)


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.open_context(is_read_only=request.method == "GET") as context:
        yield context


RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
