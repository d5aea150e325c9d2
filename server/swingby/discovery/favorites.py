from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.discovery.models import Favorite


async def add_favorite(session: AsyncSession, user: User, restaurant_id: UUID) -> None:
    await session.exec(
        insert(Favorite).values(user_id=user.id, restaurant_id=restaurant_id).on_conflict_do_nothing()
    )
    await session.commit()


async def remove_favorite(session: AsyncSession, user: User, restaurant_id: UUID) -> None:
    await session.exec(
        delete(Favorite).where(col(Favorite.user_id) == user.id, col(Favorite.restaurant_id) == restaurant_id)
    )
    await session.commit()
