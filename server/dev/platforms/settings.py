from pydantic import SecretStr

from app.exports.settings import ExportSettings

DEFAULT_PLATFORMS_PORT = 8001
CLIENT_ID = "lanecall-development"
CLIENT_SECRET = "development-client-secret"
# The phone's return URL, or any page of the browser preview.
RETURN_URL_PATTERN = r"lanecall://exports|http://(localhost|127\.0\.0\.1):[0-9]+(/[\w./-]*)?"


def build_export_settings(platforms_port: int) -> ExportSettings:
    """Point both platforms' clients at the fake server on loopback."""
    base_url = f"http://127.0.0.1:{platforms_port}"
    return ExportSettings(
        strava_client_id=CLIENT_ID,
        strava_client_secret=SecretStr(CLIENT_SECRET),
        strava_oauth_url=f"{base_url}/strava/oauth",
        strava_api_url=f"{base_url}/strava/api/v3",
        intervals_icu_client_id=CLIENT_ID,
        intervals_icu_client_secret=SecretStr(CLIENT_SECRET),
        intervals_icu_url=f"{base_url}/intervals_icu",
        export_return_url_pattern=RETURN_URL_PATTERN,
    )
