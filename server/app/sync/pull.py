from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, func, select, union_all

from app.auth.models import User
from app.exports.status import read_export_links, read_workout_exports
from app.schemas import format_timestamp
from app.sync.models import SYNCED_TABLES, SettingsRow
from app.sync.schemas.changes import ChangePage, ChangeSet
from app.sync.schemas.settings import UserSettings

MAX_PAGE_RECORD_COUNT = 200
MAX_PAGE_BYTES = 1_000_000


def pull_changes(session: Session, user: User, since: datetime) -> ChangePage:
    """Return the first page of the records that changed after `since`.

    A row that changes between the queries moves past `page_end`, and so to a later page.
    """
    page_end = since
    changes = ChangeSet()
    remaining_count = 0
    if user.last_changed_at > since:
        page_end = find_page_end(session, user.id, since)
        changes = read_changes(session, user.id, since, page_end)
        remaining_count = count_changes(session, user.id, page_end)
    return ChangePage(
        **dict(changes),
        export_links=read_export_links(session, user.id),
        cursor=format_timestamp(page_end),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
    )


def find_page_end(session: Session, user_id: UUID, since: datetime) -> datetime:
    """Return the `changed_at` of the page's last row, or `since` if nothing has changed."""
    changes = union_all(
        *(
            select(table.changed_at, table.size_bytes)
            .where(table.user_id == user_id, table.changed_at > since)
            .order_by(col(table.changed_at))
            .limit(MAX_PAGE_RECORD_COUNT)
            for table in SYNCED_TABLES.values()
        )
    ).subquery()
    candidates = session.exec(
        select(changes.c.changed_at, changes.c.size_bytes)
        .order_by(changes.c.changed_at)
        .limit(MAX_PAGE_RECORD_COUNT)
    ).all()

    page_end = since
    page_bytes = 0
    for index, (changed_at, size_bytes) in enumerate(candidates):
        page_bytes += size_bytes
        # A record above the size limit gets a page of its own.
        if index > 0 and page_bytes > MAX_PAGE_BYTES:
            break
        page_end = changed_at
    return page_end


def read_changes(session: Session, user_id: UUID, since: datetime, page_end: datetime) -> ChangeSet:
    rows = {
        name: session.exec(
            select(table)
            .where(table.user_id == user_id, table.changed_at > since, table.changed_at <= page_end)
            .order_by(col(table.changed_at))
        ).all()
        for name, table in SYNCED_TABLES.items()
    }
    settings_row = rows["settings"][0] if rows["settings"] else None
    changes = ChangeSet.model_validate({**rows, "settings": settings_row}, from_attributes=True)

    workout_ids = [workout.id for workout in changes.workouts]
    exports_by_id = read_workout_exports(session, user_id, workout_ids)
    for workout in changes.workouts:
        workout.exports = exports_by_id[workout.id].exports
        workout.export_details = exports_by_id[workout.id].export_details
    return changes


def count_changes(session: Session, user_id: UUID, since: datetime) -> int:
    changes = union_all(
        *(
            select(table.changed_at).where(table.user_id == user_id, table.changed_at > since)
            for table in SYNCED_TABLES.values()
        )
    ).subquery()
    return session.exec(select(func.count()).select_from(changes)).one()


def read_user_settings(session: Session, user_id: UUID) -> UserSettings:
    return UserSettings.model_validate(session.get_one(SettingsRow, user_id), from_attributes=True)
