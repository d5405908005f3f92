from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.models import User
from app.auth.tokens import VerifiedToken, verify_token
from app.config import SettingsDep
from app.database import SessionDep
from app.mail import MailSender


def get_current_token(
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    session: SessionDep,
    settings: SettingsDep,
) -> VerifiedToken:
    return verify_token(session, authorization.credentials, settings.secret_key)


CurrentToken = Annotated[VerifiedToken, Depends(get_current_token)]


async def get_current_user(token: CurrentToken) -> User:
    return token.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.mail_sender
    return mail_sender


MailSenderDep = Annotated[MailSender, Depends(get_mail_sender)]
