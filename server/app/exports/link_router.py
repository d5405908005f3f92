"""Connects and disconnects platforms with OAuth's authorization code flow."""

import re
from urllib.parse import urlencode

from fastapi import APIRouter, BackgroundTasks, HTTPException, Request, status
from fastapi.responses import RedirectResponse

from app.auth.dependencies import CurrentUser
from app.config import SettingsDep
from app.database import SessionDep
from app.exports import links
from app.exports.dependencies import PlatformClientDep, PlatformClientsDep
from app.exports.encryption import LinkState, decrypt_state, encrypt_state
from app.exports.platforms.client import (
    AuthorizationError,
    MissingScopeError,
    PlatformClient,
    PlatformError,
    RejectedError,
    Tokens,
)
from app.exports.schemas import (
    AuthorizationRequest,
    AuthorizationResponse,
    ExportLink,
    LinkRequest,
    Platform,
)

STATE_MAX_AGE_S = 30 * 60

router = APIRouter()


@router.get("/platforms")
def list_platforms(_user: CurrentUser, clients: PlatformClientsDep) -> list[Platform]:
    """List the platforms for which the server has credentials."""
    return list(clients)


@router.post(
    "/links/{platform}/authorization",
    responses={
        400: {"description": "The return URL is not allowed"},
        404: {"description": "The platform is not configured"},
    },
)
def start_link(
    platform: Platform,
    body: AuthorizationRequest,
    user: CurrentUser,
    client: PlatformClientDep,
    settings: SettingsDep,
    request: Request,
) -> AuthorizationResponse:
    """Return the platform's consent page. A browser that opens it ends at `returnUrl`."""
    if not re.fullmatch(settings.exports.export_return_url_pattern, body.return_url):
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "returnUrl is not allowed")
    state = LinkState(user_id=user.id, platform=platform, return_url=body.return_url)
    authorization_url = client.build_authorization_url(
        redirect_uri=str(request.url_for("forward_link_callback")),
        state=encrypt_state(state, settings.secret_key),
    )
    return AuthorizationResponse(authorization_url=authorization_url)


@router.get(
    "/callback",
    response_class=RedirectResponse,
    status_code=status.HTTP_303_SEE_OTHER,
    responses={400: {"description": "The state is invalid"}},
)
def forward_link_callback(
    settings: SettingsDep, state: str, code: str = "", scope: str = ""
) -> str:
    """Redirect to the return URL with `code`, `scope` and `state`. No `code` means declined.

    The browser has no bearer token, so this route links nothing. If it did, anyone could link a
    victim's platform account to their own user by sending the victim an authorization URL.
    """
    # An expired state is forwarded too, so that the app reports it in the user's language.
    link_state = decrypt_state(state, settings.secret_key, max_age_s=None)
    if link_state is None:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "state is invalid")
    parameters = {"code": code, "scope": scope, "state": state}
    query = urlencode({name: value for name, value in parameters.items() if value})
    return f"{link_state.return_url}?{query}"


@router.post(
    "/links/{platform}",
    responses={
        400: {"description": "The state or the code is invalid or has expired"},
        403: {"description": "The user did not allow uploads"},
        404: {"description": "The platform is not configured"},
        502: {"description": "The platform is unavailable"},
    },
)
def complete_link(
    platform: Platform,
    body: LinkRequest,
    user: CurrentUser,
    client: PlatformClientDep,
    session: SessionDep,
    settings: SettingsDep,
) -> ExportLink:
    """Connect or reconnect a platform. Only the user who started the link can complete it."""
    state = decrypt_state(body.state, settings.secret_key, STATE_MAX_AGE_S)
    if state is None or state.user_id != user.id or state.platform != platform:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "state is invalid or has expired")
    tokens = exchange_code(client, body)
    return links.save_link(session, user.id, platform, tokens, settings.secret_key)


@router.delete("/links/{platform}", status_code=status.HTTP_204_NO_CONTENT)
def delete_link(
    platform: Platform,
    user: CurrentUser,
    clients: PlatformClientsDep,
    session: SessionDep,
    settings: SettingsDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Disconnect a platform and cancel its pending exports. Succeeds when there is no link."""
    link = links.delete_link(session, user.id, platform)
    if link is not None:
        background_tasks.add_task(links.revoke_link, link, clients, settings.secret_key)


def exchange_code(client: PlatformClient, body: LinkRequest) -> Tokens:
    # None of these is 401, which would sign the user out of the app.
    try:
        return client.exchange_code(body.code, body.scope)
    except MissingScopeError as error:
        raise HTTPException(status.HTTP_403_FORBIDDEN, str(error)) from error
    except (AuthorizationError, RejectedError) as error:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, str(error)) from error
    except PlatformError as error:
        raise HTTPException(status.HTTP_502_BAD_GATEWAY, str(error)) from error
