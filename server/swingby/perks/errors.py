from datetime import date

from swingby.core.errors import ValidationFailedError


class DateInPastError(ValidationFailedError):
    code = "date_in_past"

    def __init__(self, field_name: str, value: date, today: date) -> None:
        super().__init__(f"{field_name}={value} is before the company's current date {today}")
