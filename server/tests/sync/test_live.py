import json
import time
from contextlib import contextmanager

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from app.factory import create_app
from tests.builders import build_workout
from tests.clients import NEW_PASSWORD, PASSWORD, create_client, get_token, log_in, push_changes

TIMEOUT_S = 20
PULL_MESSAGE = {"type": "pull"}
LISTENER_PID_QUERY = text("""
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %'
""")


@pytest.fixture(autouse=True)
def remove_reconnect_delay(monkeypatch):
    monkeypatch.setattr("app.sync.listener.RECONNECT_DELAY_S", 0)


@pytest.fixture
def url(server_address):
    return f"ws://{server_address}/sync/live"


@pytest.fixture
def listener_pid(server_address, engine):
    """The PostgreSQL backend of the server's listener, once it is listening."""
    deadline = time.monotonic() + TIMEOUT_S
    while time.monotonic() < deadline:
        with engine.connect() as connection:
            if pid := connection.scalar(LISTENER_PID_QUERY):
                return pid
    raise TimeoutError(f"No LISTEN connection after {TIMEOUT_S} s")


@pytest.fixture
def websocket(url, owner, listener_pid):
    """The owner's connection, after its first message."""
    with connect_as(url, owner) as websocket:
        receive_message(websocket)
        yield websocket


@contextmanager
def connect_as(url, client):
    with connect(url, proxy=None) as websocket:
        websocket.send(json.dumps({"token": get_token(client)}))
        yield websocket


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_S))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        websocket.recv(TIMEOUT_S)
    return websocket.close_code


def test_authentication_is_answered_with_a_pull_message(url, owner, listener_pid):
    with connect_as(url, owner) as websocket:
        assert receive_message(websocket) == PULL_MESSAGE


def test_push_to_another_server_sends_a_pull_message(websocket, owner, settings, mail_sender):
    other_server = create_app(settings, mail_sender)

    with create_client(other_server, get_token(owner)) as client:
        push_changes(client, workouts=[build_workout()])

    assert receive_message(websocket) == PULL_MESSAGE


def test_other_users_push_sends_no_message(url, websocket, owner, other_user):
    with connect_as(url, other_user) as other_websocket:
        receive_message(other_websocket)
        push_changes(other_user, workouts=[build_workout()])
        receive_message(other_websocket)

    owner.post("/auth/logout")

    # A pull message would arrive before the close frame, and fail this call.
    assert receive_close_code(websocket) == 1008


@pytest.mark.parametrize(
    "message", ['{"token": "invalid"}', '{"token": "\\ud800"}', "{}", "text", b"\xff"]
)
def test_invalid_first_message_closes_the_connection(url, message):
    with connect(url, proxy=None) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 1008


def test_authentication_timeout_closes_the_connection(url, monkeypatch):
    monkeypatch.setattr("app.sync.live.AUTHENTICATION_TIMEOUT_S", 0)

    with connect(url, proxy=None) as websocket:
        assert receive_close_code(websocket) == 1013


def test_logout_closes_the_connection(websocket, owner):
    owner.post("/auth/logout")

    assert receive_close_code(websocket) == 1008


def test_password_change_on_another_phone_closes_the_connection(websocket, app):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    log_in(app).post("/auth/change-password", json=body)

    assert receive_close_code(websocket) == 1008


def test_account_deletion_closes_the_connection(websocket, owner):
    owner.post("/auth/delete-account", json={"password": PASSWORD})

    assert receive_close_code(websocket) == 1008


def test_listener_reconnection_sends_a_pull_message(websocket, session, listener_pid):
    session.exec(text(f"SELECT pg_terminate_backend({listener_pid})"))

    assert receive_message(websocket) == PULL_MESSAGE


def test_push_after_listener_reconnection_sends_a_pull_message(
    websocket, owner, session, listener_pid
):
    session.exec(text(f"SELECT pg_terminate_backend({listener_pid})"))
    receive_message(websocket)

    push_changes(owner, workouts=[build_workout()])

    assert receive_message(websocket) == PULL_MESSAGE
