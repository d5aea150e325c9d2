from swingby.core.errors import ValidationFailedError


class MenuFullError(ValidationFailedError):
    code = "menu_full"

    def __init__(self, item_count: int, max_item_count: int) -> None:
        super().__init__(f"menu would have {item_count} items; the limit is {max_item_count}")
