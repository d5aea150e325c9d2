from swingby.core.errors import ValidationFailedError


class UnreadableFileError(ValidationFailedError):
    code = "unreadable_file"


class MalformedCsvError(ValidationFailedError):
    code = "malformed_csv"

    def __init__(self, row_number: int, cause: str) -> None:
        super().__init__(
            f"CSV row {row_number} has unbalanced quotes or is too long: {cause}", {"rowNumber": row_number}
        )


class EmptyFileError(ValidationFailedError):
    code = "empty_file"

    def __init__(self) -> None:
        super().__init__("file has no rows")


class TooManyRowsError(ValidationFailedError):
    code = "too_many_rows"

    def __init__(self, max_row_count: int) -> None:
        super().__init__(f"file exceeds the limit of {max_row_count} rows", {"maxRowCount": max_row_count})
