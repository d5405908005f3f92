from uuid import UUID

from fastapi import HTTPException, status
from sqlmodel import Session

from app.exports.fit.encoder import encode_workout
from app.exports.queue import queue_workout
from app.exports.schemas import Platform, WorkoutExports
from app.exports.status import read_export_links, read_workout_exports
from app.sync.changes import lock_user, mark_workouts_changed
from app.sync.models import WorkoutRow
from app.sync.schemas.workouts import Workout


def request_export(
    session: Session, user_id: UUID, workout_id: str, platform: Platform | None
) -> WorkoutExports:
    lock_user(session, user_id)
    workout = get_live_workout(session, user_id, workout_id)
    links = [
        link
        for link in read_export_links(session, user_id)
        if platform is None or link.platform == platform
    ]
    if not links:
        raise HTTPException(status.HTTP_409_CONFLICT, f"no link to {platform or 'any platform'}")

    for link in links:
        queue_workout(session, user_id, workout.id, link)
    mark_workouts_changed(session, user_id, [workout.id])
    workout_exports = read_workout_exports(session, user_id, [workout.id])[workout.id]
    session.commit()
    return workout_exports


def create_fit_file(session: Session, user_id: UUID, workout_id: str) -> bytes:
    row = get_live_workout(session, user_id, workout_id)
    return encode_workout(Workout.model_validate(row, from_attributes=True))


def get_live_workout(session: Session, user_id: UUID, workout_id: str) -> WorkoutRow:
    row = session.get(WorkoutRow, (user_id, workout_id))
    if row is None or row.deleted:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"no workout with ID {workout_id!r}")
    return row
