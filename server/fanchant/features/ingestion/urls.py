import re
from functools import lru_cache
from typing import NamedTuple
from urllib.parse import quote, urljoin, urlsplit, urlunsplit

from fanchant.features.ingestion.video_sites import find_hosted_video

# A canonical URL must fit a B-tree index entry of about 2,700 bytes.
MAXIMUM_URL_LENGTH = 2_000

# A percent escape, or characters that need one.
ESCAPE_PATTERN = re.compile(r"(%[0-9a-fA-F]{2})|[^\w.~%/:?#[\]@!$&'()*+,;=-]+", re.ASCII)
HOST_PATTERN = re.compile(r"[\w:-]+(?:\.[\w-]+)*\.?")
HOST_PREFIX_PATTERN = re.compile(r"^(?:(?:www|m|mobile)\.(?=.+\.))+")
TRACKING_PARAMETER_PATTERN = re.compile(
    r"(?:utm_\w+|mc_[ce]id|at_(?:medium|campaign)|(?:fb|g|d|y|ms|tw|tt)cl?k?id|igsh(?:id)?"
    r"|ref_src|ref_url|cmpid|_ga)(?:=|$)|(?:ref|source|from)=(?:rss|feed)",
    re.IGNORECASE,
)


class Authority(NamedTuple):
    host: str
    port: int | None


# The addresses of a feed share a few hosts.
@lru_cache(maxsize=128)
def parse_authority(netloc: str) -> Authority:
    parts = urlsplit(f"//{netloc}")
    host = parts.hostname or ""
    if not HOST_PATTERN.fullmatch(host) or parts.port == 0 or parts.username is not None:
        raise ValueError(f"netloc={netloc!r} is not a host with an optional port")
    return Authority(host, parts.port)


def normalize_escapes(text: str) -> str:
    return ESCAPE_PATTERN.sub(lambda match: match[1].upper() if match[1] else quote(match[0]), text)


def resolve_web_url(reference: str | None, base_url: str = "") -> str | None:
    """Return reference as an absolute HTTP URL, or None if it is anything else."""
    url = (reference or "").strip().replace(" ", "%20")
    if not url or not url.isprintable():
        return None
    try:
        if not url.startswith(("https://", "http://")):
            url = urljoin(base_url, url)
        parts = urlsplit(url)
        parse_authority(parts.netloc)
    except ValueError:
        return None
    if parts.scheme not in ("http", "https") or len(normalize_escapes(url)) > MAXIMUM_URL_LENGTH:
        return None
    return url


def resolve_media_url(reference: str | None, base_url: str = "") -> str | None:
    """Resolve reference and upgrade it to HTTPS, because phones refuse cleartext media."""
    url = resolve_web_url(reference, base_url)
    if url is None:
        return None
    parts = urlsplit(url)
    # A port other than the default serves one protocol, so changing the scheme would break it.
    if parts.scheme == "http" and parse_authority(parts.netloc).port in (None, 80):
        return urlunsplit(parts._replace(scheme="https", netloc=parts.netloc.removesuffix(":80")))
    return url


def canonicalize_url(url: str) -> str:
    """Map the spellings of one page's address, from resolve_web_url, to one de-duplication key."""
    parts = urlsplit(url)
    host, port = parse_authority(parts.netloc)
    host = HOST_PREFIX_PATTERN.sub("", host.rstrip("."))
    if ":" in host:
        host = f"[{host}]"
    if port not in (None, 80, 443):
        host = f"{host}:{port}"
    path = normalize_escapes(parts.path).rstrip("/")
    parameters = sorted(
        parameter
        for parameter in normalize_escapes(parts.query).split("&")
        if parameter and not TRACKING_PARAMETER_PATTERN.match(parameter)
    )
    # Single-page sites route by fragment; any other fragment is a position within the page.
    fragment = parts.fragment if parts.fragment.startswith(("/", "!")) else ""
    canonical_url = urlunsplit(("https", host, path, "&".join(parameters), fragment))
    video = find_hosted_video(canonical_url)
    return video.page_url if video else canonical_url
