import os

import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel
from starlette.datastructures import State

from app.database import create_database_engine
from app.factory import create_app
from dev.mail import FakeMailSender
from dev.prepare_database import prepare_database
from dev.settings import create_development_settings
from tests.clients import OTHER_EMAIL, OWNER_EMAIL, sign_up

DATABASE_NAME = os.environ.get("TEST_DATABASE_NAME", "lanecall_pytest")


@pytest.fixture(scope="session", autouse=True)
def share_event_loop():
    """Without a portal, `TestClient` starts an event loop and its threads for every request."""
    with start_blocking_portal() as portal, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(TestClient, "portal", portal)
        yield


@pytest.fixture(scope="session")
def settings():
    return create_development_settings(DATABASE_NAME)


@pytest.fixture(scope="session")
def migrated_engine(settings):
    # Every connection that libpq opens then commits without waiting for the disk.
    os.environ["PGOPTIONS"] = "-c synchronous_commit=off"
    prepare_database(DATABASE_NAME, reset=True)
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """An engine on a database whose tables are empty."""
    with migrated_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_engine


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture(scope="session")
def shared_app(migrated_engine, settings):
    """Building the routes, connecting and compiling the queries takes longer than most tests."""
    app = create_app(settings, FakeMailSender())
    yield app
    app.state.database.engine.dispose()


@pytest.fixture
def app(shared_app, engine, mail_sender, monkeypatch):
    """The shared app with a copy of its state, whose attributes a test may replace."""
    state = {key: shared_app.state[key] for key in shared_app.state}
    monkeypatch.setattr(shared_app, "state", State({**state, "mail_sender": mail_sender}))
    return shared_app


@pytest.fixture
def client(app):
    """An anonymous client."""
    return TestClient(app)


@pytest.fixture
def owner(app):
    return sign_up(app, OWNER_EMAIL)


@pytest.fixture
def other_user(app):
    return sign_up(app, OTHER_EMAIL)
