"""The API of intervals.icu: https://forum.intervals.icu/t/2759"""

from dataclasses import dataclass
from urllib.parse import urlencode

import httpx2
from pydantic import BaseModel, SecretStr

from app.exports.fit.encoder import FIT_FILE_NAME, FIT_MEDIA_TYPE
from app.exports.platforms.client import Tokens, Upload, UploadDone
from app.exports.platforms.responses import (
    check_scope,
    check_status,
    parse_body,
    translate_network_errors,
)

UPLOAD_SCOPE = "ACTIVITY:WRITE"


class TokenResponse(BaseModel):
    access_token: str
    scope: str


@dataclass(frozen=True)
class IntervalsIcuClient:
    http_client: httpx2.Client
    client_id: str
    client_secret: SecretStr
    base_url: str

    def build_authorization_url(self, redirect_uri: str, state: str) -> str:
        query = {
            "client_id": self.client_id,
            "redirect_uri": redirect_uri,
            "scope": UPLOAD_SCOPE,
            "state": state,
        }
        return f"{self.base_url}/oauth/authorize?{urlencode(query)}"

    @translate_network_errors()
    def exchange_code(self, code: str, callback_scope: str) -> Tokens:
        """intervals.icu reports the granted scope with the token, not in the callback."""
        response = self.http_client.post(
            f"{self.base_url}/api/oauth/token",
            data={
                "client_id": self.client_id,
                "client_secret": self.client_secret.get_secret_value(),
                "code": code,
            },
        )
        check_status(response)
        body = parse_body(response, TokenResponse)
        check_scope(body.scope, UPLOAD_SCOPE)
        return Tokens(access_token=body.access_token)

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        """An access token of intervals.icu does not expire."""
        return tokens

    @translate_network_errors()
    def revoke_tokens(self, tokens: Tokens) -> None:
        response = self.http_client.delete(
            f"{self.base_url}/api/v1/disconnect-app",
            headers={"Authorization": f"Bearer {tokens.access_token}"},
        )
        check_status(response)

    @translate_network_errors()
    def send_upload(self, tokens: Tokens, upload: Upload) -> UploadDone:
        """The status is 201 for a new activity, and 200 for a file whose hash is known."""
        response = self.http_client.post(
            # Athlete 0 is the owner of the token.
            f"{self.base_url}/api/v1/athlete/0/activities",
            headers={"Authorization": f"Bearer {tokens.access_token}"},
            params={"external_id": upload.external_id},
            files={"file": (FIT_FILE_NAME, upload.fit_file, FIT_MEDIA_TYPE)},
        )
        check_status(response)
        return UploadDone()
