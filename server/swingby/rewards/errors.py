from uuid import UUID

from swingby.core.errors import ConflictError


class InsufficientPointsError(ConflictError):
    code = "insufficient_points"

    def __init__(self, balance: int, amount: int) -> None:
        super().__init__(f"amount={amount} exceeds pointsBalance={balance}")


class PointsNotAcceptedError(ConflictError):
    code = "points_not_accepted"

    def __init__(self, restaurant_id: UUID) -> None:
        super().__init__(f"restaurant {restaurant_id} has acceptsPoints=false")
