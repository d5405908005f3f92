from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, Text, text
from sqlmodel import Field, SQLModel

from app.exports.schemas import ExportFailureReason, ExportStatus, LinkStatus, Platform


class ExportLinkRow(SQLModel, table=True):
    """A user's authorization to upload to one platform."""

    __tablename__ = "export_links"
    __table_args__ = (CheckConstraint("status IN ('connected', 'expired')", name="status_valid"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    platform: Platform = Field(primary_key=True, sa_type=Text)
    status: LinkStatus = Field(sa_type=Text)
    encrypted_tokens: bytes
    expires_at: datetime | None


class ExportRow(SQLModel, table=True):
    """The export of one workout to one platform. The pending rows are the worker's queue."""

    __tablename__ = "exports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "workout_id"], ["workouts.user_id", "workouts.id"], ondelete="CASCADE"
        ),
        CheckConstraint("status IN ('pending', 'done', 'failed')", name="status_valid"),
        CheckConstraint(
            "(status = 'failed') = (failure_reason IS NOT NULL)", name="failure_has_reason"
        ),
        Index("ix_exports_due_at", "due_at", postgresql_where=text("status = 'pending'")),
    )

    user_id: UUID = Field(primary_key=True)
    workout_id: str = Field(primary_key=True)
    platform: Platform = Field(primary_key=True, sa_type=Text)
    status: ExportStatus = Field(default="pending", sa_type=Text)
    failure_reason: ExportFailureReason | None = Field(default=None, sa_type=Text)
    # The time of the next attempt. While a worker holds the lease, the end of the lease.
    due_at: datetime | None = None
    lease_id: UUID | None = None
    attempt_count: int = 0
    # Stored before the first attempt, so that retries send the same bytes even after an edit.
    fit_file: bytes | None = None
    # The `updated_at` of the workout version in `fit_file`.
    workout_updated_at: datetime | None = None
    # Set while the platform is processing the file.
    upload_id: str | None = None
