from sqlmodel import col, delete, select

from swingby.accounts.models import AuthSession, User
from swingby.accounts.service import lock_users
from swingby.checkout.payment_outcomes import fail_open_attempt
from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_rows
from swingby.fulfillment.transitions import apply_cancellation
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.orders.service import publish_order_changes


async def request_deletion(context: Context, user: User) -> None:
    """End the user's sessions and cancel what has not been charged. The purge job does the rest."""
    statement = select(Order).where(Order.user_id == user.id, build_active_condition(context.now))
    active_orders = await lock_rows(context.session, statement.order_by(col(Order.id)))
    await lock_users(context.session, [user.id])

    for order in active_orders:
        if order.state is OrderState.PLACED:
            await apply_cancellation(context, order)
        elif order.state is OrderState.PENDING_PAYMENT:
            await fail_open_attempt(context, order)
    await publish_order_changes(context.session, active_orders)

    user.deletion_requested_at = context.now
    await _end_sessions(context, user)
    await context.session.commit()


async def _end_sessions(context: Context, user: User) -> None:
    result = await context.session.exec(
        delete(AuthSession).where(col(AuthSession.user_id) == user.id).returning(col(AuthSession.id))
    )
    for auth_session_id in result.scalars():
        publish_event(context.session, EventType.SESSION_ENDED, auth_session_id, [user.id])
