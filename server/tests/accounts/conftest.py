import pytest

from tests.support.sign_in import SignInClient


@pytest.fixture
def client(app):
    return SignInClient(app)
