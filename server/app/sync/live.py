"""The WebSocket that tells a phone when to pull. It carries no user data."""

from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.auth.errors import InvalidTokenError
from app.auth.tokens import verify_token
from app.config import get_settings
from app.database import get_database
from app.schemas import ApiModel
from app.sync.listener import ChangeListener

AUTHENTICATION_TIMEOUT_S = 10

router = APIRouter()


class AuthenticationMessage(ApiModel):
    """The client's first message. A token in the URL would be written to access logs."""

    token: str


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await run_connection(websocket)
        if close_code:
            await websocket.close(close_code)


async def run_connection(websocket: WebSocket) -> int | None:
    """Return the code to close the connection with, or None if the client has closed it."""
    try:
        token = await receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_pull_messages, websocket, token)
            task_group.start_soon(discard_messages, websocket)
    except* (InvalidTokenError, ValidationError):
        close_code: int | None = status.WS_1008_POLICY_VIOLATION
    except* (OperationalError, TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    return close_code


async def receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_S):
        return AuthenticationMessage.model_validate_json(await receive_text(websocket)).token


async def discard_messages(websocket: WebSocket) -> None:
    """Keep receiving, because only a receive reports that the client has disconnected."""
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary message, on which `WebSocket.receive_text` raises `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def send_pull_messages(websocket: WebSocket, token: str) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    user_id = await authenticate_token(websocket, token)
    with listener.subscribe_to_user(user_id) as change_event:
        while True:
            # Revoking a token also notifies, so this check closes that token's connection.
            await authenticate_token(websocket, token)
            await websocket.send_json({"type": "pull"})
            await change_event.wait()
            change_event.clear()


async def authenticate_token(websocket: WebSocket, token: str) -> UUID:
    """Return the token's user ID. Holds a database connection only during the query."""
    settings = await get_settings(websocket)
    database = await get_database(websocket)
    async with database.open_session() as session:
        verified_token = await run_in_threadpool(verify_token, session, token, settings.secret_key)
    return verified_token.user.id
