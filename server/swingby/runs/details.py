from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.orders.history import build_order_response
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.runs.access import get_visible_run, list_run_orders
from swingby.runs.gifts import get_given_points, is_eligible_giver
from swingby.runs.models import Run, RunParticipant
from swingby.runs.rules import calculate_runner_points, filter_colleague_orders, filter_remaining_orders
from swingby.runs.schemas import ParticipantLine, RunParticipantResponse, RunResponse, RunState
from swingby.runs.summaries import get_run_summary


async def get_run_details(context: Context, user: User, run_id: UUID) -> RunResponse:
    session = context.session
    run = await get_visible_run(session, user, run_id)
    summary = await get_run_summary(session, user, run_id)
    orders = await list_run_orders(session, run_id)
    remaining_orders = filter_remaining_orders(orders)
    # A participant who cancelled and ordered again has two orders; the remaining one wins.
    orders_by_user_id = {order.user_id: order for order in (*orders, *remaining_orders)}

    my_order = orders_by_user_id.get(user.id)
    if summary.is_runner and run.detached_order_id:
        my_order = await session.get(Order, run.detached_order_id)
    is_giver = is_eligible_giver(run, orders, user)
    given_points = await get_given_points(session, run, user) if is_giver else 0

    return RunResponse(
        **dict(summary),
        participants=await _list_participants(session, run, orders_by_user_id),
        order_ids=[order.id for order in remaining_orders],
        pickup_code=run.pickup_code if summary.is_runner or summary.has_ordered else None,
        accepted_at=min((order.accepted_at for order in remaining_orders if order.accepted_at), default=None),
        promised_at=max((order.promised_at for order in remaining_orders), default=None),
        runner_points=_get_runner_points(run, orders),
        my_order=build_order_response(my_order, summary.restaurant, context.now) if my_order else None,
        last_order_id=await _find_last_order_id(session, user, run) if run.state is RunState.OPEN else None,
        can_give_points=is_giver and not given_points,
        given_points=given_points,
    )


def _get_runner_points(run: Run, orders: Sequence[Order]) -> int:
    if run.awarded_points is not None:
        return run.awarded_points
    return calculate_runner_points(len(filter_colleague_orders(run, orders)))


async def _list_participants(
    session: AsyncSession, run: Run, orders_by_user_id: dict[UUID | None, Order]
) -> list[RunParticipantResponse]:
    statement = (
        select(User.id, User.display_name)
        .join(RunParticipant)
        .where(RunParticipant.run_id == run.id)
        .order_by(col(User.id) != run.runner_id, col(RunParticipant.joined_at), col(User.display_name))
    )
    return [
        _build_participant(user_id, display_name, orders_by_user_id.get(user_id))
        for user_id, display_name in await session.exec(statement)
    ]


def _build_participant(user_id: UUID, display_name: str, order: Order | None) -> RunParticipantResponse:
    return RunParticipantResponse(
        user_id=user_id,
        display_name=display_name,
        order_state=order.state if order else None,
        is_refunded=bool(order and order.refunded_at),
        lines=[ParticipantLine.model_validate(line) for line in order.lines] if order else [],
    )


async def _find_last_order_id(session: AsyncSession, user: User, run: Run) -> UUID | None:
    statement = select(Order.id).where(
        Order.user_id == user.id,
        Order.restaurant_id == run.restaurant_id,
        Order.state == OrderState.COLLECTED,
    )
    return (await session.exec(statement.order_by(col(Order.created_at).desc()).limit(1))).first()
