from contextlib import suppress

from sqlmodel import col, delete, select

from swingby.accounts.models import AuthSession, User
from swingby.accounts.service import lock_users
from swingby.checkout.payment_outcomes import fail_open_attempt
from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_rows
from swingby.fulfillment.order_actions import cancel_order
from swingby.fulfillment.run_closing import cancel_run
from swingby.orders.errors import InvalidOrderTransitionError
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.restaurants.models import Restaurant
from swingby.runs.errors import RunClosedError
from swingby.runs.models import IS_OPEN, Run
from swingby.runs.participation import resign_from_sent_runs


async def request_deletion(context: Context, user: User) -> None:
    """End the user's sessions and cancel what has not been charged. The purge job does the rest."""
    await lock_users(context.session, [user.id])
    user.deletion_requested_at = context.now
    result = await context.session.exec(
        delete(AuthSession).where(col(AuthSession.user_id) == user.id).returning(col(AuthSession.id))
    )
    for auth_session_id in result.scalars():
        publish_event(context.session, EventType.SESSION_ENDED, auth_session_id, [user.id])
    await context.session.commit()

    await cancel_open_activity(context, user)


async def cancel_open_activity(context: Context, user: User) -> None:
    """Cancel payments in flight, open runs and placed orders, each in a transaction of its own."""
    await _fail_open_attempts(context, user)
    await resign_from_sent_runs(context, user)
    await _cancel_open_runs(context, user)
    await _cancel_placed_orders(context, user)


async def _cancel_open_runs(context: Context, user: User) -> None:
    statement = select(Run.id).where(IS_OPEN, Run.runner_id == user.id)
    for run_id in (await context.session.exec(statement)).all():
        with suppress(RunClosedError):
            await cancel_run(context, user, run_id)
        await context.release_connection()


async def _cancel_placed_orders(context: Context, user: User) -> None:
    statement = (
        select(Order, Restaurant)
        .join(Restaurant)
        .where(Order.user_id == user.id, Order.state == OrderState.PLACED)
    )
    for order, restaurant in (await context.session.exec(statement)).all():
        with suppress(InvalidOrderTransitionError):
            await cancel_order(context, order, restaurant)
        await context.release_connection()


async def _fail_open_attempts(context: Context, user: User) -> None:
    statement = select(Order).where(
        Order.user_id == user.id,
        Order.state == OrderState.PENDING_PAYMENT,
        col(Order.payment_attempt_id).is_not(None),
    )
    for order in await lock_rows(context.session, statement.order_by(col(Order.id))):
        await fail_open_attempt(context, order)
    await context.session.commit()
