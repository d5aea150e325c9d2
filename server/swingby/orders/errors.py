from swingby.core.errors import ConflictError
from swingby.orders.models import Order


class InvalidOrderTransitionError(ConflictError):
    code = "invalid_order_transition"

    def __init__(self, order: Order, target: str) -> None:
        super().__init__(
            f"order {order.id} cannot become {target}: state={order.state}, refunded_at={order.refunded_at}",
            {"state": order.state},
        )
