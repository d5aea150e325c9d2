from dataclasses import replace

import pytest

from swingby.restaurants import photos
from tests.support.images import list_media_file_names, upload_photo
from tests.support.responses import read_error, read_json
from tests.support.restaurants import create_restaurant, get_menu_item_path, get_merchant_path

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
async def exhausted_upload_limit(owner, restaurant, monkeypatch):
    monkeypatch.setattr(photos, "PHOTO_UPLOADS_PER_USER", replace(photos.PHOTO_UPLOADS_PER_USER, max_count=1))
    read_json(await upload_photo(owner, get_merchant_path(restaurant)))


async def test_upload_past_the_limit_writes_no_file(owner, restaurant, runtime, exhausted_upload_limit):
    expected_file_names = list_media_file_names(runtime)

    response = await upload_photo(owner, get_merchant_path(restaurant))

    assert read_error(response) == RATE_LIMITED
    assert list_media_file_names(runtime) == expected_file_names


async def test_upload_limit_is_shared_with_menu_item_photos(owner, menu_item, exhausted_upload_limit):
    assert read_error(await upload_photo(owner, get_menu_item_path(menu_item))) == RATE_LIMITED


async def test_upload_limit_is_shared_by_a_users_restaurants(owner, exhausted_upload_limit):
    other_restaurant = await create_restaurant(owner)

    assert read_error(await upload_photo(owner, get_merchant_path(other_restaurant))) == RATE_LIMITED


async def test_upload_limit_does_not_affect_another_user(other_customer, exhausted_upload_limit):
    other_restaurant = await create_restaurant(other_customer)

    assert (await upload_photo(other_customer, get_merchant_path(other_restaurant))).status_code == 200


async def test_upload_holds_no_connection_while_the_photo_is_saved(owner, menu_item, runtime, monkeypatch):
    connection_counts = []
    save_photo = photos.save_photo

    async def count_connections_and_save(media_directory, content):
        connection_counts.append(runtime.database.write_engine.pool.checkedout())
        return await save_photo(media_directory, content)

    monkeypatch.setattr(photos, "save_photo", count_connections_and_save)

    await upload_photo(owner, get_menu_item_path(menu_item))

    assert connection_counts == [0]


async def test_upload_for_a_draft_deleted_meanwhile_returns_404(owner, monkeypatch):
    draft = await create_restaurant(owner, isDraft=True)
    save_photo = photos.save_photo

    async def delete_draft_and_save(media_directory, content):
        read_json(await owner.delete(get_merchant_path(draft)))
        return await save_photo(media_directory, content)

    monkeypatch.setattr(photos, "save_photo", delete_draft_and_save)

    response = await upload_photo(owner, get_merchant_path(draft))

    assert read_error(response) == (404, "not_found")
