import asyncio

from swingby.adapters.errors import CaptureFailedError, PaymentUnavailableError
from swingby.core.context import Context
from swingby.fulfillment import transitions
from swingby.fulfillment.order_batch import OrderBatch, change_orders
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState, RejectionCause

CaptureError = CaptureFailedError | PaymentUnavailableError


async def accept_orders(context: Context, batch: OrderBatch, prep_minutes: int) -> None:
    """Capture each payment, then accept. If a cancellation wins in between, its release_payment refunds.

    An order whose capture fails is rejected, and one whose outcome is unknown stays placed for a repeat.
    Neither stops the other orders of a run.
    """
    placed_orders = batch.require_transition(OrderState.ACCEPTED)
    await context.release_connection()
    errors = await asyncio.gather(*(_capture_payment(context, order) for order in placed_orders))
    errors_by_order_id = {order.id: error for order, error in zip(placed_orders, errors, strict=True)}

    async with change_orders(context, batch):
        for order in batch.require_transition(OrderState.ACCEPTED):
            error = errors_by_order_id[order.id]
            if error is None:
                await transitions.apply_acceptance(context, order, batch.restaurant, prep_minutes)
            elif isinstance(error, CaptureFailedError):
                await transitions.apply_rejection(
                    context, order, batch.restaurant, RejectionCause.CAPTURE_FAILED
                )

    for error in errors:
        if isinstance(error, PaymentUnavailableError):
            raise error
    if all(errors):
        raise CaptureFailedError("rejected instead of accepted: the authorization is voided or expired")


async def _capture_payment(context: Context, order: Order) -> CaptureError | None:
    try:
        if order.payment_intent_id:
            await context.adapters.card_vault.capture(order.payment_intent_id)
    except (CaptureFailedError, PaymentUnavailableError) as error:
        return error
    return None
