from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from swingby.accounts.authentication import CurrentUser
from swingby.accounts.models import User, UserRole
from swingby.core.approval import ApprovalStatus
from swingby.core.context import Context, RequestContext
from swingby.core.errors import NotFoundError, OwnerRequiredError
from swingby.restaurants.models import Restaurant, StaffMember


@dataclass(frozen=True)
class StaffAccess:
    restaurant: Restaurant
    is_owner: bool

    def require_owner(self) -> None:
        if not self.is_owner:
            raise OwnerRequiredError("restaurant", self.restaurant.id)


def _select_staff_accesses(user: User) -> Select[Restaurant, bool]:
    return select(Restaurant, StaffMember.is_owner).join(StaffMember).where(StaffMember.user_id == user.id)


async def list_staff_accesses(session: AsyncSession, user: User) -> list[StaffAccess]:
    if user.role is not UserRole.STAFF:
        return []
    statement = _select_staff_accesses(user).order_by(col(Restaurant.created_at))
    return [StaffAccess(*row) for row in await session.exec(statement)]


async def get_staff_access(context: RequestContext, user: CurrentUser, restaurant_id: UUID) -> StaffAccess:
    """Require both the staff role and membership of restaurant_id."""
    statement = _select_staff_accesses(user).where(Restaurant.id == restaurant_id)
    row = (await context.session.exec(statement)).first()
    if row is None or user.role is not UserRole.STAFF:
        raise NotFoundError("restaurant", restaurant_id)
    return StaffAccess(*row)


CurrentStaffAccess = Annotated[StaffAccess, Depends(get_staff_access)]


async def get_owned_restaurant(access: CurrentStaffAccess) -> Restaurant:
    access.require_owner()
    return access.restaurant


OwnedRestaurant = Annotated[Restaurant, Depends(get_owned_restaurant)]


async def get_visible_restaurant(context: Context, user: User, restaurant_id: UUID) -> Restaurant:
    """Return an approved restaurant to anyone, and any other only to its staff."""
    restaurant = await context.session.get(Restaurant, restaurant_id)
    if restaurant and restaurant.status is ApprovalStatus.APPROVED:
        return restaurant
    return (await get_staff_access(context, user, restaurant_id)).restaurant


async def list_staff_user_ids(session: AsyncSession, restaurant_id: UUID) -> Sequence[UUID]:
    statement = select(StaffMember.user_id).where(StaffMember.restaurant_id == restaurant_id)
    return (await session.exec(statement)).all()
