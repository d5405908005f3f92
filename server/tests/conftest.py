import os

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel

from app.database import create_database_engine
from app.factory import create_app
from dev.mail import FakeMailSender
from dev.prepare_database import prepare_database
from dev.settings import create_development_settings
from tests.clients import OTHER_EMAIL, OWNER_EMAIL, sign_up

DATABASE_NAME = os.environ.get("TEST_DATABASE_NAME", "lanecall_pytest")


@pytest.fixture(scope="session")
def settings():
    return create_development_settings(DATABASE_NAME)


@pytest.fixture(scope="session")
def migrated_engine(settings):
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


@pytest.fixture
def app(engine, settings, mail_sender):
    app = create_app(settings, mail_sender)
    yield app
    app.state.database.engine.dispose()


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
