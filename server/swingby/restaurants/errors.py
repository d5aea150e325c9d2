from uuid import UUID

from swingby.core.errors import ConflictError, ForbiddenError
from swingby.restaurants.schemas import UnavailableReason


class RestaurantUnavailableError(ConflictError):
    code = "restaurant_unavailable"

    def __init__(self, restaurant_id: UUID, reason: UnavailableReason) -> None:
        super().__init__(
            f"restaurant {restaurant_id} is not taking orders: reason={reason}", {"reason": reason}
        )


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"

    def __init__(self, restaurant_id: UUID) -> None:
        super().__init__(f"this operation requires an owner of restaurant {restaurant_id}")
