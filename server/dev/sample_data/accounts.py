from datetime import datetime, timedelta

from dev.sample_data.media import get_sample_media_url
from dev.test_logins import DEV_ISSUER, SAMPLE_ACCOUNTS, get_sample_user_id
from fanchant.models.users import User
from fanchant.runtime import Runtime


async def load_samples(runtime: Runtime, now: datetime) -> None:
    public_url = runtime.settings.public_url
    async with runtime.begin_transaction() as session:
        session.add_all(
            User(
                id=get_sample_user_id(account.handle),
                issuer=DEV_ISSUER,
                subject=account.subject,
                handle=account.handle,
                bio=account.bio,
                avatar_url=get_sample_media_url(public_url, account.avatar_file_name),
                role=account.role,
                created_at=now - timedelta(days=200),
            )
            for account in SAMPLE_ACCOUNTS
        )
