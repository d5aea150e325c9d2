from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import literal_column
from sqlmodel import col, func, select

from swingby.core.context import Context
from swingby.discovery.schemas import PopularItem
from swingby.menus.models import MenuItem
from swingby.orders.lifecycle import IS_SALE
from swingby.orders.models import Order

POPULARITY_WINDOW = timedelta(days=30)
MAX_SAMPLED_ORDERS = 300
MAX_POPULAR_ITEMS = 5


async def list_popular_items(context: Context, restaurant_id: UUID) -> list[PopularItem]:
    """Rank current menu items by how many recent orders contain them, so one bulk order counts once."""
    line_item_ids = func.jsonb_path_query_array(Order.lines, literal_column("'$[*].menu_item_id'"))
    recent_orders = await context.session.exec(
        select(line_item_ids)
        .where(Order.restaurant_id == restaurant_id, Order.due_at > context.now - POPULARITY_WINDOW, IS_SALE)
        .order_by(col(Order.due_at).desc())
        .limit(MAX_SAMPLED_ORDERS)
    )
    order_counts = Counter(item_id for item_ids in recent_orders for item_id in set(item_ids))

    current_item_ids = await context.session.exec(
        select(MenuItem.id)
        .where(col(MenuItem.id).in_([UUID(item_id) for item_id in order_counts]))
        .order_by(col(MenuItem.sort_index))
    )
    ranked_item_ids = sorted(current_item_ids, key=lambda item_id: -order_counts[str(item_id)])
    return [PopularItem(menu_item_id=item_id) for item_id in ranked_item_ids[:MAX_POPULAR_ITEMS]]
