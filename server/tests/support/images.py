from io import BytesIO

from PIL import Image


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_jpeg():
    return encode_image(Image.new("RGB", (800, 600)), "JPEG")
