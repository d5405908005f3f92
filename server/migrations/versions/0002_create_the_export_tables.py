"""Create the export tables."""

import sqlalchemy as sa
from alembic import op
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "export_links",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("encrypted_tokens", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", UTCDateTime(), nullable=True),
        sa.CheckConstraint("status IN ('connected', 'expired')", name="status_valid"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "platform"),
    )
    op.create_table(
        "exports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("workout_id", AutoString(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("due_at", UTCDateTime(), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("fit_file", sa.LargeBinary(), nullable=True),
        sa.Column("workout_updated_at", UTCDateTime(), nullable=True),
        sa.Column("upload_id", AutoString(), nullable=True),
        sa.CheckConstraint("status IN ('pending', 'done', 'failed')", name="status_valid"),
        sa.CheckConstraint(
            "(status = 'failed') = (failure_reason IS NOT NULL)", name="failure_has_reason"
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "workout_id"], ["workouts.user_id", "workouts.id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "workout_id", "platform"),
    )
    op.create_index(
        "ix_exports_due_at", "exports", ["due_at"], postgresql_where=sa.text("status = 'pending'")
    )


def downgrade() -> None:
    op.drop_table("exports")
    op.drop_table("export_links")
