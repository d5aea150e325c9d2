import re
import runpy
import subprocess
import sys

import httpx
import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.responses import read_error, read_json
from tests.support.servers import reserve_closed_port, serve_app
from tests.support.smtp import serve_smtp


@pytest.fixture(autouse=True)
def required_variables(database_url, tmp_path, monkeypatch):
    with reserve_closed_port() as address:
        variables = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "k" * 32,
            "SMTP_URL": f"smtp://{address}",
            "MAIL_FROM": "Swingby <hello@example.org>",
            "CARD_VAULT_URL": f"http://{address}",
            "CARD_VAULT_API_KEY": "api-key",
            "PUSH_GATEWAY_URL": f"http://{address}",
            "MEDIA_DIRECTORY": str(tmp_path),
            "CURRENCY": "EUR",
        }
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        yield variables


def load_production_app():
    return runpy.run_module("swingby.main")["app"]


def read_startup_error():
    with pytest.raises(SystemExit) as error_info:
        load_production_app()
    return str(error_info.value)


def parse_variable_names(error_text):
    return re.findall(r"^  (\w+):", error_text, re.MULTILINE)


def test_startup_error_names_every_missing_variable(required_variables, monkeypatch):
    for name in required_variables:
        monkeypatch.delenv(name)

    assert parse_variable_names(read_startup_error()) == list(required_variables)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://app:private@db.test/swingby"),
        ("SECRET_KEY", "private"),
        ("SMTP_URL", "smtp://app:private/1@smtp.test"),
        ("CARD_VAULT_URL", "https://"),
        ("PUSH_GATEWAY_URL", "http://push.test:port"),
        ("MEDIA_DIRECTORY", ""),
        ("CURRENCY", "euro"),
    ],
)
def test_startup_error_names_an_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    error_text = read_startup_error()

    assert parse_variable_names(error_text) == [name]
    assert "private" not in error_text


def test_production_entry_points_import_nothing_from_dev():
    script = "import sys, swingby.main, swingby.cli; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True)

    assert set(output.split()) & {"swingby", "dev", "tests"} == {"swingby"}


def test_production_app_requires_operator_approval():
    assert load_production_app().state.runtime.settings.requires_operator_approval


@pytest.mark.parametrize("path", ["/dev/mail", "/dev/pushes", "/dev/payments", "/dev/clock"])
async def test_production_app_has_no_dev_route(path):
    client = httpx.AsyncClient(
        transport=httpx.ASGITransport(load_production_app()), base_url="http://api.test"
    )

    assert read_error(await client.get(path)) == (404, "not_found")


@pytest.mark.usefixtures("app")
async def test_production_app_signs_in_with_a_code_sent_by_smtp(monkeypatch):
    async with serve_smtp() as smtp_server:
        monkeypatch.setenv("SMTP_URL", f"smtp://{smtp_server.address}")
        async with (
            serve_app(load_production_app()) as address,
            httpx.AsyncClient(base_url=f"http://{address}", trust_env=False) as client,
        ):
            read_json(await client.post("/auth/code", json={"email": "pat@example.com"}))
            code = re.search(r"code is (\d{6})", smtp_server.envelopes[0].content.decode()).group(1)

            response = await client.post("/auth/verify", json={"email": "pat@example.com", "code": code})

    assert read_json(response)["user"]["email"] == "pat@example.com"
