"""Password reset by an emailed code.

A repeated request sends the same code again, so a third party's request cannot invalidate the code
that the user is typing. The limits' window equals the code's lifetime, so whenever the mail limit
is exhausted, the last mail still holds a valid code.
"""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends

from app.auth.errors import InvalidResetCodeError
from app.auth.models import PasswordReset, User
from app.auth.passwords import hash_password
from app.auth.schemas import ResetPasswordRequest, SessionResponse
from app.auth.service import PASSWORD_LIMIT, complete_login, lock_user_by_email
from app.auth.tokens import revoke_user_tokens
from app.config import SettingsDep
from app.database import SessionDep
from app.mail import Mail
from app.rate_limits.dependencies import ClientAddress
from app.rate_limits.service import RateLimit, RateLimitExceededError
from app.sync.pull import read_user_settings
from app.translations import load_translations

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MIN = 30
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MIN)

MAIL_LIMIT = RateLimit("reset_mail", max_attempts=5, window=CODE_LIFETIME)
ADDRESS_CODE_LIMIT = RateLimit("reset_code_address", max_attempts=5, window=CODE_LIFETIME)
ACCOUNT_CODE_LIMIT = RateLimit("reset_code_account", max_attempts=50, window=CODE_LIFETIME)


@dataclass
class PasswordResetService:
    session: SessionDep
    settings: SettingsDep
    client_address: ClientAddress

    def start_reset(self, email: str) -> Mail | None:
        """Return the mail to send, or None for an unknown email or above the mail limit."""
        try:
            MAIL_LIMIT.count_attempt(self.session, email)
        except RateLimitExceededError:
            return None
        user = lock_user_by_email(self.session, email)
        if user is None:
            return None

        reset = PasswordReset(user_id=user.id, expires_at=datetime.now(UTC) + CODE_LIFETIME)
        if active_reset := self._find_active_reset(user):
            reset.nonce = active_reset.nonce
        self.session.merge(reset)
        mail = self._build_mail(user, self._derive_code(user, reset))
        self.session.commit()
        return mail

    def complete_reset(self, request: ResetPasswordRequest) -> SessionResponse:
        # In this order, an address that is over its own limit cannot exhaust the account's.
        ADDRESS_CODE_LIMIT.count_attempt(self.session, self.client_address, request.email)
        ACCOUNT_CODE_LIMIT.count_attempt(self.session, request.email)

        user = self._consume_code(request.email, request.code)
        user.password_hash = hash_password(request.new_password, self.settings.bcrypt_rounds)
        revoke_user_tokens(self.session, user.id)
        response = complete_login(self.session, self.settings, user)

        MAIL_LIMIT.clear_attempts(self.session, request.email)
        PASSWORD_LIMIT.clear_attempts(self.session, self.client_address, request.email)
        return response

    def _consume_code(self, email: str, code: str) -> User:
        user = lock_user_by_email(self.session, email)
        if user is None:
            raise InvalidResetCodeError
        reset = self._find_active_reset(user)
        if reset is None or not hmac.compare_digest(code, self._derive_code(user, reset)):
            raise InvalidResetCodeError
        self.session.delete(reset)
        return user

    def _find_active_reset(self, user: User) -> PasswordReset | None:
        reset = self.session.get(PasswordReset, user.id)
        return reset if reset and reset.expires_at > datetime.now(UTC) else None

    def _derive_code(self, user: User, reset: PasswordReset) -> str:
        """The code depends on the password hash, so changing the password invalidates it."""
        key = self.settings.secret_key.get_secret_value().encode()
        digest = hmac.digest(key, reset.nonce.bytes + user.password_hash.encode(), "sha256")
        return str(int.from_bytes(digest) % 10**CODE_DIGIT_COUNT).zfill(CODE_DIGIT_COUNT)

    def _build_mail(self, user: User, code: str) -> Mail:
        language = read_user_settings(self.session, user.id).language
        text = load_translations(language)["password_reset_mail"]
        body = text["body"].format(code=code, minutes=CODE_LIFETIME_MIN)
        return Mail(recipient=user.email, subject=text["subject"], body=body)


PasswordResetServiceDep = Annotated[PasswordResetService, Depends()]
