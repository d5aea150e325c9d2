import re
from uuid import uuid4

import jwt
import pytest

from tests.support.responses import read_error, read_json

UNAUTHENTICATED = (401, "unauthenticated")


async def test_token_from_sign_in_authenticates_its_user(client):
    user = (await client.sign_in())["user"]

    assert read_json(await client.get("/account"))["id"] == user["id"]


async def test_only_sign_in_and_health_are_public(app, anonymous_client):
    public_paths = set()
    for path, operations in app.openapi()["paths"].items():
        for method in operations:
            response = await anonymous_client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
            if response.status_code != 401:
                public_paths.add(path)

    assert public_paths == {"/auth/code", "/auth/verify", "/health"}


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff\xfe", b"Basic cGF0OnBhdA=="])
async def test_malformed_authorization_header_returns_401(anonymous_client, header):
    response = await anonymous_client.get("/account", headers={"Authorization": header})

    assert read_error(response) == UNAUTHENTICATED


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")])
async def test_token_not_signed_with_the_secret_key_returns_401(customer, key, algorithm):
    token = jwt.encode(jwt.decode(customer.token, options={"verify_signature": False}), key, algorithm)

    response = await customer.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert read_error(response) == UNAUTHENTICATED


async def test_sign_out_invalidates_the_token(customer):
    read_json(await customer.post("/auth/sign-out"))

    assert read_error(await customer.get("/account")) == UNAUTHENTICATED


async def test_sign_out_keeps_the_other_sessions_of_the_user(client, customer):
    await client.sign_in(customer.email)

    read_json(await customer.post("/auth/sign-out"))

    assert read_json(await client.get("/account"))["id"] == customer.user_id
