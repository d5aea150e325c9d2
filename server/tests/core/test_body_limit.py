import pytest

from swingby.core.body_limit import MEGABYTE
from tests.support.responses import read_error

JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=a"


class ChunkedBody:
    """A 20 MB request body that counts how much of it the server has read."""

    def __init__(self):
        self.read_megabytes = 0

    async def __aiter__(self):
        for _ in range(20):
            self.read_megabytes += 1
            yield b" " * MEGABYTE


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(MEGABYTE, 204), (MEGABYTE + 1, 413)])
async def test_json_body_is_limited_to_one_megabyte(anonymous_client, size_bytes, expected_status):
    content = b'{"email": "pat@example.com"}'.ljust(size_bytes)

    response = await anonymous_client.post("/auth/code", content=content, headers={"Content-Type": JSON_TYPE})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("route", "content_type", "limit_megabytes"),
    [
        ("POST /auth/code", JSON_TYPE, 1),
        ("POST /auth/code", MULTIPART_TYPE, 1),
        ("POST /companies/1/invitations", JSON_TYPE, 5),
        ("POST /merchant/restaurants/1/menu/import", JSON_TYPE, 5),
        ("POST /companies/1/roster-preview", MULTIPART_TYPE, 10),
        ("POST /merchant/restaurants/1/menu/import-preview", MULTIPART_TYPE, 10),
        ("PUT /merchant/restaurants/1/photo", MULTIPART_TYPE, 10),
        ("PUT /merchant/restaurants/1/menu-items/1/photo", MULTIPART_TYPE, 10),
    ],
)
async def test_declared_length_over_the_limit_is_refused_unread(
    anonymous_client, route, content_type, limit_megabytes
):
    body = ChunkedBody()
    headers = {"Content-Type": content_type, "Content-Length": str(limit_megabytes * MEGABYTE + 1)}

    response = await anonymous_client.request(*route.split(), content=body, headers=headers)

    assert read_error(response) == (413, "payload_too_large")
    assert f"limit of {limit_megabytes} MB" in response.json()["message"]
    assert body.read_megabytes == 0


async def test_body_of_undeclared_length_is_read_only_until_it_exceeds_the_limit(anonymous_client):
    body = ChunkedBody()

    response = await anonymous_client.post("/auth/code", content=body)

    assert read_error(response) == (413, "payload_too_large")
    assert body.read_megabytes == 2
