"""The first transaction of a checkout: validate, price and write the order and its payment attempt."""

import hashlib
from dataclasses import asdict, dataclass
from typing import Any

from swingby.accounts.models import User
from swingby.accounts.service import lock_acting_user
from swingby.checkout.errors import TotalChangedError
from swingby.checkout.payment_outcomes import fail_attempt, mark_order_placed
from swingby.checkout.quotes import Quote, build_quote
from swingby.checkout.schemas import OrderCreate
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.orders.discounts import reserve_discounts
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.orders.service import lock_order
from swingby.payments.models import PaymentAttempt
from swingby.payments.schemas import CardSummary
from swingby.payments.wallet import get_checkout_payment_method
from swingby.restaurants.service import lock_restaurant
from swingby.runs.access import lock_visible_run
from swingby.runs.pickup_codes import allocate_pickup_code


@dataclass(frozen=True)
class Reservation:
    order: Order
    # None when there is nothing to authorize: the order is already placed.
    attempt: PaymentAttempt | None


async def reserve_order(context: Context, user: User, request: OrderCreate) -> Reservation:
    restaurant = await lock_restaurant(context.session, request.restaurant_id)
    run = await lock_visible_run(context.session, user, request.run_id) if request.run_id else None
    order = await lock_order(context.session, request.id)
    if order and order.user_id != user.id:
        raise NotFoundError("order", request.id)
    if order and order.state is not OrderState.PENDING_PAYMENT:
        return Reservation(order, attempt=None)
    await lock_acting_user(context.session, user)

    if order and order.payment_attempt_id:
        open_attempt = await context.session.get_one(PaymentAttempt, order.payment_attempt_id)
        if open_attempt.request_hash == _hash_request(request):
            return Reservation(order, open_attempt)
        await fail_attempt(context, order, open_attempt, is_declined=False)
        # Committed on its own: the replaced cart must not be placed even if the new one is refused.
        await context.session.commit()
        return await reserve_order(context, user, request)

    quote = await build_quote(context, user, restaurant, run, request)
    if quote.amounts.total_cents != request.expected_total_cents:
        raise TotalChangedError(request.expected_total_cents, quote.amounts.total_cents)
    pickup_code = (
        run.pickup_code if run else await allocate_pickup_code(context, restaurant.id, request.pickup_code)
    )
    order = await _write_order(context, user, order, quote, request, pickup_code)
    await reserve_discounts(context, order, quote.funding)

    if order.total_cents == 0:
        await mark_order_placed(context, order)
        return Reservation(order, attempt=None)
    return Reservation(order, await _start_attempt(context, user, order, request))


def _hash_request(request: OrderCreate) -> str:
    # pickup_code is a random proposal, so it does not make a repeat a different request.
    return hashlib.sha256(request.model_dump_json(exclude={"pickup_code"}).encode()).hexdigest()


async def _write_order(
    context: Context,
    user: User,
    unpaid_order: Order | None,
    quote: Quote,
    request: OrderCreate,
    pickup_code: str,
) -> Order:
    """Insert the order, or overwrite the unpaid_order that an earlier post of the same id left."""
    values: dict[str, Any] = {
        **dict(quote.amounts),
        **asdict(quote.pickup_times),
        "restaurant_id": request.restaurant_id,
        "run_id": request.run_id,
        "lines": quote.lines,
        "pickup_code": pickup_code,
        "card": None,
        "created_at": context.now,
    }
    order = (
        unpaid_order.sqlmodel_update(values)
        if unpaid_order
        else Order(id=request.id, user_id=user.id, **values)
    )
    context.session.add(order)
    await context.session.flush()
    return order


async def _start_attempt(context: Context, user: User, order: Order, request: OrderCreate) -> PaymentAttempt:
    payment_method = await get_checkout_payment_method(context.session, user, request.payment_method_id)
    attempt = PaymentAttempt(
        order_id=order.id,
        payment_method_id=payment_method.id,
        amount_cents=order.total_cents,
        request_hash=_hash_request(request),
        created_at=context.now,
    )
    context.session.add(attempt)
    order.payment_attempt_id = attempt.id
    order.card = CardSummary.model_validate(payment_method)
    return attempt
