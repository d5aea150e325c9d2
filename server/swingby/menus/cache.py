"""Serialized menus, cached per process. A menu's ETag is its cache key, so no entry is ever stale."""

from cachetools import LRUCache
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.pagination import Page
from swingby.menus.schemas import MenuItemResponse
from swingby.menus.service import list_menu_items
from swingby.restaurants.models import Restaurant

MAX_CACHE_BYTES = 24 * 1024 * 1024

_menu_json_by_etag: LRUCache[str, bytes] = LRUCache(MAX_CACHE_BYTES, getsizeof=len)


def build_menu_etag(restaurant: Restaurant) -> str:
    return f'"{restaurant.id}-{restaurant.menu_version}"'


async def get_menu_json(session: AsyncSession, restaurant: Restaurant) -> bytes:
    etag = build_menu_etag(restaurant)
    menu_json = _menu_json_by_etag.get(etag)
    if menu_json is None:
        items = [
            MenuItemResponse.model_validate(item) for item in await list_menu_items(session, restaurant.id)
        ]
        menu_json = Page[MenuItemResponse](items=items).model_dump_json(by_alias=True).encode()
        if len(menu_json) <= MAX_CACHE_BYTES:
            _menu_json_by_etag[etag] = menu_json
    return menu_json
