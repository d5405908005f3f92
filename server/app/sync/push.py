from collections.abc import Sequence
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.orm import class_mapper
from sqlmodel import ARRAY, Session, func, insert, literal, select, tuple_, update

from app.auth.models import User
from app.exports.queue import cancel_exports, queue_new_workouts
from app.schemas import ApiModel
from app.sync.changes import allocate_changed_at, lock_user, notify_user
from app.sync.models import (
    ConfigRow,
    CourseRow,
    MeterRow,
    ProgramRow,
    SettingsRow,
    SyncedRow,
    TransferRow,
    WorkoutRow,
)
from app.sync.schemas.changes import ChangeSet
from app.sync.schemas.workouts import Workout

RecordT = TypeVar("RecordT", bound=ApiModel)
# The values of a table's primary key, and of its `version_columns`.
Key = tuple[Any, ...]
Version = tuple[Any, ...]


class StoredRecord(NamedTuple, Generic[RecordT]):
    record: RecordT
    is_created: bool


def push_changes(session: Session, user_id: UUID, changes: ChangeSet) -> None:
    """Store `changes` in one transaction. Repeating a push changes nothing."""
    user = lock_user(session, user_id)
    previous_changed_at = user.last_changed_at

    store_workouts(session, user, changes.workouts)
    store_records(session, user, ProgramRow, changes.programs)
    store_records(session, user, CourseRow, changes.courses)
    store_records(session, user, MeterRow, changes.meters)
    store_records(session, user, ConfigRow, changes.configs)
    store_records(session, user, TransferRow, changes.transfers)
    if changes.settings:
        store_records(session, user, SettingsRow, [changes.settings])

    if user.last_changed_at > previous_changed_at:
        notify_user(session, user_id)
    session.commit()


def store_workouts(session: Session, locked_user: User, workouts: list[Workout]) -> None:
    workouts = [strip_recording(workout) if workout.deleted else workout for workout in workouts]
    stored = store_records(session, locked_user, WorkoutRow, workouts)

    created_ids = [
        workout.id for workout, is_created in stored if is_created and not workout.deleted
    ]
    deleted_ids = [workout.id for workout, _ in stored if workout.deleted]
    if created_ids:
        queue_new_workouts(session, locked_user.id, created_ids)
    if deleted_ids:
        cancel_exports(session, locked_user.id, deleted_ids)


def strip_recording(workout: Workout) -> Workout:
    return workout.model_copy(
        update={"segments": [], "track": [], "encoded_track": None, "original_recording": None}
    )


def store_records(
    session: Session, locked_user: User, table: type[SyncedRow], records: Sequence[RecordT]
) -> list[StoredRecord[RecordT]]:
    """Store and return the records that win against the stored version and against duplicates."""
    if not records:
        return []

    keys = [get_key(table, locked_user.id, record) for record in records]
    stored_versions = read_versions(session, table, keys)
    latest_versions = dict(stored_versions)
    accepted: dict[Key, RecordT] = {}
    for key, record in zip(keys, records, strict=True):
        version = tuple(getattr(record, name) for name in table.version_columns)
        if key not in latest_versions or version > latest_versions[key]:
            latest_versions[key] = version
            accepted[key] = record

    stored = [StoredRecord(record, key not in stored_versions) for key, record in accepted.items()]
    write_records(session, locked_user, table, stored)
    return stored


def get_key(table: type[SyncedRow], user_id: UUID, record: ApiModel) -> Key:
    values = dict(record, user_id=user_id)
    return tuple(values[column.name] for column in class_mapper(table).primary_key)


def read_versions(session: Session, table: type[SyncedRow], keys: list[Key]) -> dict[Key, Version]:
    key_columns = class_mapper(table).primary_key
    version_columns = [getattr(table, name) for name in table.version_columns]
    # With a plain IN list and outdated statistics, PostgreSQL scans all of the user's rows.
    key_arrays = [
        literal([key[index] for key in keys], ARRAY(column.type))
        for index, column in enumerate(key_columns)
    ]
    key_query = select(*map(func.unnest, key_arrays))
    rows = session.exec(
        select(*key_columns, *version_columns).where(tuple_(*key_columns).in_(key_query))
    )
    return {row[: len(key_columns)]: row[len(key_columns) :] for row in rows}


def write_records(
    session: Session,
    locked_user: User,
    table: type[SyncedRow],
    records: list[StoredRecord[RecordT]],
) -> None:
    """Avoids an upsert, which SQLAlchemy would compile again for every push."""
    created_rows: list[dict[str, Any]] = []
    updated_rows: list[dict[str, Any]] = []
    for record, is_created in records:
        rows = created_rows if is_created else updated_rows
        rows.append(build_row_values(locked_user, record))

    if created_rows:
        session.connection().execute(insert(table), created_rows)
    if updated_rows:
        session.exec(update(table), params=updated_rows)


def build_row_values(locked_user: User, record: ApiModel) -> dict[str, Any]:
    values = dict(record)
    # Serialized here, and not by the driver, so that one pass also yields the size.
    json_values = {
        name: to_json(value, by_alias=True)
        for name, value in values.items()
        if isinstance(value, list | ApiModel)
    }
    return {
        **values,
        **json_values,
        "user_id": locked_user.id,
        "changed_at": allocate_changed_at(locked_user),
        "size_bytes": sum(map(len, json_values.values())),
    }
