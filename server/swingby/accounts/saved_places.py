from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import PlaceKind, SavedPlace, User
from swingby.accounts.schemas import SavedPlaceRequest


async def list_saved_places(session: AsyncSession, user: User) -> Sequence[SavedPlace]:
    statement = select(SavedPlace).where(SavedPlace.user_id == user.id).order_by(col(SavedPlace.kind))
    return (await session.exec(statement)).all()


async def save_place(
    session: AsyncSession, user: User, kind: PlaceKind, request: SavedPlaceRequest
) -> SavedPlace:
    values = request.model_dump() | {"label": request.label or kind.title()}
    result = await session.exec(
        insert(SavedPlace)
        .values(id=uuid4(), user_id=user.id, kind=kind, **values)
        .on_conflict_do_update(index_elements=["user_id", "kind"], set_=values)
        .returning(SavedPlace)
    )
    saved_place: SavedPlace = result.scalar_one()
    await session.commit()
    return saved_place


async def delete_saved_place(session: AsyncSession, user: User, kind: PlaceKind) -> None:
    await session.exec(
        delete(SavedPlace).where(col(SavedPlace.user_id) == user.id, col(SavedPlace.kind) == kind)
    )
    await session.commit()
