"""The first transaction of a checkout: validate, price and write the order and its payment attempt."""

import hashlib
from typing import Any, NamedTuple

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
from swingby.payments.models import PaymentAttempt, PaymentMethod
from swingby.payments.schemas import CardSummary
from swingby.payments.wallet import get_checkout_payment_method
from swingby.restaurants.models import Restaurant
from swingby.restaurants.service import lock_restaurant
from swingby.runs.access import lock_visible_run
from swingby.runs.pickup_codes import allocate_pickup_code


class PendingPayment(NamedTuple):
    attempt: PaymentAttempt
    payment_method: PaymentMethod


class Reservation(NamedTuple):
    order: Order
    restaurant: Restaurant
    # None when there is nothing to authorize: the order is already placed.
    payment: PendingPayment | None


async def reserve_order(context: Context, user: User, request: OrderCreate) -> Reservation:
    restaurant = await lock_restaurant(context.session, request.restaurant_id)
    run = await lock_visible_run(context.session, user, request.run_id) if request.run_id else None
    order = await lock_order(context.session, request.id)
    if order and order.user_id != user.id:
        raise NotFoundError("order", request.id)
    if order and order.state is not OrderState.PENDING_PAYMENT:
        return Reservation(order, await context.session.get_one(Restaurant, order.restaurant_id), None)
    await lock_acting_user(context.session, user)

    if order and order.payment_attempt_id:
        open_attempt = await context.session.get_one(PaymentAttempt, order.payment_attempt_id)
        if open_attempt.request_hash == _hash_request(request):
            payment_method = await context.session.get_one(PaymentMethod, open_attempt.payment_method_id)
            return Reservation(order, restaurant, PendingPayment(open_attempt, payment_method))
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
    payment = await _prepare_payment(context, user, request, quote) if quote.amounts.total_cents else None
    values = _build_order_values(request, quote, payment)
    values.update(pickup_code=pickup_code, created_at=context.now)
    # An unpaid order that an earlier post of the same id left is overwritten.
    order = order.sqlmodel_update(values) if order else Order(id=request.id, user_id=user.id, **values)
    context.session.add(order)
    await context.session.flush()
    await reserve_discounts(context, order, quote.funding)

    if payment:
        context.session.add(payment.attempt)
    else:
        await mark_order_placed(context, order)
    return Reservation(order, restaurant, payment)


def _hash_request(request: OrderCreate) -> str:
    # pickup_code is a random proposal, so it does not make a repeat a different request.
    return hashlib.sha256(request.model_dump_json(exclude={"pickup_code"}).encode()).hexdigest()


async def _prepare_payment(
    context: Context, user: User, request: OrderCreate, quote: Quote
) -> PendingPayment:
    payment_method = await get_checkout_payment_method(context.session, user, request.payment_method_id)
    attempt = PaymentAttempt(
        order_id=request.id,
        payment_method_id=payment_method.id,
        amount_cents=quote.amounts.total_cents,
        request_hash=_hash_request(request),
        created_at=context.now,
    )
    return PendingPayment(attempt, payment_method)


def _build_order_values(request: OrderCreate, quote: Quote, payment: PendingPayment | None) -> dict[str, Any]:
    return {
        **vars(quote.amounts),
        **vars(quote.pickup_times),
        "restaurant_id": request.restaurant_id,
        "run_id": request.run_id,
        "lines": quote.lines,
        "card": CardSummary.model_validate(payment.payment_method) if payment else None,
        "payment_attempt_id": payment.attempt.id if payment else None,
    }
