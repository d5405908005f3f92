"""The switches and the received activities, as a page and as JSON."""

from typing import get_args

from fastapi import APIRouter, HTTPException, Request, Response, status

from app.exports.fit.encoder import FIT_MEDIA_TYPE
from app.exports.schemas import Platform
from app.schemas import ApiModel
from dev.platforms.store import Behavior, StoreDep
from dev.platforms.templating import templates

router = APIRouter()


class AthleteSelection(ApiModel):
    # Null selects every athlete.
    athlete: str | None = None


class BehaviorRequest(AthleteSelection):
    behavior: Behavior


class ActivityResponse(ApiModel):
    id: int
    external_id: str


class AthleteResponse(ApiModel):
    platform: Platform
    name: str
    is_authorized: bool
    upload_count: int
    activities: list[ActivityResponse]


@router.get("/")
async def show_control_page(store: StoreDep, request: Request) -> Response:
    context = {"store": store, "behaviors": get_args(Behavior)}
    return templates.TemplateResponse(request, "control.html", context)


@router.get("/control/athletes")
async def list_athletes(store: StoreDep, athlete: str | None = None) -> list[AthleteResponse]:
    return [
        AthleteResponse.model_validate(match, from_attributes=True)
        for match in store.list_athletes(athlete)
    ]


@router.post("/control/behavior", status_code=status.HTTP_204_NO_CONTENT)
async def set_behavior(body: BehaviorRequest, store: StoreDep) -> None:
    if body.athlete is None:
        store.global_behavior = body.behavior
        return
    for athlete in store.list_athletes(body.athlete):
        athlete.behavior = body.behavior


@router.post("/control/expire", status_code=status.HTTP_204_NO_CONTENT)
async def expire_links(body: AthleteSelection, store: StoreDep) -> None:
    """Invalidate the tokens, as when a user removes the application on the platform."""
    for athlete in store.list_athletes(body.athlete):
        athlete.revoke_tokens()


@router.get("/control/activities/{activity_id}.fit")
async def download_activity(activity_id: int, store: StoreDep) -> Response:
    for athlete in store.athletes:
        for activity in athlete.activities:
            if activity.id == activity_id:
                return Response(activity.fit_file, media_type=FIT_MEDIA_TYPE)
    raise HTTPException(status.HTTP_404_NOT_FOUND, f"no activity with ID {activity_id}")
