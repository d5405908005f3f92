from pydantic import SecretStr
from pydantic_settings import BaseSettings


class ExportSettings(BaseSettings):
    """A platform is offered only when both its client ID and its client secret are set."""

    strava_client_id: str | None = None
    strava_client_secret: SecretStr | None = None
    strava_oauth_url: str = "https://www.strava.com/oauth"
    strava_api_url: str = "https://www.strava.com/api/v3"

    intervals_icu_client_id: str | None = None
    intervals_icu_client_secret: SecretStr | None = None
    intervals_icu_url: str = "https://intervals.icu"

    # A regular expression that must match the whole URL to which the OAuth callback redirects.
    export_return_url_pattern: str = "lanecall://exports"
