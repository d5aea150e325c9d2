from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.addresses import seed_addresses
from dev.seed.company import seed_company
from dev.seed.restaurants import seed_restaurants
from dev.seed.teams import seed_team
from dev.seed.users import seed_customers
from swingby.core.context import Context, Runtime
from swingby.restaurants.models import Restaurant


async def seed_database(runtime: Runtime, photo_directory: Path | None) -> None:
    """Add the sample data in one transaction, unless the database already has a restaurant."""
    async with _open_atomic_context(runtime) as context:
        if await _has_restaurant(context.session):
            return
        _validate_photo_directory(photo_directory)
        print("Seeding the database", flush=True)
        await seed_addresses(context)
        await seed_restaurants(context, photo_directory)
        customers = await seed_customers(context)
        await seed_team(context, customers)
        # The first customer stays without a company, to show the app as a private user sees it.
        await seed_company(context, customers[1:])


@asynccontextmanager
async def _open_atomic_context(runtime: Runtime) -> AsyncIterator[Context]:
    """Yield a context in which the commits of service functions take effect only on a successful exit."""
    async with (
        runtime.database.write_engine.begin() as connection,
        AsyncSession(connection, expire_on_commit=False, join_transaction_mode="rollback_only") as session,
    ):
        yield Context(session, runtime.settings, runtime.adapters)
        await session.commit()


async def _has_restaurant(session: AsyncSession) -> bool:
    return (await session.exec(select(Restaurant.id).limit(1))).first() is not None


def _validate_photo_directory(photo_directory: Path | None) -> None:
    # The seed runs once, so a mistyped path would otherwise leave this database without photos.
    if photo_directory is not None and not photo_directory.is_dir():
        raise NotADirectoryError(f"SEED_PHOTO_DIRECTORY={photo_directory} is not a directory")
