from swingby.menu_import.schemas import RowErrorCode


class InvalidRowError(Exception):
    def __init__(self, code: RowErrorCode, value: str = "") -> None:
        super().__init__(f"{code}: {value!r}")
        self.code = code
        self.value = value
