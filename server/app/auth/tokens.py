from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import Session, col, delete

from app.auth.errors import InvalidTokenError
from app.auth.models import AuthToken
from app.sync.changes import notify_user

JWT_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=365)


def issue_token(session: Session, user_id: UUID, secret_key: SecretStr) -> str:
    token = AuthToken(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(token)
    claims = {"jti": str(token.id), "exp": token.expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), JWT_ALGORITHM)


def verify_token(session: Session, encoded_token: str, secret_key: SecretStr) -> AuthToken:
    try:
        claims = jwt.decode(encoded_token, secret_key.get_secret_value(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error

    token = session.get(AuthToken, UUID(claims["jti"]))
    if token is None:
        raise InvalidTokenError
    return token


def revoke_token(session: Session, token: AuthToken) -> None:
    """Also notifies the user's WebSockets, which verify their tokens on each notification."""
    session.exec(delete(AuthToken).where(col(AuthToken.id) == token.id))
    notify_user(session, token.user_id)


def revoke_user_tokens(session: Session, user_id: UUID, kept_token_id: UUID | None = None) -> None:
    session.exec(
        delete(AuthToken).where(
            col(AuthToken.user_id) == user_id, col(AuthToken.id) != kept_token_id
        )
    )
    notify_user(session, user_id)


def delete_expired_tokens(session: Session, user_id: UUID) -> None:
    session.exec(
        delete(AuthToken).where(
            col(AuthToken.user_id) == user_id, col(AuthToken.expires_at) <= datetime.now(UTC)
        )
    )
