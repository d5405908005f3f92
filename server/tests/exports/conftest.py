import pytest
from fastapi.testclient import TestClient

from app.exports.platforms.registry import create_platform_clients
from app.exports.processor import ExportProcessor
from dev.platforms.serve import create_platforms_app
from dev.platforms.store import PlatformStore
from tests.exports.helpers import IMMEDIATE_RETRY_POLICY, link_platform


@pytest.fixture(params=["strava", "intervals_icu"])
def platform(request):
    return request.param


@pytest.fixture
def platform_store():
    return PlatformStore()


@pytest.fixture(scope="session")
def platforms_app():
    """Shared by all tests, because building the routes takes longer than most tests."""
    return create_platforms_app(PlatformStore())


@pytest.fixture
def fake_server(platforms_app, platform_store):
    """An HTTP client that reaches the fake platforms without a socket."""
    platforms_app.state.store = platform_store
    return TestClient(platforms_app, follow_redirects=False)


@pytest.fixture
def platform_clients(settings, fake_server):
    return create_platform_clients(settings.exports, fake_server)


@pytest.fixture
def app(app, platform_clients):
    app.state.platform_clients = platform_clients
    return app


@pytest.fixture
def connect_platform(owner, fake_server, platform_store):
    """A function that links the owner to a platform and returns the fake server's athlete."""

    def connect_platform(platform):
        link_platform(owner, fake_server, platform, athlete_name="owner")
        return platform_store.find_athlete(platform, "name", "owner")

    return connect_platform


@pytest.fixture
def retry_policy():
    return IMMEDIATE_RETRY_POLICY


@pytest.fixture
def processor(engine, platform_clients, settings, retry_policy):
    return ExportProcessor(engine, platform_clients, settings.secret_key, retry_policy)
