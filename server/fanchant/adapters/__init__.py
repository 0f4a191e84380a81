"""Outside services. An entry point builds the implementations and passes them in."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from fanchant.adapters.event_bus import EventBus
from fanchant.adapters.identity import IdentityProvider
from fanchant.adapters.job_queue import JobQueue
from fanchant.adapters.mail import Mailer
from fanchant.adapters.music_catalog import MusicCatalog
from fanchant.adapters.rate_limiter import RateLimiter
from fanchant.adapters.source_fetcher import SourceFetcher
from fanchant.adapters.storage import MediaStorage


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Adapters:
    event_bus: EventBus
    identity_provider: IdentityProvider
    job_queue: JobQueue
    mailer: Mailer
    # None when the operator has not set MUSIC_CATALOG_URL.
    music_catalog: MusicCatalog | None
    rate_limiter: RateLimiter
    source_fetcher: SourceFetcher
    storage: MediaStorage
    get_now: Callable[[], datetime] = get_system_time
