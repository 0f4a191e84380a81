"""Accounts without a test login, whose likes and comments are inserted in bulk."""

from datetime import datetime, timedelta
from itertools import product
from random import Random
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_data.media import get_sample_media_url
from dev.test_logins import DEV_ISSUER, SAMPLE_ACCOUNTS, get_sample_user_id
from fanchant.models.comments import Comment
from fanchant.models.content import ContentItem
from fanchant.models.posts import Post
from fanchant.models.users import User

HANDLE_PREFIXES = (
    *("lilac", "mochi", "neon", "peach", "velvet", "honey", "lunar", "minty", "cherry", "cosmic"),
    *("sunny", "busan", "jeju", "boba", "indigo", "maple", "coral", "silver", "dawn", "cloud"),
)
HANDLE_SUFFIXES = (
    *("encore", "bias", "chorus", "bridge", "maknae", "era", "stage", "note", "beat", "diary"),
    *("dreams", "archive", "bside", "wave", "light"),
)
HANDLES = ["_".join(parts) for parts in product(HANDLE_PREFIXES, HANDLE_SUFFIXES)]
USER_IDS = [get_sample_user_id(handle) for handle in HANDLES]
AVATAR_SUBJECTS = ("solo", "crowd", "stage", "city", "vinyl")
FOLLOWED_ARTIST_IDS = {artist_id for account in SAMPLE_ACCOUNTS for artist_id in account.artist_ids}
LIKES_PER_THREAD = 16

# Each thread is a root comment and its replies.
THREADS = (
    (
        "I set an alarm for 4 a.m. for this and I regret nothing",
        "Same, my whole office can tell",
        "International fan hours, we suffer together",
    ),
    ("This era keeps getting better and better",),
    ("미쳤다 진짜… 너무 좋아요 😭", "그러니까요! 오늘 잠은 다 잤어요"),
    ("Sent this to my group chat and now nobody is working",),
    (
        "New fan here. Which album should I start with?",
        "Welcome! Start with the latest one and work backwards",
        "And don’t skip the B-sides",
        "The live stages first. You’ll thank me later",
    ),
    ("So proud of how far they’ve come since debut",),
    ("Please come to Brazil 🇧🇷", "And Manila while you’re at it"),
    ("Whoever did the styling deserves a raise",),
    ("My wallet is already crying", "Mine left the group chat last comeback"),
    ("Exactly what I needed today",),
)

INSERT_LIKES_STATEMENT = text("""
    INSERT INTO likes (id, user_id, content_item_id, post_id, created_at)
    SELECT gen_random_uuid(), user_id, content_items.id, posts.id, :now
    FROM unnest(CAST(:target_ids AS uuid[]), CAST(:like_counts AS int[])) AS target(id, like_count)
    LEFT JOIN content_items USING (id)
    LEFT JOIN posts USING (id)
    CROSS JOIN unnest((CAST(:user_ids AS uuid[]))[1 : target.like_count]) AS user_id
""")


def choose_like_count(random: Random, target: ContentItem | Post, now: datetime) -> int:
    """Return higher counts for posts, and for recent items of FOLLOWED_ARTIST_IDS."""
    if isinstance(target, Post):
        return random.randint(20, 220)
    age_days = (now - target.published_at) / timedelta(days=1)
    account_fraction = 1 if FOLLOWED_ARTIST_IDS.intersection(target.artist_ids) else 0.1
    return int(
        len(USER_IDS) * account_fraction * random.uniform(0.2, 1) / (1 + (2 * age_days) ** 2)
    )


def build_comment_rows(
    random: Random, target: ContentItem | Post, thread_count: int, now: datetime
) -> list[dict[str, Any]]:
    published_at = target.created_at if isinstance(target, Post) else target.published_at
    rows = []
    for thread in random.sample(THREADS, min(thread_count, len(THREADS))):
        root_id: UUID | None = None
        created_at = published_at
        for comment_text in thread:
            comment_id = uuid4()
            created_at += (now - created_at) * random.uniform(0.05, 0.6)
            rows.append(
                {
                    "id": comment_id,
                    "author_id": random.choice(USER_IDS),
                    "client_comment_id": comment_id.hex,
                    "content_item_id": None if isinstance(target, Post) else target.id,
                    "post_id": target.id if isinstance(target, Post) else None,
                    "parent_id": root_id,
                    "text": comment_text,
                    "created_at": created_at,
                }
            )
            root_id = root_id or comment_id
    return rows


async def insert_bulk_accounts(session: AsyncSession, public_url: str, now: datetime) -> None:
    rows = [
        {
            "id": get_sample_user_id(handle),
            "issuer": DEV_ISSUER,
            "subject": handle,
            "handle": handle,
            "avatar_url": get_sample_media_url(
                public_url, f"{AVATAR_SUBJECTS[index % len(AVATAR_SUBJECTS)]}_{index % 6 + 1}.jpg"
            ),
            "created_at": now - timedelta(days=100),
        }
        for index, handle in enumerate(HANDLES)
    ]
    await session.exec(insert(User), params=rows)


async def insert_bulk_activity(
    session: AsyncSession, targets: list[ContentItem | Post], now: datetime
) -> None:
    """Add likes and threads to targets, and the same numbers to their counters."""
    random = Random(0)
    like_counts = [choose_like_count(random, target, now) for target in targets]
    comment_rows = []
    for target, like_count in zip(targets, like_counts, strict=True):
        rows = build_comment_rows(random, target, like_count // LIKES_PER_THREAD, now)
        comment_rows.extend(rows)
        target.like_count += like_count
        target.comment_count += len(rows)

    connection = await session.connection()
    await connection.execute(insert(Comment), comment_rows)
    await connection.execute(
        INSERT_LIKES_STATEMENT,
        {
            "target_ids": [target.id for target in targets],
            "like_counts": like_counts,
            "user_ids": USER_IDS,
            "now": now,
        },
    )
