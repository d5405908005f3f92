"""Decides what follows an upload attempt: done, failed or another attempt."""

from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import Session

from app.exports.links import expire_link
from app.exports.models import ExportRow
from app.exports.platforms.client import (
    AuthorizationError,
    PlatformError,
    RateLimitError,
    RejectedError,
    UploadDone,
    UploadProcessing,
)
from app.exports.transitions import complete_export, fail_export, schedule_attempt

Outcome = UploadDone | UploadProcessing | PlatformError


@dataclass(frozen=True)
class RetryPolicy:
    """By default, 12 attempts span 68 minutes."""

    max_attempt_count: int = 12
    # Also the first polling interval, for which Strava requires at least 1 s.
    first_retry_delay: timedelta = timedelta(seconds=2)
    # Strava counts requests per quarter of an hour.
    rate_limit_delay: timedelta = timedelta(minutes=15)
    # After this, the export of a worker that has died is due again.
    lease_duration: timedelta = timedelta(minutes=2)

    def calculate_delay(self, attempt_count: int) -> timedelta:
        return self.first_retry_delay * 2.0 ** (attempt_count - 1)


def apply_outcome(
    session: Session, export: ExportRow, outcome: Outcome, policy: RetryPolicy
) -> None:
    match outcome:
        case UploadDone():
            complete_export(export)
        case UploadProcessing() if export.upload_id is None:
            export.upload_id = outcome.upload_id
            # Polling gets a full set of attempts, however many the upload took.
            export.attempt_count = 0
            schedule_attempt(export, policy.first_retry_delay)
        case AuthorizationError():
            expire_link(session, export.user_id, export.platform)
        case RejectedError():
            fail_export(export, "rejected")
        case RateLimitError():
            # A daily limit can last for hours, so this attempt does not count.
            export.attempt_count -= 1
            schedule_attempt(export, policy.rate_limit_delay)
        case _ if export.attempt_count < policy.max_attempt_count:
            schedule_attempt(export, policy.calculate_delay(export.attempt_count))
        case _:
            fail_export(export, "unavailable")
