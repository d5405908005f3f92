"""What a pull tells the app about links and exports."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from app.exports.models import ExportLinkRow, ExportRow
from app.exports.schemas import ExportDetail, ExportLink, WorkoutExports


def read_export_links(session: Session, user_id: UUID) -> list[ExportLink]:
    query = select(ExportLinkRow).where(ExportLinkRow.user_id == user_id)
    links = session.exec(query.order_by(col(ExportLinkRow.platform)))
    return [ExportLink.model_validate(link, from_attributes=True) for link in links]


def read_workout_exports(
    session: Session, user_id: UUID, workout_ids: Collection[str]
) -> dict[str, WorkoutExports]:
    """Return an entry for each of `workout_ids`, including those never exported."""
    exports_by_id = {
        workout_id: WorkoutExports(exports={}, export_details={}) for workout_id in workout_ids
    }
    query = select(ExportRow).where(
        ExportRow.user_id == user_id, col(ExportRow.workout_id).in_(workout_ids)
    )
    for export in session.exec(query):
        workout_exports = exports_by_id[export.workout_id]
        workout_exports.exports[export.platform] = export.status
        workout_exports.export_details[export.platform] = ExportDetail(
            failure_reason=export.failure_reason,
            workout_updated_at=export.workout_updated_at if export.status == "done" else None,
        )
    return exports_by_id
