"""Translates HTTP failures into `PlatformError`s."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import TypeVar

import httpx2
from pydantic import BaseModel, ValidationError

from app.exports.platforms.client import (
    AuthorizationError,
    MissingScopeError,
    PlatformError,
    RateLimitError,
    RejectedError,
    UnavailableError,
)

Body = TypeVar("Body", bound=BaseModel)

ERROR_TYPES: dict[int, type[PlatformError]] = {
    HTTPStatus.BAD_REQUEST: RejectedError,
    HTTPStatus.UNAUTHORIZED: AuthorizationError,
    HTTPStatus.FORBIDDEN: AuthorizationError,
    HTTPStatus.NOT_FOUND: RejectedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: RejectedError,
    HTTPStatus.UNPROCESSABLE_ENTITY: RejectedError,
    HTTPStatus.TOO_MANY_REQUESTS: RateLimitError,
}


@contextmanager
def translate_network_errors() -> Iterator[None]:
    try:
        yield
    except httpx2.RequestError as error:
        raise UnavailableError(f"{error.request.url.path} raised {type(error).__name__}") from error


def check_status(response: httpx2.Response) -> None:
    if not response.is_success:
        error_type = ERROR_TYPES.get(response.status_code, UnavailableError)
        raise error_type(f"{response.url.path} returned status {response.status_code}")


def parse_body(response: httpx2.Response, body_type: type[Body]) -> Body:
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the body, which may hold a token.
        raise UnavailableError(
            f"{response.url.path} returned an invalid {body_type.__name__}"
        ) from None


def check_scope(granted_scope: str, required_scope: str) -> None:
    if required_scope not in re.split(r"[, ]", granted_scope):
        raise MissingScopeError(f"scope must include {required_scope}, got {granted_scope!r}")
