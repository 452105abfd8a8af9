import pytest

from accounts.services import start_session
from tests.builders import build_bearer_header, create_coach
from tests.processes import run_server


@pytest.fixture(scope="package")
def server_origin(django_db_setup):
    with run_server() as origin:
        yield origin


@pytest.fixture
def auth_header(transactional_db):
    return build_bearer_header(start_session(create_coach()))
