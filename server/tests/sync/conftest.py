import pytest

from tests.servers import run_server


@pytest.fixture
def server_address(app):
    with run_server(app) as address:
        yield address
