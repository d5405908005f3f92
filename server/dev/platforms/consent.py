"""The consent page of both platforms."""

import secrets
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Form, HTTPException, Query, Request, Response, status
from fastapi.responses import RedirectResponse
from pydantic import BaseModel

from app.exports.schemas import Platform
from dev.platforms.settings import CLIENT_ID
from dev.platforms.store import Athlete, StoreDep
from dev.platforms.templating import templates

router = APIRouter()


class AuthorizationQuery(BaseModel):
    client_id: str
    redirect_uri: str
    scope: str
    state: str


class StravaAuthorizationQuery(AuthorizationQuery):
    response_type: Literal["code"]


class ConsentForm(BaseModel):
    platform: Platform
    redirect_uri: str
    state: str
    athlete_name: str
    # Empty when the user unticks the checkbox.
    scope: str = ""
    decision: Literal["authorize", "cancel"]


@router.get("/strava/oauth/mobile/authorize")
def show_strava_consent(
    query: Annotated[StravaAuthorizationQuery, Query()], request: Request
) -> Response:
    return render_consent_page(request, "strava", query)


@router.get("/intervals_icu/oauth/authorize")
def show_intervals_icu_consent(
    query: Annotated[AuthorizationQuery, Query()], request: Request
) -> Response:
    return render_consent_page(request, "intervals_icu", query)


@router.post("/consent")
async def submit_consent(form: Annotated[ConsentForm, Form()], store: StoreDep) -> Response:
    if form.decision == "cancel":
        return redirect_to_client(form, {"error": "access_denied"})

    athlete = store.find_athlete(form.platform, "name", form.athlete_name)
    if athlete is None:
        athlete = Athlete(form.platform, form.athlete_name)
        store.athletes.append(athlete)
    athlete.scope = form.scope
    athlete.authorization_code = secrets.token_hex()

    parameters = {"code": athlete.authorization_code}
    if form.platform == "strava":
        parameters["scope"] = f"read,{form.scope}" if form.scope else "read"
    return redirect_to_client(form, parameters)


def render_consent_page(
    request: Request, platform: Platform, query: AuthorizationQuery
) -> Response:
    if query.client_id != CLIENT_ID:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, f"unknown client_id {query.client_id!r}")
    athlete_name = f"athlete-{secrets.token_hex(3)}"
    context = {"platform": platform, "query": query, "athlete_name": athlete_name}
    return templates.TemplateResponse(request, "consent.html", context)


def redirect_to_client(form: ConsentForm, parameters: dict[str, str]) -> Response:
    query = urlencode({"state": form.state, **parameters})
    return RedirectResponse(f"{form.redirect_uri}?{query}", status.HTTP_303_SEE_OTHER)
