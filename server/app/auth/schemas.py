import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, validate_email

from app.schemas import ApiModel, Timestamp
from app.sync.schemas.settings import UserSettings

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_TYPED_TEXT_LENGTH = 1024


def normalize_text(text: str) -> str:
    """Make full-width and decomposed input equal to what another keyboard produces."""
    return unicodedata.normalize("NFKC", text)


def normalize_email(text: str) -> str:
    _name, email = validate_email(text.strip().lower())
    return email


def check_password_length(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValueError(
            f"password must have {MIN_PASSWORD_LENGTH}..{MAX_PASSWORD_LENGTH} code points"
        )
    return password


def extract_digits(text: str) -> str:
    return re.sub("[^0-9]", "", text)


TypedText = Annotated[str, Field(max_length=MAX_TYPED_TEXT_LENGTH), AfterValidator(normalize_text)]
Email = Annotated[TypedText, AfterValidator(normalize_email)]
NewPassword = Annotated[TypedText, AfterValidator(check_password_length)]
ResetCode = Annotated[TypedText, AfterValidator(extract_digits)]


class LoginRequest(ApiModel):
    email: Email
    password: TypedText


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword
    settings: UserSettings | None = None


class ChangePasswordRequest(ApiModel):
    current_password: TypedText
    new_password: NewPassword


class RequestPasswordResetRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    email: Email
    code: ResetCode
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: TypedText


class UserResponse(ApiModel):
    id: UUID
    email: str
    created_at: Timestamp


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
    settings: UserSettings
