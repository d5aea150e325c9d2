def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"status {response.status_code}: {response.text}"
    return response.json() if response.content else None


def read_items(response):
    return read_json(response)["items"]


def read_error(response):
    """Return (status, code) of a response that must have failed."""
    assert response.is_error, f"status {response.status_code}: {response.text}"
    return response.status_code, response.json()["code"]
