"""The lists whose feature has no query-count test of its own. The editor may read them all."""

from datetime import timedelta
from uuid import UUID

import pytest

from fanchant.models.announcements import Announcement
from fanchant.models.articles import Article, ArticleStatus
from fanchant.models.audit import AuditEntry
from fanchant.models.blocked_terms import BlockedTerm
from fanchant.models.bookmarks import Bookmark
from fanchant.models.comments import Comment
from fanchant.models.content import ContentStatus
from fanchant.models.events import Event, EventKind
from fanchant.models.feed_controls import Mute
from fanchant.models.feedback import Feedback
from fanchant.models.giveaways import Giveaway
from fanchant.models.messages import Conversation, ConversationKind, Message
from fanchant.models.music import Song
from fanchant.models.relationships import ArtistFollow
from fanchant.models.reports import Report, ReportReason, ReportTargetType
from fanchant.models.search import HashtagCount
from fanchant.models.sources import Source, SourceType
from tests.factories import (
    create_artist,
    create_block,
    create_content_item,
    create_follow,
    create_post,
    create_user,
    insert_row,
)
from tests.fixtures.application import NOW
from tests.music.factories import create_music_video
from tests.rankings.factories import create_scored_item
from tests.requests import get_json

ITEM_ID, COMMENT_ID, OPEN_CHAT_ID = (UUID(int=number) for number in range(101, 104))
EVENT_IDS_QUERY = "&".join(f"ids={UUID(int=number)}" for number in range(1, 21))


@pytest.fixture(autouse=True)
async def parent_rows(session, editor):
    await create_content_item(
        session, id=ITEM_ID, artist_ids=["ive"], title="Encore", story_id=ITEM_ID
    )
    await create_artist(session, "twice")
    await insert_row(session, build_comment(editor, id=COMMENT_ID))
    open_chat = Conversation(id=OPEN_CHAT_ID, kind=ConversationKind.ARTIST_OPEN, artist_id="ive")
    await insert_row(session, open_chat)


def build_comment(author, **fields):
    defaults = {"client_comment_id": "1", "content_item_id": ITEM_ID, "text": "Same"}
    return Comment(author_id=author.id, created_at=NOW, **defaults, **fields)


async def add_item(session, editor, number):
    await create_scored_item(session, number, hashtags=["tour"], editor_note="Note")
    await insert_row(session, HashtagCount(hashtag=f"tour{number}", item_count=1))


async def add_item_of_new_artist(session, editor, number):
    artist = await create_artist(session, f"unit-{number}")
    await insert_row(session, ArtistFollow(user_id=editor.id, artist_id=artist.id, created_at=NOW))
    await create_content_item(session, artist_ids=[artist.id])


async def add_story_item(session, editor, number):
    await create_content_item(session, story_id=ITEM_ID)


async def add_mute(session, editor, number):
    word = f"word{number}"
    await insert_row(
        session, Mute(user_id=editor.id, label=word, word_pattern=word, created_at=NOW)
    )


async def add_hidden_item(session, editor, number):
    await create_content_item(session, status=ContentStatus.HIDDEN)


async def add_article(session, editor, number):
    item = await create_content_item(session)
    fields = {"status": ArticleStatus.PUBLISHED, "published_at": NOW, "updated_at": NOW}
    await insert_row(session, Article(id=item.id, title="Encore", cover_url=item.url, **fields))


async def add_artist(session, editor, number):
    await create_artist(session, f"unit-{number}")


async def add_song(session, editor, number):
    video = await create_music_video(session)
    song = Song(id=video.id, rank=number, artist_id="twice", title="Fancy", music_video_id=video.id)
    await insert_row(session, song)


async def add_saved_post(session, editor, number):
    post = await create_post(session, await create_user(session))
    await insert_row(session, Bookmark(user_id=editor.id, post_id=post.id, created_at=NOW))


async def add_active_mutual(session, editor, number):
    fan = await create_user(session)
    await create_follow(session, editor, fan)
    await create_follow(session, fan, editor)
    await insert_row(session, build_comment(fan, parent_id=COMMENT_ID))
    await insert_row(session, Feedback(user_id=fan.id, text="Thanks", created_at=NOW))
    fields = {"sender_id": fan.id, "client_message_id": "1", "text": "Hello", "sent_at": NOW}
    await insert_row(
        session, Message(conversation_id=OPEN_CHAT_ID, sequence_number=number, **fields)
    )


