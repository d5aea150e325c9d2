from uuid import UUID

from swingby.core.errors import ConflictError


class PickupCodesExhaustedError(ConflictError):
    code = "restaurant_unavailable"

    def __init__(self, restaurant_id: UUID) -> None:
        super().__init__(f"restaurant {restaurant_id} has no unused pickup code")
