import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.background_work import run_due_work
from swingby.adapters.errors import PaymentUnavailableError
from swingby.cli import cli
from swingby.outbox.models import OutboxTask
from tests.support.faults import fail_next_call
from tests.support.orders import cancel_order
from tests.support.servers import reserve_closed_port
from tests.support.table_rows import list_rows


@pytest.fixture(autouse=True)
def set_database_url(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)


@pytest.fixture
async def failing_task(runtime, customer, placed_order, card_vault):
    await cancel_order(customer, placed_order)
    fail_next_call(card_vault, "void", PaymentUnavailableError("card vault answered status 500"))
    await run_due_work(runtime)
    [task] = await list_rows(runtime, OutboxTask)
    return task


async def run_command(*arguments):
    # A command starts its own event loop.
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, catch_exceptions=False)


def read_rows(result):
    assert result.exit_code == 0, result.output
    return [line.split("\t") for line in result.output.splitlines()]


def read_error_line(result):
    assert result.exit_code == 1, result.output
    [line] = result.output.splitlines()
    return line


async def test_restaurants_list_prints_a_row_for_each_restaurant(restaurant):
    rows = read_rows(await run_command("restaurants", "list"))

    assert rows == [[restaurant["id"], "approved", restaurant["name"], restaurant["address"]]]


@pytest.mark.usefixtures("restaurant")
async def test_restaurants_list_filters_by_status():
    assert read_rows(await run_command("restaurants", "list", "--status", "pending")) == []


async def test_restaurants_suspend_hides_the_restaurant(customer, restaurant):
    await run_command("restaurants", "suspend", restaurant["id"])

    assert (await customer.get(f"/restaurants/{restaurant['id']}")).status_code == 404


async def test_restaurants_approve_shows_the_restaurant(customer, restaurant):
    read_rows(await run_command("restaurants", "suspend", restaurant["id"]))

    await run_command("restaurants", "approve", restaurant["id"])

    assert (await customer.get(f"/restaurants/{restaurant['id']}")).status_code == 200


async def test_outbox_list_prints_a_failing_task(failing_task):
    rows = read_rows(await run_command("outbox", "list"))

    assert rows == [
        [
            str(failing_task.id),
            "release_payment",
            "1",
            "2027-01-13T17:00:02+00:00",
            "card vault answered status 500",
        ]
    ]


async def test_outbox_list_omits_a_task_that_has_not_failed(customer, placed_order):
    await cancel_order(customer, placed_order)

    assert read_rows(await run_command("outbox", "list")) == []


@pytest.mark.parametrize("passes_task_id", [True, False])
async def test_outbox_retry_makes_a_failing_task_due(failing_task, runtime, card_vault, passes_task_id):
    arguments = [str(failing_task.id)] if passes_task_id else []

    await run_command("outbox", "retry", *arguments)
    await run_due_work(runtime)

    assert [payment.state for payment in card_vault.payments] == ["voided"]


@pytest.mark.parametrize("command", ["restaurants approve", "outbox retry"])
async def test_unknown_id_is_reported_in_one_line(command):
    unknown_id = str(uuid4())

    result = await run_command(*command.split(), unknown_id)

    assert read_error_line(result).endswith(f"{unknown_id} not found")


async def test_unreachable_database_is_reported_in_one_line(monkeypatch):
    with reserve_closed_port() as address:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://{address}/swingby")

        result = await run_command("outbox", "list")

    assert read_error_line(result).startswith("cannot use the database at DATABASE_URL")


async def test_missing_tables_are_reported_with_the_migration_command(monkeypatch):
    monkeypatch.setenv("PGOPTIONS", "-c search_path=empty_schema")

    assert "alembic upgrade head" in read_error_line(await run_command("outbox", "list"))
