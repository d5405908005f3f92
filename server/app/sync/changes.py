"""Orders a user's changes, and announces them to the API processes.

A writer holds the lock on the user's row from taking a timestamp until it commits. Rows therefore
become visible in `changed_at` order, and a pull can never move its cursor past an uncommitted row.
Neither `now()` nor a sequence guarantees that.
"""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select, update

from app.auth.errors import AccountDeletedError
from app.auth.models import User
from app.schemas import truncate_to_milliseconds
from app.sync.models import WorkoutRow

NOTIFICATION_CHANNEL = "user_changes"


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock and reload the user. Raises `AccountDeletedError` after a concurrent deletion."""
    user = session.exec(
        select(User)
        .where(User.id == user_id)
        # FOR NO KEY UPDATE, which does not block inserts of rows that reference the user.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).one_or_none()
    if user is None:
        raise AccountDeletedError
    return user


def allocate_changed_at(locked_user: User) -> datetime:
    """Return a timestamp after all of the user's earlier ones, even if the clock went back."""
    now = truncate_to_milliseconds(datetime.now(UTC))
    locked_user.last_changed_at = max(now, locked_user.last_changed_at + timedelta(milliseconds=1))
    return locked_user.last_changed_at


def mark_workouts_changed(session: Session, user_id: UUID, workout_ids: Iterable[str]) -> None:
    """Make the next pull return these workouts again, with their `updated_at` unchanged."""
    user = lock_user(session, user_id)
    for workout_id in workout_ids:
        session.exec(
            update(WorkoutRow)
            .where(col(WorkoutRow.user_id) == user_id, col(WorkoutRow.id) == workout_id)
            .values(changed_at=allocate_changed_at(user))
        )
    notify_user(session, user_id)


def notify_user(session: Session, user_id: UUID) -> None:
    """Tell the user's connected phones to pull, once the transaction commits."""
    session.exec(select(func.pg_notify(NOTIFICATION_CHANNEL, str(user_id))))
