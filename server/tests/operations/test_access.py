import pytest

from tests.support.companies import create_company
from tests.support.operations import load_operations
from tests.support.restaurants import create_restaurant
from tests.support.runs import create_team


async def collect_statuses(unauthorized_client, actors, variables, access_levels):
    """Send each request as unauthorized_client before its actor does; return (route, status) pairs."""
    statuses = set()
    for operation in load_operations():
        if operation.access in access_levels:
            response = await unauthorized_client.request(**operation.build_request(variables))
            statuses.add((operation.route, response.status_code))
        await operation.send_request(actors, variables)
    return statuses


def test_every_operation_has_a_row_in_the_table(shared_app):
    paths = shared_app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert {operation.route for operation in load_operations()} == routes


async def test_signed_out_client_gets_401_from_every_operation_that_is_not_public(
    anonymous_client, actors, variables
):
    statuses = await collect_statuses(anonymous_client, actors, variables, ("user", "party"))

    assert {(route, status) for route, status in statuses if status != 401} == set()


@pytest.mark.parametrize(
    "create_own_record",
    [create_team, create_restaurant, create_company],
    ids=["another_customer", "another_restaurants_staff", "another_companys_admin"],
)
async def test_unauthorized_user_gets_404_for_every_record_of_another_party(
    other_customer, actors, variables, create_own_record
):
    await create_own_record(other_customer)

    statuses = await collect_statuses(other_customer, actors, variables, ("party",))

    assert {(route, status) for route, status in statuses if status != 404} == set()
