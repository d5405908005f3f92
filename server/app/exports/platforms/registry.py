import httpx2

from app.exports.platforms.client import PlatformClient
from app.exports.platforms.intervals_icu import IntervalsIcuClient
from app.exports.platforms.strava import StravaClient
from app.exports.schemas import Platform
from app.exports.settings import ExportSettings

# Below the app's own 10 s timeout, so that the app gets a status when a platform hangs.
REQUEST_TIMEOUT_S = 8

PlatformClients = dict[Platform, PlatformClient]


def create_http_client() -> httpx2.Client:
    return httpx2.Client(timeout=REQUEST_TIMEOUT_S)


def create_platform_clients(
    settings: ExportSettings, http_client: httpx2.Client
) -> PlatformClients:
    """Create a client for each platform whose credentials are configured."""
    clients: PlatformClients = {}
    if settings.strava_client_id and settings.strava_client_secret:
        clients["strava"] = StravaClient(
            http_client,
            client_id=settings.strava_client_id,
            client_secret=settings.strava_client_secret,
            oauth_url=settings.strava_oauth_url,
            api_url=settings.strava_api_url,
        )
    if settings.intervals_icu_client_id and settings.intervals_icu_client_secret:
        clients["intervals_icu"] = IntervalsIcuClient(
            http_client,
            client_id=settings.intervals_icu_client_id,
            client_secret=settings.intervals_icu_client_secret,
            base_url=settings.intervals_icu_url,
        )
    return clients
