"""Strava's API: https://developers.strava.com/docs/"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import urlencode

import httpx2
from pydantic import BaseModel, SecretStr

from app.exports.fit.encoder import FIT_FILE_NAME, FIT_MEDIA_TYPE
from app.exports.platforms.client import (
    AuthorizationError,
    RejectedError,
    Tokens,
    UnavailableError,
    Upload,
    UploadDone,
    UploadProcessing,
)
from app.exports.platforms.responses import (
    check_scope,
    check_status,
    parse_body,
    translate_network_errors,
)

UPLOAD_SCOPE = "activity:write"
REFRESH_MARGIN = timedelta(minutes=5)


class UploadResponse(BaseModel):
    id_str: str
    activity_id: int | None = None
    error: str | None = None


class FaultDetail(BaseModel):
    resource: str


class FaultResponse(BaseModel):
    errors: list[FaultDetail] = []


@dataclass(frozen=True)
class StravaClient:
    http_client: httpx2.Client
    client_id: str
    client_secret: SecretStr
    oauth_url: str
    api_url: str

    def build_authorization_url(self, redirect_uri: str, state: str) -> str:
        query = {
            "client_id": self.client_id,
            "redirect_uri": redirect_uri,
            "response_type": "code",
            # Without this, a user who unticked the scope once might not be asked again.
            "approval_prompt": "force",
            "scope": UPLOAD_SCOPE,
            "state": state,
        }
        return f"{self.oauth_url}/mobile/authorize?{urlencode(query)}"

    def exchange_code(self, code: str, callback_scope: str) -> Tokens:
        check_scope(callback_scope, UPLOAD_SCOPE)
        return self._request_tokens({"grant_type": "authorization_code", "code": code})

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        if tokens.expires_at and tokens.expires_at > datetime.now(UTC) + REFRESH_MARGIN:
            return tokens
        return self._request_tokens(
            {"grant_type": "refresh_token", "refresh_token": tokens.refresh_token}
        )

    @translate_network_errors()
    def revoke_tokens(self, tokens: Tokens) -> None:
        # Revoking either token revokes both, and the refresh token does not expire.
        response = self.http_client.post(
            f"{self.oauth_url}/revoke",
            auth=(self.client_id, self.client_secret.get_secret_value()),
            data={"token": tokens.refresh_token},
        )
        check_response(response)

    @translate_network_errors()
    def send_upload(self, tokens: Tokens, upload: Upload) -> UploadDone | UploadProcessing:
        headers = {"Authorization": f"Bearer {tokens.access_token}"}
        if upload.upload_id is None:
            response = self.http_client.post(
                f"{self.api_url}/uploads",
                headers=headers,
                data={"data_type": "fit", "sport_type": "Swim", "external_id": upload.external_id},
                files={"file": (FIT_FILE_NAME, upload.fit_file, FIT_MEDIA_TYPE)},
            )
        else:
            response = self.http_client.get(
                f"{self.api_url}/uploads/{upload.upload_id}", headers=headers
            )
        return parse_upload_result(response)

    @translate_network_errors()
    def _request_tokens(self, grant: dict[str, str | None]) -> Tokens:
        credentials = {
            "client_id": self.client_id,
            "client_secret": self.client_secret.get_secret_value(),
        }
        response = self.http_client.post(f"{self.oauth_url}/token", data=credentials | grant)
        try:
            check_response(response)
        except RejectedError as error:
            raise AuthorizationError(f"the {grant['grant_type']} is invalid") from error
        return parse_body(response, Tokens)


def parse_upload_result(response: httpx2.Response) -> UploadDone | UploadProcessing:
    # Strava has no error code for a duplicate, only this text, with a status of 2xx or 400.
    if "duplicate of" in response.text:
        return UploadDone()
    check_response(response)
    upload = parse_body(response, UploadResponse)
    if upload.error:
        raise RejectedError(f"upload {upload.id_str} failed with {upload.error!r}")
    return UploadProcessing(upload.id_str) if upload.activity_id is None else UploadDone()


def check_response(response: httpx2.Response) -> None:
    if is_application_fault(response):
        raise UnavailableError(f"Strava refused the application with status {response.status_code}")
    check_status(response)


def is_application_fault(response: httpx2.Response) -> bool:
    """Detect an inactive application or incorrect credentials, which must not expire any link."""
    if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED):
        fault = parse_body(response, FaultResponse)
        return any(detail.resource == "Application" for detail in fault.errors)
    return response.status_code == HTTPStatus.FORBIDDEN
