"""Responses that the fake server never gives."""

from datetime import UTC, datetime

import httpx2
import pytest

from app.exports.platforms.client import (
    RejectedError,
    Tokens,
    UnavailableError,
    Upload,
    UploadDone,
    UploadProcessing,
)
from app.exports.platforms.registry import create_platform_clients
from tests.exports.helpers import grant_consent

UPLOAD = Upload(b"fit", "workout-1")
TOKENS = Tokens(
    access_token="access", refresh_token="refresh", expires_at=datetime(2026, 1, 1, tzinfo=UTC)
)


@pytest.fixture
def create_clients(settings):
    def create_clients(handle_request):
        http_client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
        return create_platform_clients(settings.exports, http_client)

    return create_clients


def create_handler(status_code, **content):
    return lambda _request: httpx2.Response(status_code, **content)


def raise_timeout(_request):
    raise httpx2.ReadTimeout("timed out")


def build_application_fault(code):
    return {"message": "Error", "errors": [{"resource": "Application", "field": "", "code": code}]}


def test_timeout_means_unavailable(create_clients, platform):
    client = create_clients(raise_timeout)[platform]

    with pytest.raises(UnavailableError):
        client.send_upload(TOKENS, UPLOAD)


def test_timeout_while_linking_responds_with_502(app, owner, fake_server, create_clients, platform):
    parameters = grant_consent(owner, fake_server, platform)
    app.state.platform_clients = create_clients(raise_timeout)

    assert owner.post(f"/exports/links/{platform}", json=parameters).status_code == 502


def test_html_instead_of_tokens_means_unavailable(create_clients, platform):
    client = create_clients(create_handler(200, text="<html>Maintenance</html>"))[platform]

    with pytest.raises(UnavailableError):
        client.exchange_code("code", "activity:write")


def test_html_403_from_a_proxy_means_unavailable(create_clients):
    client = create_clients(create_handler(403, text="<html>Request blocked</html>"))["strava"]

    with pytest.raises(UnavailableError):
        client.send_upload(TOKENS, UPLOAD)


@pytest.mark.parametrize("scope", ["read,activity:write", "activity:write read"])
def test_strava_scopes_are_separated_by_commas_or_spaces(create_clients, scope):
    client = create_clients(create_handler(200, json={"access_token": "new"}))["strava"]

    assert client.exchange_code("code", scope).access_token == "new"


def test_strava_keeps_a_64_bit_upload_id(create_clients):
    body = {"id_str": "9007199254740993", "activity_id": None, "error": None}
    client = create_clients(create_handler(201, json=body))["strava"]

    assert client.send_upload(TOKENS, UPLOAD) == UploadProcessing("9007199254740993")


def test_strava_duplicate_with_status_400_counts_as_done(create_clients):
    body = {"id_str": "1", "error": "swim.fit duplicate of activity 42"}
    client = create_clients(create_handler(400, json=body))["strava"]

    assert client.send_upload(TOKENS, UPLOAD) == UploadDone()


def test_strava_status_400_means_rejected(create_clients):
    client = create_clients(create_handler(400, json={"message": "Bad Request"}))["strava"]

    with pytest.raises(RejectedError):
        client.send_upload(TOKENS, UPLOAD)


def test_inactive_strava_application_means_unavailable(create_clients):
    client = create_clients(create_handler(403, json=build_application_fault("Inactive")))["strava"]

    with pytest.raises(UnavailableError):
        client.send_upload(TOKENS, UPLOAD)


def test_incorrect_strava_client_secret_means_unavailable(create_clients):
    client = create_clients(create_handler(401, json=build_application_fault("invalid")))["strava"]

    with pytest.raises(UnavailableError):
        client.refresh_tokens(TOKENS)
