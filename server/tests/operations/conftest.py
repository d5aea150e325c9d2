import pytest

from tests.support.operations import ACTOR_NAMES, build_initial_variables
from tests.support.users import create_user_client


@pytest.fixture
async def actors(app):
    return {name: await create_user_client(app) for name in ACTOR_NAMES}


@pytest.fixture
def variables(actors, clock):
    return build_initial_variables(actors, clock.get_time().date())
