from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from app.config import SettingsDep
from app.database import SessionDep
from app.rate_limits.service import RateLimit

REQUEST_WINDOW = timedelta(minutes=15)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 network, since one subscriber holds a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]


def limit_requests_per_address(
    request: Request, session: SessionDep, settings: SettingsDep, client_address: ClientAddress
) -> None:
    """Each route that depends on this function has its own count."""
    route_name = request.scope["route"].name
    limit = RateLimit(route_name, settings.auth_requests_per_address, REQUEST_WINDOW)
    limit.count_attempt(session, client_address)


ADDRESS_RATE_LIMIT = Depends(limit_requests_per_address)
