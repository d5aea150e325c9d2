"""The push notifications about an order, in the customer's words."""

from swingby.adapters.interfaces import PushMessage
from swingby.core.formatting import format_clock_time
from swingby.orders.models import Order
from swingby.orders.schemas import RejectionCause
from swingby.restaurants.models import Restaurant


def _build_push(order: Order, push_type: str, title: str, body: str) -> PushMessage:
    data = {"type": push_type, "orderId": str(order.id)}
    if order.run_id:
        data["runId"] = str(order.run_id)
    return PushMessage(title, body, data, collapse_id=f"{push_type}:{order.id}")


def build_accepted_push(order: Order, restaurant: Restaurant) -> PushMessage:
    ready_time = format_clock_time(order.promised_at.astimezone(restaurant.zone_info))
    return _build_push(
        order, "order_accepted", f"{restaurant.name} has your order", f"It will be ready at {ready_time}."
    )


def build_ready_push(order: Order, restaurant: Restaurant) -> PushMessage:
    body = f"Collect it at {restaurant.name} with code {order.pickup_code}."
    return _build_push(order, "order_ready", "Your order is ready", body)


def build_rejected_push(order: Order, restaurant: Restaurant) -> PushMessage:
    match order.rejection_cause:
        case RejectionCause.TIMEOUT:
            explanation = "They didn't answer in time."
        case RejectionCause.CAPTURE_FAILED:
            explanation = "The payment didn't go through."
        case _:
            explanation = f"They said: “{order.rejection_reason}”."
    title = f"{restaurant.name} couldn't take your order"
    return _build_push(order, "order_rejected", title, f"{explanation} Nothing was charged.")


def build_delayed_push(order: Order, restaurant: Restaurant) -> PushMessage:
    ready_time = format_clock_time(order.promised_at.astimezone(restaurant.zone_info))
    title = f"{restaurant.name} needs a little longer"
    return _build_push(order, "order_delayed", title, f"The food will now be ready at {ready_time}.")


def build_refunded_push(order: Order, restaurant: Restaurant) -> PushMessage:
    title = f"{restaurant.name} refunded your order"
    return _build_push(order, "order_refunded", title, "Everything you paid is on its way back to you.")
