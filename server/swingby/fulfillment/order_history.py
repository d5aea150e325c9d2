"""A restaurant's view of its past and present orders."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.pagination import Page, build_page, paginate_newest_first
from swingby.fulfillment.schemas import HistoryOrder, MerchantOrderFields, OrderHistoryQuery
from swingby.orders.lifecycle import IS_QUEUED
from swingby.orders.models import Order
from swingby.orders.schemas import OrderAmounts
from swingby.restaurants.access import StaffAccess


async def list_restaurant_orders(
    session: AsyncSession, access: StaffAccess, query: OrderHistoryQuery
) -> Page[HistoryOrder]:
    statement = (
        select(Order, User.display_name)
        .outerjoin(User)
        .where(Order.restaurant_id == access.restaurant.id, IS_QUEUED)
    )
    if query.pickup_code:
        statement = statement.where(Order.pickup_code == query.pickup_code)
    rows = await session.exec(paginate_newest_first(statement, query, col(Order.due_at), col(Order.id)))
    return build_page(
        rows.all(),
        query,
        get_sort_key=lambda row: (row[0].due_at, row[0].id),
        build_item=lambda row: HistoryOrder(
            **MerchantOrderFields.read_fields(row[0]),
            customer_name=row[1],
            amounts=OrderAmounts.model_validate(row[0]) if access.is_owner else None,
        ),
    )
