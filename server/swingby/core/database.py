from sqlalchemy import URL, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 8
POOL_TIMEOUT_SECONDS = 5
CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _create_engine(database_url: str, isolation_level: str) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Bound parameters hold personal data, and exception text reaches the log.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "connect", _configure_connection)
    return engine


def _configure_connection(connection: DBAPIConnection, _record: object) -> None:
    # JSON built in SQL has times in the session's zone. JIT compilation takes longer than any query here.
    connection.cursor().execute("SET timezone = 'UTC'; SET jit = off")
    connection.commit()


class Database:
    """Two connection pools, so that reads skip BEGIN and never queue behind row locks."""

    def __init__(self, database_url: str) -> None:
        self.read_engine = _create_engine(database_url, "AUTOCOMMIT")
        self.write_engine = _create_engine(database_url, "READ COMMITTED")

    def create_session(self, *, is_read_only: bool = False) -> AsyncSession:
        return AsyncSession(self.read_engine if is_read_only else self.write_engine, expire_on_commit=False)

    async def close(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()
