import secrets
from typing import Annotated

from fastapi import APIRouter, Depends, Form, HTTPException, Request, Response, UploadFile, status
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from dev.platforms.requests import (
    BearerDep,
    check_availability,
    is_file_accepted,
    is_known_client,
    wait_for_disconnect,
)
from dev.platforms.store import Athlete, StoreDep

router = APIRouter(prefix="/intervals_icu")


class TokenForm(BaseModel):
    client_id: str
    client_secret: str
    code: str


async def get_athlete(bearer: BearerDep, store: StoreDep) -> Athlete:
    athlete = store.find_athlete("intervals_icu", "access_token", bearer.credentials)
    if athlete is None:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED)
    return athlete


AthleteDep = Annotated[Athlete, Depends(get_athlete)]


@router.post("/api/oauth/token")
async def issue_token(form: Annotated[TokenForm, Form()], store: StoreDep) -> dict[str, str]:
    if not is_known_client(form.client_id, form.client_secret):
        raise HTTPException(status.HTTP_401_UNAUTHORIZED)
    athlete = store.find_athlete("intervals_icu", "authorization_code", form.code)
    if athlete is None:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "unknown code")
    athlete.authorization_code = None
    athlete.access_token = secrets.token_hex()
    return {"token_type": "Bearer", "access_token": athlete.access_token, "scope": athlete.scope}


@router.delete("/api/v1/disconnect-app")
async def revoke_token(athlete: AthleteDep) -> Response:
    athlete.revoke_tokens()
    return Response()


@router.post("/api/v1/athlete/0/activities")
async def create_activity(
    file: UploadFile, external_id: str, athlete: AthleteDep, store: StoreDep, request: Request
) -> Response:
    if athlete.scope != "ACTIVITY:WRITE":
        raise HTTPException(status.HTTP_403_FORBIDDEN)
    behavior = store.get_behavior(athlete)
    check_availability(behavior)
    fit_file = await file.read()
    if not is_file_accepted(behavior, fit_file):
        raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT)

    activity, is_new = store.get_or_create_activity(athlete, external_id, fit_file)
    if behavior == "hanging":
        await wait_for_disconnect(request)
    status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
    return JSONResponse({"id": f"i{activity.id}"}, status_code)
