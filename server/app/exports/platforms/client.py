"""The interface that every platform's client implements."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from pydantic import BaseModel, ConfigDict, Field


class PlatformError(Exception):
    """A request to a platform failed. The message never contains a token."""


class AuthorizationError(PlatformError):
    """The platform does not accept the user's token or authorization code."""


class MissingScopeError(PlatformError):
    """The user did not grant the permission to upload."""


class RateLimitError(PlatformError):
    """The application has used up its requests for now."""


class RejectedError(PlatformError):
    """The platform refused the request, and would refuse it again."""


class UnavailableError(PlatformError):
    """The request failed for a reason that has nothing to do with the user or the file."""


class Tokens(BaseModel):
    model_config = ConfigDict(frozen=True)

    access_token: str = Field(repr=False)
    refresh_token: str | None = Field(default=None, repr=False)
    # None when the access token does not expire.
    expires_at: datetime | None = None


@dataclass(frozen=True)
class Upload:
    fit_file: bytes
    external_id: str
    # The `upload_id` of an earlier `UploadProcessing` result for this file.
    upload_id: str | None = None


@dataclass(frozen=True)
class UploadDone:
    """The platform has the activity, from this upload or from an earlier one."""


@dataclass(frozen=True)
class UploadProcessing:
    upload_id: str


class PlatformClient(Protocol):
    """Every method that sends a request raises a `PlatformError` when it fails."""

    def build_authorization_url(self, redirect_uri: str, state: str) -> str: ...

    def exchange_code(self, code: str, callback_scope: str) -> Tokens:
        """Exchange an authorization code, after checking that the user allowed uploads."""

    def refresh_tokens(self, tokens: Tokens) -> Tokens:
        """Return new tokens if `tokens` are about to expire, and otherwise `tokens`."""

    def revoke_tokens(self, tokens: Tokens) -> None: ...

    def send_upload(self, tokens: Tokens, upload: Upload) -> UploadDone | UploadProcessing:
        """Upload the file, or poll its status when `upload.upload_id` is set."""
