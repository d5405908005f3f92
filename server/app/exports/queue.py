"""Adds and removes exports. The caller holds the user's lock, advances the cursor and commits."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, delete

from app.exports.models import ExportRow
from app.exports.schemas import ExportLink
from app.exports.status import read_export_links
from app.exports.transitions import start_export


def queue_new_workouts(session: Session, user_id: UUID, workout_ids: Collection[str]) -> None:
    for link in read_export_links(session, user_id):
        for workout_id in workout_ids:
            add_export(session, user_id, workout_id, link)


def queue_workout(session: Session, user_id: UUID, workout_id: str, link: ExportLink) -> None:
    """Add an export or restart a failed one. A pending or done export stays as it is."""
    export = session.get(ExportRow, (user_id, workout_id, link.platform))
    if export is None:
        add_export(session, user_id, workout_id, link)
    elif export.status == "failed":
        start_export(export, link.status)


def add_export(session: Session, user_id: UUID, workout_id: str, link: ExportLink) -> None:
    export = ExportRow(user_id=user_id, workout_id=workout_id, platform=link.platform)
    start_export(export, link.status)
    session.add(export)


def cancel_exports(session: Session, user_id: UUID, workout_ids: Collection[str]) -> None:
    session.exec(
        delete(ExportRow).where(
            col(ExportRow.user_id) == user_id, col(ExportRow.workout_id).in_(workout_ids)
        )
    )
