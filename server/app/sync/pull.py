from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session, bindparam, col, func, literal, select, union_all

from app.auth.models import User
from app.exports.status import read_export_links, read_workout_exports
from app.schemas import format_timestamp
from app.sync.models import SYNCED_TABLES, JsonObject, SettingsRow
from app.sync.schemas.changes import ChangePage
from app.sync.schemas.settings import UserSettings

MAX_PAGE_RECORD_COUNT = 200
MAX_PAGE_BYTES = 1_000_000

# These subqueries span every table, so they are built once and not for each request.
NEXT_CHANGES = union_all(
    *(
        select(literal(kind).label("kind"), table.changed_at, table.size_bytes)
        .where(table.user_id == bindparam("user_id"), table.changed_at > bindparam("since"))
        .order_by(col(table.changed_at))
        .limit(MAX_PAGE_RECORD_COUNT)
        for kind, table in SYNCED_TABLES.items()
    )
).subquery()
ALL_CHANGES = union_all(
    *(
        select(table.changed_at).where(
            table.user_id == bindparam("user_id"), table.changed_at > bindparam("since")
        )
        for table in SYNCED_TABLES.values()
    )
).subquery()


class PageRange(NamedTuple):
    """The rows with `since` < `changed_at` <= `end`. Only the tables of `kinds` have any."""

    since: datetime
    end: datetime
    kinds: set[str]


def pull_changes(session: Session, user: User, since: datetime) -> ChangePage:
    """Return the first page of the records that changed after `since`.

    A row that changes between the queries moves past the page's end, and so to a later page.
    """
    cursor = since
    records: dict[str, list[JsonObject]] = {}
    remaining_count = 0
    if user.last_changed_at > since:
        page = find_page_range(session, user.id, since)
        records = {kind: read_records(session, user.id, kind, page) for kind in page.kinds}
        remaining_count = count_changes(session, user.id, page.end)
        cursor = page.end
    return ChangePage.model_validate(
        {
            **records,
            "workouts": add_export_status(session, user.id, records.get("workouts", [])),
            "settings": next(iter(records.get("settings", [])), None),
            "export_links": read_export_links(session, user.id),
            "cursor": format_timestamp(cursor),
            "has_more": remaining_count > 0,
            "remaining_count": remaining_count,
        }
    )


def find_page_range(session: Session, user_id: UUID, since: datetime) -> PageRange:
    changes = session.exec(
        select(NEXT_CHANGES.c.kind, NEXT_CHANGES.c.changed_at, NEXT_CHANGES.c.size_bytes)
        .order_by(NEXT_CHANGES.c.changed_at)
        .limit(MAX_PAGE_RECORD_COUNT),
        params={"user_id": user_id, "since": since},
    ).all()

    end = since
    kinds = set()
    page_bytes = 0
    for index, (kind, changed_at, size_bytes) in enumerate(changes):
        page_bytes += size_bytes
        # A record above the size limit gets a page of its own.
        if index > 0 and page_bytes > MAX_PAGE_BYTES:
            break
        end = changed_at
        kinds.add(kind)
    return PageRange(since, end, kinds)


def read_records(session: Session, user_id: UUID, kind: str, page: PageRange) -> list[JsonObject]:
    table = SYNCED_TABLES[kind]
    rows = session.exec(
        select(table)
        .where(table.user_id == user_id)
        .where(table.changed_at > page.since, table.changed_at <= page.end)
        .order_by(col(table.changed_at))
    )
    return [dict(row) for row in rows]


def add_export_status(
    session: Session, user_id: UUID, workouts: list[JsonObject]
) -> list[JsonObject]:
    if not workouts:
        return []
    exports_by_id = read_workout_exports(session, user_id, [workout["id"] for workout in workouts])
    return [workout | dict(exports_by_id[workout["id"]]) for workout in workouts]


def count_changes(session: Session, user_id: UUID, since: datetime) -> int:
    query = select(func.count()).select_from(ALL_CHANGES)
    return session.exec(query, params={"user_id": user_id, "since": since}).one()


def read_user_settings(session: Session, user_id: UUID) -> UserSettings:
    return UserSettings.model_validate(session.get_one(SettingsRow, user_id), from_attributes=True)
