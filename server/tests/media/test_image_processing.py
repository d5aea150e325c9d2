import struct
import zlib

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from swingby.media.errors import ImageTooLargeError, InvalidImageError
from swingby.media.image_processing import ACCEPTED_FORMATS, render_image
from tests.support.images import decode_image, encode_image

RED = (255, 0, 0)
BLUE = (0, 0, 255)
GRAY = (128, 128, 128)


def render_header(image, image_format, **options):
    _thumbnail, header = render_image(encode_image(image, image_format, **options))
    return decode_image(header)


def approximate_color(color):
    """Allow for lossy compression."""
    return pytest.approx(color, abs=12)


def build_png_with_declared_size(width, height):
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [
        ((3000, 1500), [(400, 200), (1200, 600)]),
        ((400, 1600), [(100, 400), (300, 1200)]),
        ((300, 200), [(300, 200), (300, 200)]),
        ((5000, 1), [(400, 1), (1200, 1)]),
    ],
)
def test_renditions_fit_their_bounds_without_upscaling(size, expected_sizes):
    renditions = render_image(encode_image(Image.new("RGB", size), "JPEG"))

    assert [decode_image(rendition).size for rendition in renditions] == expected_sizes


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_exif_orientation_is_applied(image_format):
    image = Image.new("RGB", (80, 40), BLUE)
    image.paste(RED, (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # The stored left edge is the top.

    header = render_header(image, image_format, exif=exif)

    assert header.size == (40, 80)
    assert header.getpixel((20, 10)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_metadata_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 47.0, 23.0)}
    content = encode_image(
        Image.new("RGB", (40, 40)), image_format, exif=exif, xmp=b"private", comment="private"
    )

    for rendition in render_image(content):
        assert b"private" not in rendition
        assert decode_image(rendition).info.keys().isdisjoint({"exif", "xmp", "icc_profile"})


@pytest.mark.parametrize("orientation", range(10))
def test_every_exif_orientation_matches_exif_transpose(orientation):
    image = Image.new("RGB", (80, 40), BLUE)
    image.paste(RED, (0, 0, 20, 20))
    exif = image.getexif()
    exif[ExifTags.Base.Orientation] = orientation

    header = render_header(image, "PNG", exif=exif)

    assert header.tobytes() == render_header(ImageOps.exif_transpose(image), "PNG").tobytes()


def test_truncated_exif_is_ignored():
    assert render_header(Image.new("RGB", (80, 40)), "JPEG", exif=b"Exif\0\0MM\0*\0").size == (80, 40)


def test_color_profile_is_applied_and_removed():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")

    header = render_header(Image.new("RGB", (40, 40), RED), "PNG", icc_profile=swapped_profile)

    assert header.getpixel((20, 20)) == approximate_color(BLUE)
    assert "icc_profile" not in header.info


def test_damaged_color_profile_is_ignored():
    header = render_header(Image.new("RGB", (40, 40), RED), "JPEG", icc_profile=b"damaged")

    assert header.getpixel((20, 20)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
        ("L", 128, "JPEG", GRAY),
        ("I;16", 32768, "PNG", GRAY),
        ("P", RED, "PNG", RED),
    ],
)
def test_other_color_modes_keep_their_color(mode, color, image_format, expected_color):
    header = render_header(Image.new(mode, (40, 40), color), image_format)

    assert header.getpixel((20, 20)) == approximate_color(expected_color)


def test_palette_image_is_resized_smoothly():
    striped_image = Image.frombytes("L", (2400, 8), b"\x00\xff" * 9600).convert("P")

    assert render_header(striped_image, "PNG").getpixel((600, 2)) == approximate_color(GRAY)


def test_transparency_is_kept():
    header = render_header(Image.new("RGBA", (40, 40), (*RED, 100)), "PNG")

    assert header.getchannel("A").getextrema() == (100, 100)


def test_multi_picture_jpeg_gives_its_first_picture():
    second_image = Image.new("RGB", (40, 40), BLUE)

    header = render_header(
        Image.new("RGB", (40, 40), RED), "MPO", save_all=True, append_images=[second_image]
    )

    assert header.getpixel((20, 20)) == approximate_color(RED)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", b"\xff\xd8\xff text", encode_image(Image.new("RGB", (8, 8)), "GIF")],
    ids=["empty", "svg", "jpeg-signature", "gif"],
)
def test_content_in_another_format_is_refused(content):
    with pytest.raises(InvalidImageError, match="JPEG, PNG, WEBP"):
        render_image(content)


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.radial_gradient("L"), image_format)

    with pytest.raises(InvalidImageError):
        render_image(content[: len(content) // 2])


def test_exif_entry_of_the_wrong_type_does_not_prevent_rotation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "text"
    damaged_exif = exif.tobytes().replace(
        struct.pack(">H", ExifTags.Base.Artist), struct.pack(">H", ExifTags.Base.XResolution)
    )

    assert render_header(Image.new("RGB", (80, 40)), "WEBP", exif=damaged_exif).size == (40, 80)


@pytest.mark.parametrize("size", [(10_000, 5_001), (60_000, 60_000)])
def test_image_over_50_megapixels_is_refused_before_decoding(size):
    with pytest.raises(ImageTooLargeError, match="50 megapixels"):
        render_image(build_png_with_declared_size(*size))
