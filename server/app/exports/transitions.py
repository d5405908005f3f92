"""The status changes of an export. Each ends the lease, so a worker's late result is ignored."""

from datetime import UTC, datetime, timedelta

from app.exports.models import ExportRow
from app.exports.schemas import ExportFailureReason, LinkStatus


def start_export(export: ExportRow, link_status: LinkStatus) -> None:
    """With an expired link the export fails at once, and restarts when the user reconnects."""
    if link_status == "expired":
        fail_export(export, "link_expired")
        return
    export.status = "pending"
    export.failure_reason = None
    export.attempt_count = 0
    export.upload_id = None
    schedule_attempt(export, timedelta(0))


def schedule_attempt(export: ExportRow, delay: timedelta) -> None:
    export.due_at = datetime.now(UTC) + delay
    export.lease_id = None


def complete_export(export: ExportRow) -> None:
    export.status = "done"
    dequeue_export(export)


def fail_export(export: ExportRow, reason: ExportFailureReason) -> None:
    export.status = "failed"
    export.failure_reason = reason
    dequeue_export(export)


def dequeue_export(export: ExportRow) -> None:
    export.due_at = None
    export.lease_id = None
    export.fit_file = None
