import pytest

from tests.servers import run_server


@pytest.fixture
def server_address(app):
    with run_server(app) as port:
        yield f"127.0.0.1:{port}"
