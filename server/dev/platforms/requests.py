"""Request handling that both platforms share."""

from typing import Annotated

from fastapi import Depends, HTTPException, Request, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dev.platforms.settings import CLIENT_ID, CLIENT_SECRET
from dev.platforms.store import Behavior

BearerDep = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def is_known_client(client_id: str, client_secret: str) -> bool:
    return (client_id, client_secret) == (CLIENT_ID, CLIENT_SECRET)


def check_availability(behavior: Behavior) -> None:
    if behavior == "unavailable":
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE)
    if behavior == "rate_limited":
        raise HTTPException(status.HTTP_429_TOO_MANY_REQUESTS)


def is_file_accepted(behavior: Behavior, fit_file: bytes) -> bool:
    return behavior != "rejecting" and fit_file[8:12] == b".FIT"


async def wait_for_disconnect(request: Request) -> None:
    # Once the body has been read, the only remaining ASGI message is the disconnect.
    await request.receive()
