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


async def upload_photo(client, resource_path):
    return await client.put(f"{resource_path}/photo", files={"file": build_jpeg()})


def list_media_file_names(runtime):
    return sorted(path.name for path in runtime.settings.media_directory.iterdir())
