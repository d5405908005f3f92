from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from app.factory import create_app
from tests.clients import NEW_PASSWORD, OWNER_EMAIL, PASSWORD, create_client_at, post_login


def send_incorrect_passwords(client, attempt_count):
    for _ in range(attempt_count):
        post_login(client, password="wrong")


def test_login_is_blocked_after_10_incorrect_passwords(client, owner):
    with time_machine.travel(timedelta(), tick=False):
        send_incorrect_passwords(client, 10)

        response = post_login(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_login_is_allowed_again_after_15_minutes(client, owner):
    send_incorrect_passwords(client, 11)

    with time_machine.travel(timedelta(minutes=15)):
        assert post_login(client).status_code == 200


def test_successful_login_clears_the_count(client, owner):
    send_incorrect_passwords(client, 9)
    post_login(client)

    assert post_login(client).status_code == 200


def test_limit_holds_on_another_server(client, owner, settings, mail_sender):
    send_incorrect_passwords(client, 10)

    with TestClient(create_app(settings, mail_sender)) as other_server:
        assert post_login(other_server).status_code == 429


@pytest.mark.parametrize(
    ("blocked_host", "host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_limit_blocks_only_one_address_or_ipv6_network(
    app, owner, blocked_host, host, expected_status
):
    send_incorrect_passwords(create_client_at(app, blocked_host), 11)

    assert post_login(create_client_at(app, host)).status_code == expected_status


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/change-password", {"currentPassword": "wrong", "newPassword": NEW_PASSWORD}),
        ("/auth/delete-account", {"password": "wrong"}),
    ],
)
def test_password_confirmation_is_blocked_after_10_failures(owner, path, body):
    statuses = [owner.post(path, json=body).status_code for _ in range(11)]

    assert statuses == [403] * 10 + [429]


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [
        ("/auth/signup", [201, 201, 429]),
        ("/auth/login", [401, 401, 429]),
        ("/auth/request-password-reset", [204, 204, 429]),
        ("/auth/reset-password", [400, 400, 429]),
        ("/delete-account", [403, 403, 429]),
    ],
)
def test_address_is_limited_across_emails(app, client, settings, path, expected_statuses):
    app.state.settings = settings.model_copy(update={"auth_requests_per_address": 2})
    fields = {"password": PASSWORD, "code": "0", "newPassword": NEW_PASSWORD}
    bodies = [{"email": f"user{index}@example.com", **fields} for index in range(3)]

    statuses = [client.post(path, json=body).status_code for body in bodies]

    assert statuses == expected_statuses


def test_address_limit_holds_for_another_spelling_of_the_path(app, client, settings):
    app.state.settings = settings.model_copy(update={"auth_requests_per_address": 1})
    post_login(client)

    # Starlette's route patterns end in `$`, which also matches before a final line feed.
    response = client.post("/auth/login%0A", json={"email": OWNER_EMAIL, "password": PASSWORD})

    assert response.status_code == 429
