from swingby.core.errors import ValidationFailedError


class InvalidAddressFileError(ValidationFailedError):
    def __init__(self, cause: str) -> None:
        super().__init__(f"no addresses were imported: {cause}")
