from datetime import date
from uuid import UUID

from swingby.core.errors import ConflictError, ValidationFailedError


class DateInPastError(ValidationFailedError):
    code = "date_in_past"

    def __init__(self, field_name: str, value: date, today: date) -> None:
        super().__init__(f"{field_name}={value} is before the company's current date {today}")


class MealPlanInUseError(ConflictError):
    code = "meal_plan_in_use"

    def __init__(self, meal_plan_id: UUID) -> None:
        super().__init__(f"meal plan {meal_plan_id} has funded an order and cannot be deleted")
