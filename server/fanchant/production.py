"""The adapters of the production entry points."""

from fanchant.adapters import Adapters
from fanchant.adapters.event_bus import RedisEventBus
from fanchant.adapters.identity import GoogleIdentityProvider
from fanchant.adapters.job_queue import CeleryJobQueue
from fanchant.adapters.mail import SmtpMailer
from fanchant.adapters.music_catalog import MusicBrainzCatalog
from fanchant.adapters.rate_limiter import create_redis_rate_limiter
from fanchant.adapters.source_fetcher import HttpSourceFetcher
from fanchant.adapters.storage import S3MediaStorage
from fanchant.settings import ProductionSettings


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    music_catalog = None
    if settings.music_catalog_url:
        music_catalog = MusicBrainzCatalog(
            settings.music_catalog_url, contact_email=settings.support_email
        )
    return Adapters(
        event_bus=RedisEventBus(settings.redis_url),
        identity_provider=GoogleIdentityProvider(settings),
        job_queue=CeleryJobQueue(settings.redis_url),
        mailer=SmtpMailer(settings),
        music_catalog=music_catalog,
        rate_limiter=create_redis_rate_limiter(settings.redis_url),
        source_fetcher=HttpSourceFetcher(settings.source_allowed_hosts),
        storage=S3MediaStorage(settings),
    )
