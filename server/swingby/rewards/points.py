from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import lock_acting_user
from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.core.idempotency import find_created_row
from swingby.core.pagination import Page, PageQuery, build_page, paginate_newest_first
from swingby.core.rows import AnySelect, fetch_rows
from swingby.restaurants.access import get_visible_restaurant
from swingby.restaurants.models import Restaurant
from swingby.rewards.errors import InsufficientPointsError, PointsNotAcceptedError
from swingby.rewards.models import PointsBalance, PointsEntry
from swingby.rewards.schemas import PointsEntryResponse, PointsSource, RedemptionRequest
from swingby.rewards.stamps import change_reward_count

POINTS_PER_REWARD = 100


async def get_points_balance(session: AsyncSession, user_id: UUID) -> int:
    balance = await session.get(PointsBalance, user_id)
    return balance.points if balance else 0


async def record_points(session: AsyncSession, entry: PointsEntry) -> None:
    """Add entry to the history and to the balance. Requires the lock on its user's row."""
    balance = await session.get(PointsBalance, entry.user_id, populate_existing=True)
    balance = balance or PointsBalance(user_id=entry.user_id, points=0)
    if balance.points + entry.amount < 0:
        raise InsufficientPointsError(balance.points, -entry.amount)
    balance.points += entry.amount
    session.add_all([balance, entry])
    publish_event(session, EventType.REWARDS, entry.user_id, [entry.user_id])


async def redeem_points(context: Context, user: User, request: RedemptionRequest) -> None:
    restaurant = await get_visible_restaurant(context, user, request.restaurant_id)
    await lock_acting_user(context.session, user)
    if await find_created_row(context.session, PointsEntry, request.id, user_id=user.id):
        return
    if not restaurant.accepts_points:
        raise PointsNotAcceptedError(restaurant.id)

    entry = PointsEntry(
        id=request.id,
        user_id=user.id,
        amount=-POINTS_PER_REWARD,
        source=PointsSource.REDEMPTION,
        restaurant_id=restaurant.id,
        created_at=context.now,
    )
    await record_points(context.session, entry)
    await change_reward_count(context, user.id, restaurant.id, +1)
    await context.session.commit()


async def list_points_entries(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> Page[PointsEntryResponse]:
    giver, recipient = aliased(User), aliased(User)
    statement: AnySelect = (
        select(
            PointsEntry,
            col(Restaurant.name).label("restaurant_name"),
            col(giver.display_name).label("from_user_name"),
            col(recipient.display_name).label("to_user_name"),
        )
        .join(Restaurant)
        .outerjoin(giver, col(giver.id) == PointsEntry.from_user_id)
        .outerjoin(recipient, col(recipient.id) == PointsEntry.to_user_id)
        .where(col(PointsEntry.user_id) == user_id)
    )
    statement = paginate_newest_first(statement, query, col(PointsEntry.created_at), col(PointsEntry.id))
    return build_page(
        await fetch_rows(session, statement),
        query,
        get_sort_key=lambda row: (row.created_at, row.id),
        build_item=PointsEntryResponse.model_validate,
    )
