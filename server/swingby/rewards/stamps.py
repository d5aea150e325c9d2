"""Stamp cards. Every function that changes one requires the lock on its user's row."""

from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary
from swingby.rewards.models import StampCard
from swingby.rewards.schemas import StampCardResponse, StampOutcome


async def _get_card_for_update(context: Context, user_id: UUID, restaurant_id: UUID) -> StampCard:
    card = await context.session.get(StampCard, (user_id, restaurant_id), populate_existing=True)
    card = card or StampCard(user_id=user_id, restaurant_id=restaurant_id, updated_at=context.now)
    card.updated_at = context.now
    context.session.add(card)
    publish_event(context.session, EventType.REWARDS, user_id, [user_id])
    return card


async def add_stamp(context: Context, user_id: UUID, restaurant: Restaurant) -> StampOutcome:
    card = await _get_card_for_update(context, user_id, restaurant.id)
    card.stamps += 1
    if card.stamps < restaurant.stamps_for_reward:
        return StampOutcome.STAMP_ADDED
    card.stamps = 0
    card.rewards_available += 1
    return StampOutcome.REWARD_EARNED


async def change_reward_count(context: Context, user_id: UUID, restaurant_id: UUID, delta: int) -> None:
    card = await _get_card_for_update(context, user_id, restaurant_id)
    card.rewards_available += delta


async def get_reward_count(session: AsyncSession, user_id: UUID, restaurant_id: UUID) -> int:
    card = await session.get(StampCard, (user_id, restaurant_id))
    return card.rewards_available if card else 0


async def list_stamp_cards(session: AsyncSession, user_id: UUID) -> list[StampCardResponse]:
    """Return the cards that can still earn or hold a reward, most recently used first."""
    statement = (
        select(StampCard, Restaurant)
        .join(Restaurant)
        .where(StampCard.user_id == user_id, or_(Restaurant.loyalty_enabled, StampCard.rewards_available > 0))
        .order_by(col(StampCard.updated_at).desc())
    )
    return [
        StampCardResponse(
            restaurant_id=restaurant.id,
            restaurant=RestaurantSummary.model_validate(restaurant),
            stamps=card.stamps,
            rewards_available=card.rewards_available,
        )
        for card, restaurant in await session.exec(statement)
    ]
