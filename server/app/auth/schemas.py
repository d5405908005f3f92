from uuid import UUID

from pydantic import EmailStr

from app.schemas import ApiModel, Timestamp
from app.sync.schemas.settings import UserSettings


class LoginRequest(ApiModel):
    email: EmailStr
    password: str


class SignupRequest(LoginRequest):
    settings: UserSettings | None = None


class UserResponse(ApiModel):
    id: UUID
    email: str
    created_at: Timestamp


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
    settings: UserSettings
