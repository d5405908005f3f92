"""Keep the tokens of deleted accounts until they expire."""

from alembic import op

revision = "0003"
down_revision = "0002"

FOREIGN_KEY_NAME = "auth_tokens_user_id_fkey"


def upgrade() -> None:
    op.alter_column("auth_tokens", "user_id", nullable=True)
    replace_foreign_key(ondelete="SET NULL")
    op.create_index("ix_auth_tokens_expires_at", "auth_tokens", ["expires_at"])


def downgrade() -> None:
    op.drop_index("ix_auth_tokens_expires_at")
    replace_foreign_key(ondelete="CASCADE")
    op.execute("DELETE FROM auth_tokens WHERE user_id IS NULL")
    op.alter_column("auth_tokens", "user_id", nullable=False)


def replace_foreign_key(ondelete: str) -> None:
    op.drop_constraint(FOREIGN_KEY_NAME, "auth_tokens")
    op.create_foreign_key(
        FOREIGN_KEY_NAME, "auth_tokens", "users", ["user_id"], ["id"], ondelete=ondelete
    )
