from fastapi import APIRouter, Response, status

from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.exports import link_router, service
from app.exports.fit.encoder import FIT_FILE_NAME, FIT_MEDIA_TYPE
from app.exports.schemas import ExportRequest, WorkoutExports
from app.sync.schemas.fields import RecordId

router = APIRouter(prefix="/exports", tags=["exports"])
router.include_router(link_router.router)


class FitResponse(Response):
    media_type = FIT_MEDIA_TYPE


@router.post(
    "/{workout_id}",
    status_code=status.HTTP_202_ACCEPTED,
    responses={
        404: {"description": "The workout is deleted or has not been pushed"},
        409: {"description": "The platform is not linked"},
    },
)
def export_workout(
    workout_id: RecordId, user: CurrentUser, session: SessionDep, body: ExportRequest | None = None
) -> WorkoutExports:
    """Queue an export or retry a failed one. A pending or done export is never sent twice."""
    return service.request_export(session, user.id, workout_id, body.platform if body else None)


@router.get(
    "/{workout_id}/fit",
    response_class=FitResponse,
    responses={404: {"description": "The workout is deleted or has not been pushed"}},
)
def download_fit_file(workout_id: RecordId, user: CurrentUser, session: SessionDep) -> FitResponse:
    return FitResponse(
        service.create_fit_file(session, user.id, workout_id),
        headers={"Content-Disposition": f'attachment; filename="{FIT_FILE_NAME}"'},
    )
