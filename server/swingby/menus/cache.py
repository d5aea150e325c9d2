"""Serialized menus, cached per process. A menu's ETag is its cache key, so no entry is ever stale."""

from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import Text, cast
from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.authentication import TokenClaims, get_session_user
from swingby.core.context import Context
from swingby.core.pagination import Page
from swingby.core.rows import build_json_object, fetch_rows
from swingby.menus.models import MenuItem
from swingby.menus.schemas import MenuItemResponse
from swingby.menus.service import MENU_ORDER
from swingby.restaurants.access import get_staff_access
from swingby.restaurants.models import IS_LISTED, Restaurant

MAX_CACHE_BYTES = 24 * 1024 * 1024

_menu_json_by_etag: LRUCache[str, bytes] = LRUCache(MAX_CACHE_BYTES, getsizeof=len)


_SELECT_LISTED_MENU_VERSION = select(Restaurant.menu_version).where(
    Restaurant.id == bindparam("restaurant_id"), IS_LISTED
)
_SELECT_ITEM_JSON = (
    select(cast(build_json_object(MenuItemResponse, MenuItem), Text))
    .where(MenuItem.restaurant_id == bindparam("restaurant_id"))
    .order_by(*MENU_ORDER)
)


async def get_menu_etag(context: Context, claims: TokenClaims, restaurant_id: UUID) -> str:
    """Raise NotFoundError unless the restaurant is listed or the user is on its staff."""
    rows = await fetch_rows(context.session, _SELECT_LISTED_MENU_VERSION, {"restaurant_id": restaurant_id})
    if rows:
        menu_version = rows[0].menu_version
    else:
        access = await get_staff_access(context, await get_session_user(context, claims), restaurant_id)
        menu_version = access.restaurant.menu_version
    return f'"{restaurant_id}-{menu_version}"'


async def get_menu_json(session: AsyncSession, restaurant_id: UUID, etag: str) -> bytes:
    menu_json = _menu_json_by_etag.get(etag)
    if menu_json is None:
        rows = await fetch_rows(session, _SELECT_ITEM_JSON, {"restaurant_id": restaurant_id})
        items = [MenuItemResponse.model_validate_json(item_json) for (item_json,) in rows]
        menu_json = Page[MenuItemResponse](items=items).model_dump_json(by_alias=True).encode()
        if len(menu_json) <= MAX_CACHE_BYTES:
            _menu_json_by_etag[etag] = menu_json
    return menu_json
