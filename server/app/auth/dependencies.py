from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.errors import InvalidTokenError
from app.auth.models import AuthToken, User
from app.auth.tokens import verify_token
from app.config import SettingsDep
from app.database import SessionDep
from app.mail import MailSender


def get_current_token(
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    session: SessionDep,
    settings: SettingsDep,
) -> AuthToken:
    return verify_token(session, authorization.credentials, settings.secret_key)


CurrentToken = Annotated[AuthToken, Depends(get_current_token)]


def get_current_user(token: CurrentToken, session: SessionDep) -> User:
    user = session.get(User, token.user_id)
    if user is None:
        raise InvalidTokenError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.mail_sender
    return mail_sender


MailSenderDep = Annotated[MailSender, Depends(get_mail_sender)]
