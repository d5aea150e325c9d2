import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import psycopg.errors
import sqlalchemy.exc
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.database import Database
from swingby.core.errors import ApiError
from swingby.core.settings import DatabaseEnvironment, load_environment

ResultT = TypeVar("ResultT")


def run_with_session(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run an operator command against DATABASE_URL; an expected failure exits with one message."""
    database = Database(load_environment(DatabaseEnvironment).database_url)

    async def run_operation() -> ResultT:
        try:
            async with database.create_session() as session:
                return await operation(session)
        finally:
            await database.close()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        raise SystemExit(str(error)) from None
    except sqlalchemy.exc.OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"cannot use the database at DATABASE_URL: {cause}") from None
    except sqlalchemy.exc.ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.UndefinedTable | psycopg.errors.UndefinedColumn):
            raise
        raise SystemExit("the database at DATABASE_URL is not migrated; run `alembic upgrade head`") from None
