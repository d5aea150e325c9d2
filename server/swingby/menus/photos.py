from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.media.schemas import Photo
from swingby.menus.models import MenuItem
from swingby.menus.service import change_menu, get_menu_item
from swingby.restaurants.photos import save_uploaded_photo


async def upload_menu_item_photo(
    context: Context, owner: User, restaurant_id: UUID, menu_item_id: UUID, content: bytes
) -> MenuItem:
    # Checked first, so that an unknown id leaves no files behind.
    await get_menu_item(context.session, restaurant_id, menu_item_id)
    photo = await save_uploaded_photo(context, owner, content)
    return await set_menu_item_photo(context.session, restaurant_id, menu_item_id, photo)


async def set_menu_item_photo(
    session: AsyncSession, restaurant_id: UUID, menu_item_id: UUID, photo: Photo | None
) -> MenuItem:
    """The previous photo's files stay, because order lines and copied menus refer to them."""
    async with change_menu(session, restaurant_id):
        item = await get_menu_item(session, restaurant_id, menu_item_id)
        item.photo = photo
    return item
