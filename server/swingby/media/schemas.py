from swingby.core.schemas import ApiModel


class Photo(ApiModel):
    """The renditions of an uploaded image, as paths relative to the API's address."""

    thumbnail_path: str
    header_path: str
