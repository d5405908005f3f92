from typing import Literal

from pydantic import Field

from app.schemas import ApiModel, Timestamp

Platform = Literal["strava", "intervals_icu"]
LinkStatus = Literal["connected", "expired"]
ExportStatus = Literal["pending", "done", "failed"]
ExportFailureReason = Literal["link_expired", "rejected", "unavailable"]


class ExportLink(ApiModel):
    platform: Platform
    status: LinkStatus
    # When the access token expires. The server refreshes it, so only `status` calls for action.
    expires_at: Timestamp | None


class ExportDetail(ApiModel):
    failure_reason: ExportFailureReason | None
    # The `updated_at` of the workout version that the platform received.
    workout_updated_at: Timestamp | None


class WorkoutExports(ApiModel):
    exports: dict[Platform, ExportStatus]
    export_details: dict[Platform, ExportDetail]


class ExportRequest(ApiModel):
    # Null selects every linked platform.
    platform: Platform | None = None


class AuthorizationRequest(ApiModel):
    return_url: str = Field(max_length=200)


class AuthorizationResponse(ApiModel):
    authorization_url: str


class LinkRequest(ApiModel):
    """The query parameters that the return URL received."""

    code: str = Field(min_length=1, max_length=1000)
    scope: str = Field(default="", max_length=1000)
    state: str = Field(max_length=2000)
