from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.exports.settings import ExportSettings


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Read from environment variables of the same names. See docs/server.md."""

    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: PositiveInt = 8
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    auth_requests_per_address: PositiveInt = 50
    cors_origin_regex: str | None = None
    exports: ExportSettings = Field(default_factory=ExportSettings)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDep = Annotated[Settings, Depends(get_settings)]
