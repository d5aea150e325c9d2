from uuid import UUID

from sqlmodel import col, select

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.fulfillment.order_actions import ACCEPTANCE_TIMEOUT
from swingby.fulfillment.schemas import MerchantOrderFields, QueueEntry
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState


async def list_queue_entries(context: Context, restaurant_id: UUID) -> list[QueueEntry]:
    """Return the restaurant's placed, accepted and ready orders, earliest due first."""
    statement = (
        select(Order, User.display_name)
        .join(User)
        .where(
            Order.restaurant_id == restaurant_id,
            Order.state != OrderState.PENDING_PAYMENT,
            build_active_condition(context.now),
        )
        .order_by(col(Order.due_at), col(Order.id))
    )
    return [
        QueueEntry(
            **MerchantOrderFields.read_fields(order),
            customer_name=customer_name,
            auto_reject_at=order.due_at + ACCEPTANCE_TIMEOUT,
        )
        for order, customer_name in await context.session.exec(statement)
    ]
