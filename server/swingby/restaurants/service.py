from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User, UserRole
from swingby.accounts.service import grant_role, publish_account_change
from swingby.core.approval import ApprovalStatus, get_submitted_status
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.locking import lock_by_id
from swingby.core.text_folding import build_search_text
from swingby.restaurants.access import list_staff_user_ids
from swingby.restaurants.models import Restaurant, StaffMember
from swingby.restaurants.schemas import RestaurantCreate, RestaurantUpdate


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


async def update_restaurant(session: AsyncSession, restaurant: Restaurant, request: RestaurantUpdate) -> None:
    await lock_restaurant(session, restaurant.id)
    restaurant.sqlmodel_update(request.get_provided_fields())
    restaurant.search_text = build_search_text(restaurant.name, *restaurant.cuisines)
    await publish_restaurant_change(session, restaurant.id)
    await session.commit()


async def publish_restaurant_change(session: AsyncSession, restaurant_id: UUID) -> None:
    for user_id in await list_staff_user_ids(session, restaurant_id):
        publish_account_change(session, user_id)
