from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.schemas import EPOCH


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime
    # The greatest `changed_at` of the user's synced rows.
    last_changed_at: datetime = EPOCH


class AuthToken(SQLModel, table=True):
    """A bearer token is valid only while its row exists and names a user."""

    __tablename__ = "auth_tokens"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # NULL once the account is deleted, which tells the token's phone to erase its copy of the data.
    # A missing user would not prove a deletion: the database may have been restored from a backup.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    expires_at: datetime = Field(index=True)


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_resets"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # The code is derived from this value and the secret key, and is never stored.
    nonce: UUID = Field(default_factory=uuid4)
    expires_at: datetime
