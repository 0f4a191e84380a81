from pathlib import Path

from limits.aio.storage import MemoryStorage

from dev.stand_ins.event_bus import MemoryEventBus
from dev.stand_ins.identity import DevIdentityProvider
from dev.stand_ins.mail import LogMailer
from dev.stand_ins.music_catalog import SampleMusicCatalog
from dev.stand_ins.source_fetcher import SampleSourceFetcher
from dev.stand_ins.storage import DirectoryMediaStorage
from fanchant.adapters import Adapters
from fanchant.adapters.job_queue import CeleryJobQueue
from fanchant.adapters.rate_limiter import RateLimiter
from fanchant.settings import Settings

BROKER_URL = "memory://localhost"


def create_dev_adapters(settings: Settings, media_directory: Path) -> Adapters:
    return Adapters(
        event_bus=MemoryEventBus(),
        identity_provider=DevIdentityProvider(),
        job_queue=CeleryJobQueue(BROKER_URL),
        mailer=LogMailer(),
        music_catalog=SampleMusicCatalog(settings.public_url),
        rate_limiter=RateLimiter(MemoryStorage()),
        source_fetcher=SampleSourceFetcher(settings),
        storage=DirectoryMediaStorage(media_directory, settings.public_url),
    )
