from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.restaurants.availability import get_end_of_business_day
from swingby.restaurants.models import Restaurant
from swingby.restaurants.service import publish_restaurant_change


async def pause_orders(context: Context, restaurant: Restaurant, minutes: int | None) -> None:
    """Pause for minutes or, if it is None, for the rest of the day."""
    now = context.now
    paused_until = now + timedelta(minutes=minutes) if minutes else get_end_of_business_day(restaurant, now)
    await _save_pause(context.session, restaurant, paused_until)


async def resume_orders(session: AsyncSession, restaurant: Restaurant) -> None:
    await _save_pause(session, restaurant, None)


async def _save_pause(session: AsyncSession, restaurant: Restaurant, paused_until: datetime | None) -> None:
    restaurant.paused_until = paused_until
    await publish_restaurant_change(session, restaurant.id)
    await session.commit()
