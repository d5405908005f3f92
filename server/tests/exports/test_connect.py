from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from app.exports.models import ExportLinkRow
from app.exports.platforms.registry import create_platform_clients
from app.exports.settings import ExportSettings
from tests.clients import pull_page
from tests.exports.helpers import grant_consent, parse_query, post_authorization, pull_link_statuses


def start_strava_link(client):
    return parse_query(post_authorization(client, "strava").json()["authorizationUrl"])


def test_lists_the_configured_platforms(owner):
    assert owner.get("/exports/platforms").json() == ["strava", "intervals_icu"]


def test_omits_a_platform_without_a_client_secret(app, owner, settings, fake_server):
    export_settings = settings.exports.model_copy(update={"strava_client_secret": None})
    app.state.platform_clients = create_platform_clients(export_settings, fake_server)

    assert owner.get("/exports/platforms").json() == ["intervals_icu"]


def test_refuses_to_link_a_platform_that_is_not_configured(owner, platform_clients):
    del platform_clients["strava"]

    assert post_authorization(owner, "strava").status_code == 404


def test_development_settings_allow_a_loopback_return_url(owner):
    assert post_authorization(owner, "strava", "http://localhost:8081/exports").status_code == 200


def test_default_settings_refuse_a_loopback_return_url(app, owner, settings):
    app.state.settings = settings.model_copy(update={"exports": ExportSettings()})

    assert post_authorization(owner, "strava", "http://localhost:8081/exports").status_code == 400


@pytest.mark.parametrize(
    "return_url",
    [
        "https://example.com/",
        "//example.com",
        "lanecall://exports.example.com",
        "lanecall://exports\n",
        "http://localhost:8081@example.com/",
        "http://localhost.example.com:8081/",
    ],
)
def test_refuses_any_other_return_url(owner, return_url):
    assert post_authorization(owner, "strava", return_url).status_code == 400


def test_callback_forwards_only_code_scope_and_state(owner, client):
    state = start_strava_link(owner)["state"]
    query = {"code": "a&b=c", "scope": "read", "state": state, "next": "https://example.com"}

    response = client.get("/exports/callback", params=query, follow_redirects=False)

    location = response.headers["Location"]
    assert location.startswith("lanecall://exports?")
    assert parse_query(location) == {"code": "a&b=c", "scope": "read", "state": state}


@pytest.mark.parametrize("state", ["", "forged", "クロール"])
def test_callback_does_not_redirect_for_an_invalid_state(client, state):
    response = client.get("/exports/callback", params={"state": state}, follow_redirects=False)

    assert response.status_code == 400


def test_callback_returns_an_expired_state_to_the_app(owner, client, time_machine):
    state = start_strava_link(owner)["state"]
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=31))

    response = client.get("/exports/callback", params={"state": state}, follow_redirects=False)

    assert response.status_code == 303


def test_callback_alone_links_nothing(owner, fake_server, platform):
    grant_consent(owner, fake_server, platform)

    assert pull_link_statuses(owner) == {}


def test_declined_consent_returns_to_the_app_without_a_code(owner, fake_server, platform):
    parameters = grant_consent(owner, fake_server, platform, decision="cancel")

    assert list(parameters) == ["state"]


def test_completed_link_appears_in_a_pull(owner, connect_platform, platform):
    connect_platform(platform)

    assert pull_link_statuses(owner) == {platform: "connected"}


def test_pull_without_changed_records_carries_the_links(owner, connect_platform):
    cursor = pull_page(owner)["cursor"]

    connect_platform("intervals_icu")

    assert pull_page(owner, cursor)["exportLinks"] == [
        {"platform": "intervals_icu", "status": "connected", "expiresAt": None}
    ]


def test_link_is_invisible_to_another_user(other_user, connect_platform):
    connect_platform("strava")

    assert pull_link_statuses(other_user) == {}


def test_another_user_cannot_complete_the_link(owner, other_user, fake_server, platform):
    parameters = grant_consent(owner, fake_server, platform)

    assert other_user.post(f"/exports/links/{platform}", json=parameters).status_code == 400


def test_refuses_a_state_from_another_platform(owner, fake_server):
    parameters = grant_consent(owner, fake_server, "intervals_icu")
    parameters["state"] = start_strava_link(owner)["state"]

    assert owner.post("/exports/links/intervals_icu", json=parameters).status_code == 400


def test_refuses_a_state_older_than_30_minutes(owner, fake_server, time_machine):
    parameters = grant_consent(owner, fake_server, "strava")
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=31))

    assert owner.post("/exports/links/strava", json=parameters).status_code == 400


def test_refuses_a_code_that_was_already_used(owner, fake_server, platform):
    parameters = grant_consent(owner, fake_server, platform)
    owner.post(f"/exports/links/{platform}", json=parameters)

    assert owner.post(f"/exports/links/{platform}", json=parameters).status_code == 400


def test_refuses_a_consent_without_the_upload_scope(owner, fake_server, platform):
    parameters = grant_consent(owner, fake_server, platform, scope="")

    response = owner.post(f"/exports/links/{platform}", json=parameters)

    assert response.status_code == 403
    assert pull_link_statuses(owner) == {}


def test_response_holds_no_token(owner, fake_server):
    parameters = grant_consent(owner, fake_server, "strava")

    response = owner.post("/exports/links/strava", json=parameters)

    assert list(response.json()) == ["platform", "status", "expiresAt"]


def test_stores_no_token_as_plain_text(session, connect_platform):
    athlete = connect_platform("strava")

    stored_row = str(session.exec(select(ExportLinkRow)).one().model_dump())

    assert athlete.access_token not in stored_row
    assert athlete.refresh_token not in stored_row
