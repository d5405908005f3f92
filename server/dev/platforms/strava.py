import secrets
import time
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile, status
from fastapi.responses import JSONResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel

from dev.platforms.requests import (
    BearerDep,
    check_availability,
    is_file_accepted,
    is_known_client,
    wait_for_disconnect,
)
from dev.platforms.store import Athlete, PlatformStore, StoreDep

ACCESS_TOKEN_LIFETIME_S = 6 * 3600

router = APIRouter(prefix="/strava")


class StravaFaultError(Exception):
    def __init__(self, status_code: int, resource: str, field: str) -> None:
        errors = [{"resource": resource, "field": field, "code": "invalid"}]
        self.response = JSONResponse({"message": "Error", "errors": errors}, status_code)


class TokenForm(BaseModel):
    client_id: str
    client_secret: str
    grant_type: Literal["authorization_code", "refresh_token"]
    code: str = ""
    refresh_token: str = ""


class UploadForm(BaseModel):
    file: UploadFile
    data_type: Literal["fit"]
    external_id: str


async def get_athlete(bearer: BearerDep, store: StoreDep) -> Athlete:
    athlete = store.find_athlete("strava", "access_token", bearer.credentials)
    if athlete is None or athlete.access_token_expiry_ts <= time.time():
        raise StravaFaultError(status.HTTP_401_UNAUTHORIZED, "Athlete", "access_token")
    if athlete.scope != "activity:write":
        raise StravaFaultError(status.HTTP_401_UNAUTHORIZED, "AccessToken", "activity:write")
    check_availability(store.get_behavior(athlete))
    return athlete


AthleteDep = Annotated[Athlete, Depends(get_athlete)]


@router.post("/oauth/token")
async def issue_tokens(form: Annotated[TokenForm, Form()], store: StoreDep) -> dict[str, object]:
    if not is_known_client(form.client_id, form.client_secret):
        raise StravaFaultError(status.HTTP_400_BAD_REQUEST, "Application", "client_id")
    athlete = get_granting_athlete(form, store)
    athlete.authorization_code = None
    athlete.access_token = secrets.token_hex()
    athlete.refresh_token = secrets.token_hex()
    athlete.access_token_expiry_ts = int(time.time()) + ACCESS_TOKEN_LIFETIME_S
    return {
        "token_type": "Bearer",
        "access_token": athlete.access_token,
        "refresh_token": athlete.refresh_token,
        "expires_at": athlete.access_token_expiry_ts,
    }


@router.post("/oauth/revoke")
async def revoke_tokens(
    token: Annotated[str, Form()],
    client: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
    store: StoreDep,
) -> Response:
    if not is_known_client(client.username, client.password):
        raise StravaFaultError(status.HTTP_401_UNAUTHORIZED, "Application", "client_id")
    for athlete in store.athletes:
        if token in (athlete.access_token, athlete.refresh_token):
            athlete.revoke_tokens()
    return Response()


@router.post("/api/v3/uploads", status_code=status.HTTP_201_CREATED)
async def create_upload(
    form: Annotated[UploadForm, Form()], athlete: AthleteDep, store: StoreDep, request: Request
) -> dict[str, object]:
    """Answer that the upload is queued. The result is known only from polling."""
    upload_id = store.generate_id()
    queued_upload: dict[str, object] = {
        "id": upload_id,
        "id_str": str(upload_id),
        "external_id": form.external_id,
        "activity_id": None,
        "error": None,
    }
    result = process_file(store, athlete, form.external_id, await form.file.read())
    store.strava_uploads[upload_id] = queued_upload | result
    if store.get_behavior(athlete) == "hanging":
        await wait_for_disconnect(request)
    return queued_upload


@router.get("/api/v3/uploads/{upload_id}", dependencies=[Depends(get_athlete)])
async def get_upload(upload_id: int, store: StoreDep) -> dict[str, object]:
    if upload_id not in store.strava_uploads:
        raise StravaFaultError(status.HTTP_404_NOT_FOUND, "Upload", "id")
    return store.strava_uploads[upload_id]


def get_granting_athlete(form: TokenForm, store: PlatformStore) -> Athlete:
    if form.grant_type == "authorization_code":
        if athlete := store.find_athlete("strava", "authorization_code", form.code):
            return athlete
        raise StravaFaultError(status.HTTP_400_BAD_REQUEST, "AuthorizationCode", "code")
    if athlete := store.find_athlete("strava", "refresh_token", form.refresh_token):
        return athlete
    raise StravaFaultError(status.HTTP_400_BAD_REQUEST, "RefreshToken", "refresh_token")


def process_file(
    store: PlatformStore, athlete: Athlete, external_id: str, fit_file: bytes
) -> dict[str, object]:
    if not is_file_accepted(store.get_behavior(athlete), fit_file):
        return {"error": "The file could not be processed"}
    activity, is_new = store.get_or_create_activity(athlete, external_id, fit_file)
    if is_new:
        return {"activity_id": activity.id}
    return {"error": f"{external_id} duplicate of <a href='/activities/{activity.id}'>Swim</a>"}