async def add_spammer(session, editor, number):
    fan = await create_user(session, suspension_reason="Spam")
    await create_block(session, editor, fan)
    target = {"target_type": ReportTargetType.USER, "target_id": fan.id, "snapshot_text": "Tickets"}
    report = Report(reporter_id=editor.id, reason=ReportReason.SPAM, created_at=NOW, **target)
    await insert_row(session, report)


async def add_editor_records(session, editor, number):
    name, tomorrow = f"name{number}", NOW + timedelta(days=1)
    event = {"id": UUID(int=number), "kind": EventKind.OTHER, "date": tomorrow.date()}
    audit_target = {"target_id": name, "target_label": name}
    session.add_all(
        [
            Announcement(artist_id="twice", text=name, pinned_until=tomorrow, created_at=NOW),
            AuditEntry(editor_id=editor.id, action="create_event", created_at=NOW, **audit_target),
            BlockedTerm(term=name, created_at=NOW),
            Event(artist_id="twice", title=name, **event),
            Giveaway(title=name, prize="Album", rules="Rules", ends_at=tomorrow, winner_count=1),
            Source(url=f"https://{name}.example/feed.xml", name=name, source_type=SourceType.NEWS),
        ]
    )
    await session.flush()


async def count_items(client, path):
    body = await get_json(client, path)
    return sum(len(field) for field in body.values() if isinstance(field, list))


@pytest.mark.parametrize(
    ("path", "add_row"),
    [
        ("/announcements?artistId=twice", add_editor_records),
        ("/articles", add_article),
        ("/artists", add_artist),
        ("/artists/twice/music-videos", add_song),
        ("/blocks", add_spammer),
        ("/bookmarks", add_saved_post),
        (f"/comments/{COMMENT_ID}/replies", add_active_mutual),
        (f"/content/{ITEM_ID}/coverage", add_story_item),
        (f"/conversations/{OPEN_CHAT_ID}/messages", add_active_mutual),
        ("/digest?since=2027-01-01T00:00:00Z", add_item_of_new_artist),
        ("/events?from=2027-01-01&to=2027-01-31", add_editor_records),
        pytest.param(f"/events/lookup?{EVENT_IDS_QUERY}", add_editor_records, id="/events/lookup"),
        ("/feed?artists=twice", add_item),
        ("/feed?artists=twice&kind=popular", add_item),
        ("/feed-controls", add_mute),
        ("/hashtags/tour/items", add_item),
        ("/me/mutuals", add_active_mutual),
        ("/me/suggested-fans", add_saved_post),
        (f"/recommendations/recipients?targetType=content&targetId={ITEM_ID}", add_active_mutual),
        ("/search?query=fan", add_active_mutual),
        ("/search/headlines?query=tour", add_item),
        ("/search/popular-hashtags", add_item),
        ("/songs", add_song),
        ("/trending", add_item),
        ("/users/{editor_id}/following", add_active_mutual),
        ("/editor/announcements", add_editor_records),
        ("/editor/articles", add_article),
        ("/editor/artists", add_artist),
        ("/editor/audit-log", add_editor_records),
        ("/editor/blocked-terms", add_editor_records),
        ("/editor/events", add_editor_records),
        ("/editor/feedback", add_active_mutual),
        ("/editor/giveaways", add_editor_records),
        ("/editor/hidden-items", add_hidden_item),
        ("/editor/reports", add_spammer),
        ("/editor/sources", add_editor_records),
        ("/editor/suspensions", add_spammer),
        ("/editor/trending", add_item),
        ("/editor/trending-notes", add_item),
    ],
)
async def test_query_count_is_equal_for_1_and_20_rows(
    session, editor, editor_client, count_queries, path, add_row
):
    url = path.format(editor_id=editor.id)
    await add_row(session, editor, 1)
    initial_item_count = await count_items(editor_client, url)
    expected_query_count = await count_queries(editor_client.get(url))

    for number in range(2, 21):
        await add_row(session, editor, number)

    assert await count_items(editor_client, url) > initial_item_count > 0
    assert await count_queries(editor_client.get(url)) == expected_query_count
