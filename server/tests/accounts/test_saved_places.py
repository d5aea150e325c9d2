import asyncio

import pytest

from tests.support.responses import read_error, read_items, read_json

PLACE = {"address": "415 Mission St, San Francisco", "lat": 37.7897, "lng": -122.3972}


async def save_place(client, kind, **overrides):
    return read_json(await client.put(f"/account/places/{kind}", json=PLACE | overrides))


async def list_places(client):
    return read_items(await client.get("/account/places"))


async def test_save_place_labels_the_place_with_its_kind_by_default(customer):
    place = await save_place(customer, "work")

    assert await list_places(customer) == [PLACE | {"id": place["id"], "kind": "work", "label": "Work"}]


async def test_save_place_replaces_the_place_of_the_same_kind(customer):
    place = await save_place(customer, "work")
    changes = {"label": "Studio", "address": "1 Market St", "lat": 37.794}

    await save_place(customer, "work", **changes)

    assert await list_places(customer) == [place | changes]


async def test_save_place_twice_concurrently_creates_one_place(customer):
    await asyncio.gather(save_place(customer, "home"), save_place(customer, "home"))

    assert len(await list_places(customer)) == 1


@pytest.mark.parametrize(
    ("kind", "overrides"),
    [
        ("gym", {}),
        ("home", {"lat": 90.1}),
        ("home", {"lng": -180.1}),
        ("home", {"lat": "NaN"}),
        ("home", {"address": " "}),
    ],
)
async def test_save_place_refuses_invalid_input(customer, kind, overrides):
    response = await customer.put(f"/account/places/{kind}", json=PLACE | overrides)

    assert read_error(response) == (422, "validation_failed")


async def test_delete_place_removes_only_that_kind_of_that_user(customer, other_customer):
    await save_place(customer, "work")
    home_place = await save_place(customer, "home")
    other_place = await save_place(other_customer, "work")

    read_json(await customer.delete("/account/places/work"))

    assert await list_places(customer) == [home_place]
    assert await list_places(other_customer) == [other_place]


async def test_delete_place_succeeds_when_none_is_saved(customer):
    assert (await customer.delete("/account/places/work")).status_code == 204
