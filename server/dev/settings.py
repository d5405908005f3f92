"""Settings for development and tests. None of these values is safe in production."""

import os

from pydantic import SecretStr

from app.config import Settings
from app.database import parse_database_url
from dev.platforms.settings import DEFAULT_PLATFORMS_PORT, build_export_settings

# libpq tries each host in turn: Debian's socket, Homebrew's socket, then TCP.
DEFAULT_DATABASE_URL = "postgresql:///lanecall?host=/var/run/postgresql,/tmp,127.0.0.1"
LOCAL_ORIGIN_REGEX = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def get_database_url(database_name: str | None = None) -> str:
    """Return `DATABASE_URL` or the local default, with its database replaced by `database_name`."""
    url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def create_development_settings(
    database_name: str | None = None, platforms_port: int = DEFAULT_PLATFORMS_PORT
) -> Settings:
    return Settings(
        database_url=get_database_url(database_name),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        # Test suites sign up hundreds of accounts from one address.
        auth_requests_per_address=100_000,
        bcrypt_rounds=4,
        cors_origin_regex=LOCAL_ORIGIN_REGEX,
        exports=build_export_settings(platforms_port),
    )
