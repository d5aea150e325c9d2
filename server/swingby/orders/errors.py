from swingby.core.errors import ConflictError
from swingby.orders.models import Order


class InvalidOrderTransitionError(ConflictError):
    code = "invalid_order_transition"

    def __init__(self, order: Order, target: str) -> None:
        super().__init__(
            f"order {order.id} cannot become {target}: state={order.state}, refunded_at={order.refunded_at}",
            {"state": order.state},
        )


class ReceiptUnavailableError(ConflictError):
    code = "receipt_unavailable"

    def __init__(self, order: Order) -> None:
        super().__init__(f"order {order.id} has no receipt, because it was not accepted: state={order.state}")
