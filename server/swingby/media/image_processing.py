from io import BytesIO

from PIL import Image, ImageOps

from swingby.media.errors import ImageTooLargeError, InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
THUMBNAIL_SIZE = (400, 400)
HEADER_SIZE = (1200, 1200)
WEBP_QUALITY = 80


def render_image(content: bytes) -> tuple[bytes, bytes]:
    """Return the thumbnail and header renditions of content as upright WebP files with no metadata."""
    header_image = _decode_image(content)
    thumbnail_image = header_image.copy()
    thumbnail_image.thumbnail(THUMBNAIL_SIZE)
    return _encode_webp(thumbnail_image), _encode_webp(header_image)


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise ImageTooLargeError(MAX_MEGAPIXELS)
            image.thumbnail(HEADER_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError:
        raise ImageTooLargeError(MAX_MEGAPIXELS) from None
    except (OSError, ValueError, SyntaxError):
        raise InvalidImageError(ACCEPTED_FORMATS) from None


def _encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()
