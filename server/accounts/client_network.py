from ipaddress import IPv6Address, ip_address, ip_network

from django.conf import settings
from django.http import HttpRequest

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
UNKNOWN_NETWORK = "unknown"


def get_client_network(request: HttpRequest) -> str:
    """Return the client's IPv4 address or IPv6 /64, the unit that rate limits count."""
    try:
        address = ip_address(_get_client_address(request))
    except ValueError:
        return UNKNOWN_NETWORK
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def _get_client_address(request: HttpRequest) -> str:
    # Each trusted proxy appends one address. Earlier entries come from the client.
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").split(",")
    if 0 < settings.TRUSTED_PROXY_COUNT <= len(forwarded_addresses):
        return forwarded_addresses[-settings.TRUSTED_PROXY_COUNT].strip()
    return str(request.META.get("REMOTE_ADDR", ""))
