from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    # A digest, so that the table lists no email or network address.
    key_digest: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
