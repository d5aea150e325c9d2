from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.media.schemas import Photo
from swingby.media.storage import save_photo
from swingby.rate_limits.service import RateLimit, enforce_rate_limit
from swingby.restaurants.models import Restaurant
from swingby.restaurants.service import lock_restaurant, publish_restaurant_change

# Anyone can register a restaurant and no photo file is deleted, so this bounds one account's disk growth.
PHOTO_UPLOADS_PER_USER = RateLimit("photo_uploads_per_user", 1000, timedelta(days=1))


async def save_uploaded_photo(context: Context, owner: User, content: bytes) -> Photo:
    # Its commit also releases the connection before the image is decoded.
    await enforce_rate_limit(context, PHOTO_UPLOADS_PER_USER, owner.id)
    return await save_photo(context.settings.media_directory, content)


async def upload_restaurant_photo(
    context: Context, owner: User, restaurant: Restaurant, content: bytes
) -> None:
    photo = await save_uploaded_photo(context, owner, content)
    await set_restaurant_photo(context.session, restaurant, photo)


async def set_restaurant_photo(session: AsyncSession, restaurant: Restaurant, photo: Photo | None) -> None:
    await lock_restaurant(session, restaurant.id)
    restaurant.photo = photo
    await publish_restaurant_change(session, restaurant.id)
    await session.commit()
