from swingby.core.errors import PayloadTooLargeError, ValidationFailedError


class InvalidImageError(ValidationFailedError):
    code = "invalid_image"

    def __init__(self, accepted_formats: tuple[str, ...]) -> None:
        super().__init__(f"file content is not a complete image in one of: {', '.join(accepted_formats)}")


class ImageTooLargeError(PayloadTooLargeError):
    def __init__(self, max_megapixels: int) -> None:
        super().__init__(f"image exceeds the limit of {max_megapixels} megapixels")
