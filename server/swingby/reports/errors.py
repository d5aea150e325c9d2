from swingby.core.errors import ValidationFailedError


class ReportTooLargeError(ValidationFailedError):
    code = "report_too_large"

    def __init__(self, max_row_count: int) -> None:
        super().__init__(
            f"export exceeds the limit of {max_row_count} rows; shorten the range or set groupBy"
        )
