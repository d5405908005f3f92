"""No input causes a 500. `TestClient` raises any exception that the app does not handle."""

import json

import hypothesis
import pytest
from hypothesis import HealthCheck, given
from hypothesis import strategies as st
from sqlmodel import delete

from app.sync.models import SYNCED_TABLES
from tests.builders import (
    build_change_set,
    build_lap,
    build_rest,
    build_set,
    build_settings,
    build_track_point,
    build_workout,
)
from tests.clients import NEW_PASSWORD, OWNER_EMAIL
from tests.json_paths import MISSING, list_paths, replace_value

EDGE_VALUES = [
    *(MISSING, None, True, [], {}, {"\ud800": "\x00"}),
    *("", "a\x00", "\ud800", "a" * 5000, "a\x00@example.com", "a@xn--a.com"),
    *(float("nan"), float("inf"), 1e308, 5e-324, -1, 2**31, 2**63, 10**400),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "1970-01-01T00:00:00+23:59"),
]
CHANGE_SET = {
    **build_change_set(),
    "workouts": [
        build_workout(
            segments=[build_set([build_lap()]), build_rest(20)],
            track=[build_track_point()],
            encodedTrack={"polyline": "??", "timeDeltaRuns": [[0, 1]]},
            programId="program-1",
        )
    ],
    "settings": build_settings(displayName="", weightKg=70),
}
AUTH_BODIES = {
    "/auth/signup": {
        "email": "new@example.com",
        "password": NEW_PASSWORD,
        "settings": build_settings(),
    },
    "/auth/login": {"email": OWNER_EMAIL, "password": "wrong"},
    "/auth/change-password": {"currentPassword": "wrong", "newPassword": NEW_PASSWORD},
    "/auth/request-password-reset": {"email": OWNER_EMAIL},
    "/auth/reset-password": {"email": OWNER_EMAIL, "code": "0", "newPassword": NEW_PASSWORD},
    "/auth/delete-account": {"password": "wrong"},
}

values = st.sampled_from(EDGE_VALUES) | st.text(st.characters()) | st.floats()
fuzz_settings = hypothesis.settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def post_json_text(client, url, content):
    """Unlike the `json` argument, `content` can hold NaN and lone surrogates."""
    return client.post(url, content=content, headers={"Content-Type": "application/json"})


@hypothesis.settings(fuzz_settings, max_examples=150)
@given(path=st.sampled_from(list_paths(CHANGE_SET)), value=values)
def test_push_with_any_value_is_rejected_or_can_be_pulled(owner, session, path, value):
    # The record of an earlier example has the same version, and would win.
    session.exec(delete(SYNCED_TABLES[path[0]]))
    session.commit()

    response = post_json_text(owner, "/sync", json.dumps(replace_value(CHANGE_SET, path, value)))

    assert response.status_code in (204, 422)
    assert response.status_code == 422 or owner.get("/sync").status_code == 200


@pytest.mark.parametrize(("url", "body"), AUTH_BODIES.items())
@fuzz_settings
@given(data=st.data(), value=values)
def test_auth_route_handles_any_value(owner, url, body, data, value):
    path = data.draw(st.sampled_from(list_paths(body)))

    response = post_json_text(owner, url, json.dumps(replace_value(body, path, value)))

    assert response.status_code < 500


@fuzz_settings
@given(since=st.text() | st.floats() | st.datetimes().map(lambda value: f"{value.isoformat()}Z"))
def test_pull_handles_any_cursor(owner, since):
    assert owner.get("/sync", params={"since": since}).status_code in (200, 422)


@fuzz_settings
@given(token=st.binary())
def test_arbitrary_token_is_rejected(client, token):
    assert client.get("/sync", headers={"Authorization": b"Bearer " + token}).status_code == 401


@fuzz_settings
@given(email=st.text(), password=st.text())
def test_deletion_form_handles_any_text(client, email, password):
    response = client.post("/delete-account", data={"email": email, "password": password})

    assert response.is_client_error


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "not_utf8", "deeply_nested", "long_integer"],
)
def test_malformed_body_is_a_client_error(owner, content):
    assert post_json_text(owner, "/sync", content).is_client_error
