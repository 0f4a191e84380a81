"""Rows that the tests of several features need. Keyword arguments override the defaults."""

from uuid import uuid4

from sqlmodel import func, select, update

from fanchant.features.content.service import rebuild_artist_links
from fanchant.models.artists import Artist, ArtistType
from fanchant.models.content import ContentItem, MediaKind
from fanchant.models.posts import Post, PostStatus
from fanchant.models.relationships import Block, Follow
from fanchant.models.sources import SourceType
from fanchant.models.users import User
from tests.fixtures.application import NOW


async def insert_row(session, row):
    """Insert row and detach it, so that a later session.get reads the database."""
    session.add(row)
    await session.flush()
    session.expunge(row)
    return row


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def read_column(session, row, column_name):
    return await session.scalar(select(getattr(type(row), column_name)).filter_by(id=row.id))


async def update_row(session, row, **values):
    await session.exec(update(type(row)).filter_by(id=row.id).values(values))


async def create_user(session, **fields):
    subject = uuid4().hex[:12]
    defaults = {"issuer": "dev", "subject": subject, "handle": f"fan_{subject}", "created_at": NOW}
    return await insert_row(session, User(**defaults | fields))


async def create_artist(session, artist_id="twice", **fields):
    defaults = {
        "id": artist_id,
        "name": artist_id.upper(),
        "type": ArtistType.GROUP,
        "korean_name": "",
        "primary_color": "#FFC9A8",
        "secondary_color": "#F0368F",
    }
    return await insert_row(session, Artist(**defaults | fields))


async def create_missing_artists(session, artist_ids):
    for artist_id in artist_ids:
        if await session.scalar(select(Artist.id).where(Artist.id == artist_id)) is None:
            await create_artist(session, artist_id)


async def create_content_item(session, **fields):
    url = f"https://news.example/{uuid4()}"
    defaults = {
        "url": url,
        "canonical_url": url,
        "source_name": "Sample Wire",
        "source_type": SourceType.NEWS,
        "media_kind": MediaKind.NEWS,
        "title": "TWICE announce a world tour",
        "artist_ids": ["twice"],
        "published_at": NOW,
    }
    item = ContentItem(**defaults | fields)
    await create_missing_artists(session, item.artist_ids)
    await insert_row(session, item)
    await rebuild_artist_links(session, [item.id])
    return item


async def create_post(session, author, **fields):
    """Create a live post without media."""
    defaults = {
        "author_id": author.id,
        "client_post_id": uuid4().hex,
        "caption": "Encore night",
        "artist_ids": ["twice"],
        "status": PostStatus.LIVE,
        "created_at": NOW,
    }
    post = Post(**defaults | fields)
    await create_missing_artists(session, post.artist_ids)
    return await insert_row(session, post)


async def create_follow(session, follower, followee):
    follow = Follow(follower_id=follower.id, followee_id=followee.id, created_at=NOW)
    return await insert_row(session, follow)


async def create_block(session, blocker, blocked):
    block = Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=NOW)
    return await insert_row(session, block)
