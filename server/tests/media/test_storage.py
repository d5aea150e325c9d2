import aiofiles.os
import pytest
from PIL import Image

from swingby.media.errors import InvalidImageError
from swingby.media.storage import save_photo
from tests.support.images import decode_image, encode_image
from tests.support.responses import read_error

CONTENT = encode_image(Image.new("RGB", (1600, 400)), "JPEG")


@pytest.fixture
async def photo(runtime):
    return await save_photo(runtime.settings.media_directory, CONTENT)


async def test_both_renditions_are_served_without_authentication(anonymous_client, photo):
    responses = [await anonymous_client.get(path) for path in (photo.thumbnail_path, photo.header_path)]

    assert [decode_image(response.content).size for response in responses] == [(400, 100), (1200, 300)]


async def test_rendition_is_served_as_immutable_webp(anonymous_client, photo):
    response = await anonymous_client.get(photo.thumbnail_path)

    assert response.headers["Content-Type"] == "image/webp"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_each_saved_photo_gets_new_paths(runtime, photo):
    second_photo = await save_photo(runtime.settings.media_directory, CONTENT)

    assert set(photo.model_dump().values()).isdisjoint(second_photo.model_dump().values())


async def test_invalid_image_writes_no_file(tmp_path):
    with pytest.raises(InvalidImageError):
        await save_photo(tmp_path, b"text")

    assert await aiofiles.os.listdir(tmp_path) == []


@pytest.mark.parametrize("file_name", ["", "notes.txt", f"{'0' * 32}.webp", "%00.webp"])
async def test_path_that_names_no_rendition_returns_404(anonymous_client, runtime, file_name):
    (runtime.settings.media_directory / "notes.txt").write_text("private")

    response = await anonymous_client.get(f"/media/{file_name}")

    assert read_error(response) == (404, "not_found")
    assert "Cache-Control" not in response.headers
