"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from fastapi import HTTPException, status
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from app.rate_limits.models import RateLimitCounter


class RateLimitExceededError(HTTPException):
    def __init__(self, retry_after: timedelta) -> None:
        retry_after_s = math.ceil(retry_after.total_seconds())
        super().__init__(
            status.HTTP_429_TOO_MANY_REQUESTS,
            f"Rate limit exceeded, retry after {retry_after_s} s",
            headers={"Retry-After": str(retry_after_s)},
        )


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def count_attempt(self, session: Session, *key: str) -> None:
        """Count an attempt for `key`, and raise `RateLimitExceededError` above `max_attempts`.

        Commits the session, so that the attempt still counts when the request fails.
        """
        now = datetime.now(UTC)
        delete_expired_counters(session, now)
        attempt_count, expires_at = session.exec(
            insert(RateLimitCounter)
            .values(key_digest=self._hash_key(key), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_digest],
                set_={"attempt_count": RateLimitCounter.attempt_count + 1},
            )
            .returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.expires_at))
        ).one()
        session.commit()
        if attempt_count > self.max_attempts:
            raise RateLimitExceededError(expires_at - now)

    def clear_attempts(self, session: Session, *key: str) -> None:
        session.exec(
            delete(RateLimitCounter).where(col(RateLimitCounter.key_digest) == self._hash_key(key))
        )
        session.commit()

    def _hash_key(self, key: tuple[str, ...]) -> str:
        return hashlib.sha256("\n".join([self.name, *key]).encode()).hexdigest()


def delete_expired_counters(session: Session, now: datetime) -> None:
    """Skips locked rows and commits at once, so that concurrent requests cannot deadlock."""
    expired_keys = (
        select(RateLimitCounter.key_digest)
        .where(RateLimitCounter.expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key_digest).in_(expired_keys)))
    session.commit()
