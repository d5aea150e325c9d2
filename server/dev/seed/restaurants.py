from datetime import timedelta
from pathlib import Path

from dev.seed.restaurant_files import RestaurantFile, load_restaurant_files
from dev.seed.users import create_user
from swingby.core.context import Context
from swingby.menus.photos import upload_menu_item_photo
from swingby.menus.service import add_menu_items, change_menu
from swingby.restaurants.photos import upload_restaurant_photo
from swingby.restaurants.service import create_restaurant

NEW_RESTAURANT_NAMES = ("La Esquina", "Forno")
ESTABLISHED_RESTAURANT_AGE = timedelta(days=365)


async def seed_restaurants(context: Context, photo_directory: Path | None) -> None:
    for restaurant_file in load_restaurant_files():
        await _seed_restaurant(context, restaurant_file, photo_directory)


async def _seed_restaurant(context: Context, file: RestaurantFile, photo_directory: Path | None) -> None:
    owner = await create_user(context, file.owner.email, file.owner.display_name)
    restaurant = await create_restaurant(context, owner, file.restaurant)
    if restaurant.name not in NEW_RESTAURANT_NAMES:
        restaurant.created_at -= ESTABLISHED_RESTAURANT_AGE
    async with change_menu(context.session, restaurant.id):
        menu_items = await add_menu_items(context.session, restaurant.id, file.menu_items)

    if content := _read_photo(photo_directory, file.restaurant_photo_name):
        await upload_restaurant_photo(context, owner, restaurant, content)
    for item in menu_items:
        if content := _read_photo(photo_directory, file.photo_names_by_item_name.get(item.name)):
            await upload_menu_item_photo(context, owner, restaurant.id, item.id, content)


def _read_photo(photo_directory: Path | None, file_name: str | None) -> bytes | None:
    if photo_directory is None or file_name is None:
        return None
    path = photo_directory / file_name
    return path.read_bytes() if path.is_file() else None
