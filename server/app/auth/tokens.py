from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import Session, col, delete, select

from app.auth.errors import AccountDeletedError, InvalidTokenError
from app.auth.models import AuthToken, User
from app.sync.changes import notify_user

JWT_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=365)


class VerifiedToken(NamedTuple):
    id: UUID
    user: User


def issue_token(session: Session, user_id: UUID, secret_key: SecretStr) -> str:
    token = AuthToken(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(token)
    claims = {"jti": str(token.id), "exp": token.expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), JWT_ALGORITHM)


def verify_token(session: Session, encoded_token: str, secret_key: SecretStr) -> VerifiedToken:
    try:
        claims = jwt.decode(encoded_token, secret_key.get_secret_value(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error

    query = select(AuthToken.id, User).outerjoin(User).where(AuthToken.id == UUID(claims["jti"]))
    row = session.exec(query).one_or_none()
    if row is None:
        raise InvalidTokenError
    token_id, user = row
    if user is None:
        raise AccountDeletedError
    return VerifiedToken(token_id, user)


def revoke_token(session: Session, token: VerifiedToken) -> None:
    """Also notifies the user's WebSockets, which verify their tokens on each notification."""
    session.exec(delete(AuthToken).where(col(AuthToken.id) == token.id))
    notify_user(session, token.user.id)


def revoke_user_tokens(session: Session, user_id: UUID, kept_token_id: UUID | None = None) -> None:
    session.exec(
        delete(AuthToken).where(
            col(AuthToken.user_id) == user_id, col(AuthToken.id) != kept_token_id
        )
    )
    notify_user(session, user_id)


def delete_expired_tokens(session: Session) -> None:
    """Skips locked rows, so that concurrent requests cannot deadlock."""
    expired_ids = (
        select(AuthToken.id)
        .where(AuthToken.expires_at <= datetime.now(UTC))
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(AuthToken).where(col(AuthToken.id).in_(expired_ids)))
