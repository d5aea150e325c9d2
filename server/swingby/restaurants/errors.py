from uuid import UUID

from swingby.core.errors import ConflictError
from swingby.restaurants.schemas import UnavailableReason


class RestaurantUnavailableError(ConflictError):
    code = "restaurant_unavailable"

    def __init__(self, restaurant_id: UUID, reason: UnavailableReason) -> None:
        super().__init__(
            f"restaurant {restaurant_id} is not taking orders: reason={reason}", {"reason": reason}
        )
