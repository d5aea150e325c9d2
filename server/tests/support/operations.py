"""Runs operation_table.toml: one valid request for every operation of the API, in an order that works."""

import json
import tomllib
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from string import Template
from uuid import uuid4

from tests.support.images import build_jpeg
from tests.support.restaurants import ORIGIN, build_restaurant_request

ACTOR_NAMES = ("customer", "colleague", "owner", "admin")


@dataclass(frozen=True)
class Operation:
    route: str
    actor: str
    access: str = "party"
    query: dict = field(default_factory=dict)
    body: dict | None = None
    file: str | None = None
    expected_status: int | None = None
    saves: dict = field(default_factory=dict)

    def build_request(self, variables):
        """Return the keyword arguments of httpx's request()."""
        method, path = self.route.split()
        template = Template(json.dumps([self.query, self.body]))
        query, body = json.loads(template.substitute(variables, new_id=uuid4()))
        files = None
        if self.file:
            files = {"file": build_jpeg() if self.file == "image" else self.file.encode()}
        return {
            "method": method,
            "url": path.format(**variables),
            "params": query,
            "json": body,
            "files": files,
        }

    async def send_request(self, actors, variables):
        """Send the request as its actor, check the status and save its variables."""
        response = await actors[self.actor].request(**self.build_request(variables))
        is_expected = (
            response.status_code == self.expected_status if self.expected_status else response.is_success
        )
        assert is_expected, f"{self.route} answered {response.status_code}: {response.text}"
        for name, field_name in self.saves.items():
            body = response.json()
            variables[name] = (body["items"][0] if "items" in body else body)[field_name]
        return response


def load_operations():
    table = tomllib.loads(Path(__file__).with_name("operation_table.toml").read_text())
    default_bodies = table["default_bodies"] | {"POST /merchant/restaurants": build_restaurant_request()}
    for row in table["operations"]:
        if row["route"] in default_bodies:
            row["body"] = default_bodies[row["route"]] | row["body"]
    return [Operation(**row) for row in table["operations"]]


def build_initial_variables(actors, today):
    colleague = actors["colleague"]
    return ORIGIN | {
        "kind": "home",
        "user_id": colleague.user_id,
        "email": colleague.email,
        "yesterday": today - timedelta(days=1),
        "tomorrow": today + timedelta(days=1),
    }
