from typing import Literal

from app.schemas import ApiModel, Timestamp

Platform = Literal["strava", "intervals_icu"]
ExportStatus = Literal["pending", "done", "failed"]
ExportFailureReason = Literal["link_expired", "rejected", "unavailable"]


class ExportLink(ApiModel):
    platform: Platform
    status: Literal["connected", "expired"]
    expires_at: Timestamp | None


class ExportDetail(ApiModel):
    failure_reason: ExportFailureReason | None
    # The `updated_at` of the workout version that the platform received.
    workout_updated_at: Timestamp | None
