from datetime import datetime, timedelta

from dev.test_logins import SAMPLE_ACCOUNTS, get_sample_user_id
from fanchant.features.artist_follows.service import add_artist_follows
from fanchant.models.relationships import Follow
from fanchant.runtime import Runtime

FOLLOWEES_BY_HANDLE = {
    "purple_hour": ("nova_jay", "my_winter", "candy_bong", "seoul_nights", "fanchant_desk"),
    "nova_jay": ("purple_hour", "my_winter", "barricade_diary", "carat_cam"),
    "fanchant_desk": ("purple_hour", "seoul_nights"),
    "my_winter": ("purple_hour", "nova_jay", "candy_bong", "fanchant_desk"),
    "candy_bong": ("purple_hour", "my_winter", "barricade_diary", "fanchant_desk"),
    "seoul_nights": ("purple_hour", "nova_jay", "fanchant_desk"),
    "barricade_diary": ("purple_hour", "nova_jay", "candy_bong", "carat_cam"),
    "carat_cam": ("purple_hour", "nova_jay", "barricade_diary", "fanchant_desk"),
}


async def load_samples(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        for account_index, account in enumerate(SAMPLE_ACCOUNTS):
            user_id = get_sample_user_id(account.handle)
            followed_at = now - timedelta(days=account_index + 1)
            await add_artist_follows(
                session, user_id=user_id, artist_ids=account.artist_ids, now=followed_at
            )
            session.add_all(
                Follow(
                    follower_id=user_id,
                    followee_id=get_sample_user_id(handle),
                    created_at=followed_at - timedelta(hours=followee_index),
                )
                for followee_index, handle in enumerate(FOLLOWEES_BY_HANDLE[account.handle])
            )
