from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from app.auth import tokens
from app.auth.errors import AccountExistsError, IncorrectPasswordError, InvalidCredentialsError
from app.auth.models import User
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import (
    ChangePasswordRequest,
    LoginRequest,
    SessionResponse,
    SignupRequest,
    UserResponse,
)
from app.config import Settings, SettingsDep
from app.database import SessionDep
from app.exports.dependencies import LinkRevokerDep
from app.rate_limits.dependencies import ClientAddress
from app.rate_limits.service import RateLimit
from app.schemas import EPOCH
from app.sync.changes import notify_user
from app.sync.models import SettingsRow
from app.sync.pull import read_user_settings
from app.sync.push import store_records
from app.sync.schemas.settings import UserSettings

# Keyed by client address and email, so that attempts from another address do not block the user.
PASSWORD_LIMIT = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))


@dataclass
class AccountService:
    session: SessionDep
    settings: SettingsDep
    client_address: ClientAddress
    link_revoker: LinkRevokerDep

    def sign_up(self, request: SignupRequest) -> SessionResponse:
        password_hash = hash_password(request.password, self.settings.bcrypt_rounds)
        user = User(email=request.email, password_hash=password_hash, created_at=datetime.now(UTC))
        self.session.add(user)
        try:
            self.session.flush()
        except IntegrityError as error:
            raise AccountExistsError from error

        user_settings = request.settings or UserSettings(updated_at=EPOCH)
        store_records(self.session, user, SettingsRow, [user_settings])
        return complete_login(self.session, self.settings, user)

    def log_in(self, request: LoginRequest) -> SessionResponse:
        user = self._authenticate_user(request.email, request.password)
        if user is None:
            raise InvalidCredentialsError
        tokens.delete_expired_tokens(self.session)
        return complete_login(self.session, self.settings, user)

    def log_out(self, token: tokens.VerifiedToken) -> None:
        tokens.revoke_token(self.session, token)
        self.session.commit()

    def change_password(self, token: tokens.VerifiedToken, request: ChangePasswordRequest) -> None:
        user = self._authenticate_user(token.user.email, request.current_password)
        if user is None:
            raise IncorrectPasswordError
        user.password_hash = hash_password(request.new_password, self.settings.bcrypt_rounds)
        tokens.revoke_user_tokens(self.session, user.id, kept_token_id=token.id)
        self.session.commit()

    def delete_account(self, email: str, password: str) -> None:
        """Foreign keys cascade the deletion to every row that the user owns."""
        user = self._authenticate_user(email, password)
        if user is None:
            raise IncorrectPasswordError
        self.link_revoker.schedule_revocation(user.id)
        notify_user(self.session, user.id)
        self.session.delete(user)
        self.session.commit()

    def _authenticate_user(self, email: str, password: str) -> User | None:
        """Return the user with their row locked, or None if the credentials are incorrect."""
        PASSWORD_LIMIT.count_attempt(self.session, self.client_address, email)
        user = self.session.exec(select(User).where(User.email == email)).one_or_none()
        if user is None:
            # Takes as long as a verification, so the timing does not reveal an unknown email.
            hash_password(password, self.settings.bcrypt_rounds)
            return None

        password_hash = user.password_hash
        if not verify_password(password, password_hash):
            return None
        PASSWORD_LIMIT.clear_attempts(self.session, self.client_address, email)

        # bcrypt is too slow to run under the lock, so the row may have changed or been deleted.
        user = lock_user_by_email(self.session, email)
        return user if user and user.password_hash == password_hash else None


AccountServiceDep = Annotated[AccountService, Depends()]


def lock_user_by_email(session: Session, email: str) -> User | None:
    query = select(User).where(User.email == email).with_for_update(key_share=True)
    return session.exec(query.execution_options(populate_existing=True)).one_or_none()


def complete_login(session: Session, settings: Settings, user: User) -> SessionResponse:
    """Issue a token for `user` and commit."""
    response = SessionResponse(
        token=tokens.issue_token(session, user.id, settings.secret_key),
        user=UserResponse.model_validate(user, from_attributes=True),
        settings=read_user_settings(session, user.id),
    )
    session.commit()
    return response
