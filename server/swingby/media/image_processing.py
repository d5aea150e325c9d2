import struct
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

from swingby.media.errors import ImageTooLargeError, InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
THUMBNAIL_SIZE = (400, 400)
HEADER_SIZE = (1200, 1200)
WEBP_QUALITY = 80
TRANSPOSITION_BY_EXIF_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def render_image(content: bytes) -> tuple[bytes, bytes]:
    """Return the thumbnail and header renditions of content as upright WebP files with no metadata."""
    header_image = _decode_image(content)
    thumbnail_image = _downscale_image(header_image, THUMBNAIL_SIZE)
    return _encode_webp(thumbnail_image), _encode_webp(header_image)


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise ImageTooLargeError(MAX_MEGAPIXELS)
            # A JPEG can be decoded at a reduced scale, which saves time and memory.
            image.draft(None, HEADER_SIZE)
            # Converted first, because Pillow resizes a palette image without smoothing.
            rgb_image = _convert_to_rgb(image)
        return _apply_color_profile(_apply_orientation(_downscale_image(rgb_image, HEADER_SIZE)))
    except Image.DecompressionBombError:
        raise ImageTooLargeError(MAX_MEGAPIXELS) from None
    except (OSError, ValueError, SyntaxError):
        raise InvalidImageError(ACCEPTED_FORMATS) from None


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _downscale_image(image: Image.Image, max_size: tuple[int, int]) -> Image.Image:
    # Image.thumbnail rounds the short side of a very narrow image to 0, which WebP cannot encode.
    scale = min(1, max_size[0] / image.width, max_size[1] / image.height)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, reducing_gap=2)


def _apply_orientation(image: Image.Image) -> Image.Image:
    """Turn image upright. ImageOps.exif_transpose would raise on any damaged EXIF entry."""
    try:
        transposition = TRANSPOSITION_BY_EXIF_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
    except (LookupError, SyntaxError, struct.error):
        # The orientation is normal, missing or unreadable.
        return image
    return image.transpose(transposition)


def _apply_color_profile(image: Image.Image) -> Image.Image:
    """Convert image to sRGB, because a wide-gamut photo looks dull once its profile is stripped."""
    if not (profile := image.info.get("icc_profile")):
        return image
    try:
        return ImageCms.profileToProfile(image, BytesIO(profile), ImageCms.createProfile("sRGB")) or image
    except ImageCms.PyCMSError:
        # The profile is damaged, or describes the grayscale or CMYK original.
        return image


def _encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()
