from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User, UserRole
from swingby.accounts.service import grant_role, publish_account_change
from swingby.core.approval import ApprovalStatus, get_submitted_status
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.locking import lock_by_id, lock_rows
from swingby.core.text_folding import build_search_text
from swingby.media.storage import save_photo
from swingby.restaurants.access import StaffAccess, list_staff_user_ids
from swingby.restaurants.availability import get_availability
from swingby.restaurants.models import Restaurant, StaffMember
from swingby.restaurants.schemas import (
    MerchantRestaurantResponse,
    RestaurantCreate,
    RestaurantSettings,
    RestaurantUpdate,
)


async def lock_restaurant(session: AsyncSession, restaurant_id: UUID) -> Restaurant:
    """Lock the row that guards the restaurant's menu, slots and pickup codes."""
    restaurant = await lock_by_id(session, Restaurant, restaurant_id)
    if restaurant is None:
        raise NotFoundError("restaurant", restaurant_id)
    return restaurant


async def create_restaurant(context: Context, owner: User, request: RestaurantCreate) -> Restaurant:
    await grant_role(context.session, owner, UserRole.STAFF)
    restaurant = Restaurant(
        **{name: value for name, value in request if name != "is_draft"},
        search_text=build_search_text(request.name, *request.cuisines),
        status=ApprovalStatus.DRAFT if request.is_draft else get_submitted_status(context.settings),
        created_at=context.now,
    )
    context.session.add(restaurant)
    await context.session.flush()
    context.session.add(StaffMember(restaurant_id=restaurant.id, user_id=owner.id, is_owner=True))
    await context.session.commit()
    return restaurant


async def submit_restaurant(context: Context, restaurant: Restaurant) -> None:
    """Hand a draft to the operator for review. Any other status stays as it is."""
    await lock_restaurant(context.session, restaurant.id)
    if restaurant.status is ApprovalStatus.DRAFT:
        await set_restaurant_status(context.session, restaurant.id, get_submitted_status(context.settings))


async def update_restaurant(session: AsyncSession, restaurant: Restaurant, request: RestaurantUpdate) -> None:
    await lock_restaurant(session, restaurant.id)
    restaurant.sqlmodel_update(request.get_provided_fields())
    restaurant.search_text = build_search_text(restaurant.name, *restaurant.cuisines)
    await publish_restaurant_change(session, restaurant.id)
    await session.commit()


async def set_restaurant_photo(context: Context, restaurant: Restaurant, content: bytes | None) -> None:
    await context.release_connection()
    restaurant.photo = (
        None if content is None else await save_photo(context.settings.media_directory, content)
    )
    await context.session.commit()


async def list_staff_accesses(session: AsyncSession, user: User) -> list[StaffAccess]:
    if user.role is not UserRole.STAFF:
        return []
    statement = (
        select(Restaurant, StaffMember.is_owner)
        .join(StaffMember)
        .where(StaffMember.user_id == user.id)
        .order_by(col(Restaurant.created_at))
    )
    return [StaffAccess(*row) for row in await session.exec(statement)]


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


async def publish_restaurant_change(session: AsyncSession, restaurant_id: UUID) -> None:
    for user_id in await list_staff_user_ids(session, restaurant_id):
        publish_account_change(session, user_id)


def build_merchant_response(access: StaffAccess, now: datetime) -> MerchantRestaurantResponse:
    return MerchantRestaurantResponse(
        **RestaurantSettings.read_fields(access.restaurant),
        **dict(get_availability(access.restaurant, now)),
        is_owner=access.is_owner,
    )
