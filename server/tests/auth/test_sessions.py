from datetime import timedelta

import jwt
import pytest
import time_machine

from tests.builders import build_settings
from tests.clients import create_client, get_token, log_in, post_login, post_signup, push_changes


def test_signup_returns_a_valid_token(app, client):
    response = post_signup(client)

    assert response.status_code == 201
    assert create_client(app, response.json()["token"]).get("/sync").status_code == 200


def test_signup_stores_the_phones_settings(client):
    response = post_signup(client, settings=build_settings(language="ja"))

    assert response.json()["settings"]["language"] == "ja"


@pytest.mark.parametrize(
    "email", ["owner@example.com", " Owner@Example.COM ", "ｏｗｎｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　"]
)
def test_signup_with_any_spelling_of_an_existing_email_conflicts(client, owner, email):
    assert post_signup(client, email).status_code == 409


@pytest.mark.parametrize(
    "email", ["", "owner", "owner@example", "a@example.com\nBcc: b@example.com"]
)
def test_signup_rejects_an_invalid_email(client, email):
    assert post_signup(client, email).status_code == 422


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
def test_signup_password_needs_8_to_128_code_points(client, length, expected_status):
    assert post_signup(client, password="🏊" * length).status_code == expected_status


@pytest.mark.parametrize("email_field", [{"email": "owner@example.com"}, {}])
def test_validation_error_does_not_echo_the_password(client, email_field):
    response = client.post("/auth/signup", json={**email_field, "password": "s3cret"})

    assert response.status_code == 422
    assert "s3cret" not in response.text


def test_login_returns_the_current_settings(client, owner):
    push_changes(owner, settings=build_settings(language="es"))

    assert post_login(client).json()["settings"]["language"] == "es"


def test_login_normalizes_the_email(client, owner):
    response = post_login(client, " OWNER@example.com")

    assert response.json()["user"]["email"] == "owner@example.com"


@pytest.mark.parametrize("password", ["contrasen\u0303a1", "contraseña１"])
def test_login_normalizes_the_password(client, password):
    post_signup(client, password="contraseña1")

    assert post_login(client, password=password).status_code == 200


def test_login_compares_the_password_beyond_72_bytes(client):
    post_signup(client, password="泳" * 30 + "a")

    assert post_login(client, password="泳" * 30 + "b").status_code == 401


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "unknown@example.com"}])
def test_login_rejects_incorrect_credentials(client, owner, credentials):
    response = post_login(client, **credentials)

    assert response.status_code == 401
    assert response.json() == {"detail": "Incorrect email or password"}


def test_logout_revokes_the_token(owner):
    owner.post("/auth/logout")

    assert owner.get("/sync").status_code == 401


def test_logout_keeps_other_tokens(app, owner, other_user):
    log_in(app).post("/auth/logout")

    assert (owner.get("/sync").status_code, other_user.get("/sync").status_code) == (200, 200)


def test_token_expires_after_365_days(owner):
    with time_machine.travel(timedelta(days=365, seconds=1)):
        assert owner.get("/sync").status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_rejected(app, owner, key, algorithm):
    claims = jwt.decode(get_token(owner), options={"verify_signature": False})

    response = create_client(app, jwt.encode(claims, key, algorithm)).get("/sync")

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("POST", "/sync"),
        ("POST", "/auth/logout"),
        ("POST", "/auth/change-password"),
        ("POST", "/auth/delete-account"),
    ],
)
def test_anonymous_request_is_rejected(client, method, path):
    assert client.request(method, path).status_code == 401
