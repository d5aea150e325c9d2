"""A restaurant's approval status, which decides whether it is listed."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.approval import ApprovalStatus, get_submitted_status
from swingby.core.context import Context
from swingby.core.locking import lock_rows
from swingby.restaurants.models import Restaurant, StaffMember
from swingby.restaurants.service import lock_restaurant, publish_restaurant_change


async def submit_restaurant(context: Context, restaurant: Restaurant) -> None:
    """Hand a draft to the operator for review. Any other status stays as it is."""
    await lock_restaurant(context.session, restaurant.id)
    if restaurant.status is ApprovalStatus.DRAFT:
        await set_restaurant_status(context.session, restaurant.id, get_submitted_status(context.settings))


async def list_restaurants(session: AsyncSession, status: ApprovalStatus | None) -> Sequence[Restaurant]:
    statement = select(Restaurant).order_by(col(Restaurant.created_at))
    if status:
        statement = statement.where(Restaurant.status == status)
    return (await session.exec(statement)).all()


async def set_restaurant_status(
    session: AsyncSession, restaurant_id: UUID, status: ApprovalStatus
) -> Restaurant:
    restaurant = await lock_restaurant(session, restaurant_id)
    restaurant.status = status
    await publish_restaurant_change(session, restaurant_id)
    await session.commit()
    return restaurant


async def suspend_solely_owned_restaurants(session: AsyncSession, owner: User) -> None:
    ownerships = select(StaffMember.restaurant_id).where(StaffMember.is_owner)
    statement = select(Restaurant).where(
        col(Restaurant.id).in_(ownerships.where(StaffMember.user_id == owner.id))
    )
    for restaurant in await lock_rows(session, statement.order_by(col(Restaurant.id))):
        other_ownerships = ownerships.where(
            StaffMember.restaurant_id == restaurant.id, StaffMember.user_id != owner.id
        )
        if not (await session.exec(other_ownerships)).first():
            restaurant.status = ApprovalStatus.SUSPENDED
            await publish_restaurant_change(session, restaurant.id)
