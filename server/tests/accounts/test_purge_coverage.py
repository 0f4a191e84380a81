"""Walks every foreign key to users, so that a new table cannot be left out of the purge."""

import pytest
from sqlmodel import SQLModel, select

from fanchant.features.media.tasks import purge_media
from fanchant.models.audit import AuditEntry
from fanchant.models.bookmarks import Bookmark
from fanchant.models.comments import Comment
from fanchant.models.feed_controls import FeedPreference, Mute
from fanchant.models.feedback import Feedback
from fanchant.models.giveaways import Giveaway, GiveawayEntry, GiveawayStatus
from fanchant.models.likes import Like
from fanchant.models.media import Media, MediaFileKind, MediaPurpose
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember, Message
from fanchant.models.notifications import Notification, NotificationAction, NotificationType
from fanchant.models.push import MutedPushType, PushType
from fanchant.models.recommendations import Recommendation
from fanchant.models.relationships import ArtistFollow, Block, Follow
from fanchant.models.reports import Report, ReportReason, ReportTargetType
from tests.accounts.requests import delete_and_purge
from tests.factories import create_artist, create_content_item, create_post, insert_row
from tests.fixtures.application import NOW

USER_ID_COLUMNS = [
    foreign_key.parent
    for table in SQLModel.metadata.tables.values()
    for foreign_key in table.foreign_keys
    if foreign_key.target_fullname == "users.id"
]

# These rows belong to other fans or to the editors, and point to the anonymized users row.
RETAINED_COLUMN_NAMES = {
    "audit_entries.editor_id",
    "conversation_members.peer_id",
    "messages.sender_id",
    "reports.reporter_id",
}


def build_own_rows(user_id, item_id):
    giveaway = Giveaway(
        title="", prize="", rules="", ends_at=NOW, winner_count=1, status=GiveawayStatus.CLOSED
    )
    return [
        giveaway,
        GiveawayEntry(giveaway_id=giveaway.id, ticket="1", user_id=user_id, created_at=NOW),
        ArtistFollow(user_id=user_id, artist_id="twice", created_at=NOW),
        AuditEntry(editor_id=user_id, action="", target_id="", target_label="", created_at=NOW),
        Bookmark(user_id=user_id, content_item_id=item_id, created_at=NOW),
        Comment(
            author_id=user_id,
            client_comment_id="1",
            content_item_id=item_id,
            text="Encore",
            created_at=NOW,
        ),
        Feedback(user_id=user_id, text="More soloists", created_at=NOW),
        FeedPreference(user_id=user_id),
        Like(user_id=user_id, content_item_id=item_id, created_at=NOW),
        Media(
            owner_id=user_id,
            purpose=MediaPurpose.AVATAR,
            kind=MediaFileKind.IMAGE,
            content_type="image/jpeg",
            byte_count=1,
            created_at=NOW,
        ),
        Mute(user_id=user_id, label="tour", word_pattern="tour", created_at=NOW),
        MutedPushType(user_id=user_id, push_type=PushType.LIKE),
    ]


def build_interaction_rows(actor_id, recipient_id, item_id):
    notification = Notification(user_id=recipient_id, type=NotificationType.FOLLOW, created_at=NOW)
    return [
        notification,
        NotificationAction(notification_id=notification.id, actor_id=actor_id, created_at=NOW),
        Block(blocker_id=actor_id, blocked_id=recipient_id, created_at=NOW),
        Follow(follower_id=actor_id, followee_id=recipient_id, created_at=NOW),
        Recommendation(
            sender_id=actor_id, recipient_id=recipient_id, content_item_id=item_id, created_at=NOW
        ),
        Report(
            reporter_id=actor_id,
            target_type=ReportTargetType.USER,
            target_id=recipient_id,
            target_author_id=recipient_id,
            reason=ReportReason.SPAM,
            snapshot_text="",
            created_at=NOW,
        ),
    ]


def build_chat_rows(user_id, peer_id):
    dm = Conversation(kind=ConversationKind.DM)
    group = Conversation(kind=ConversationKind.GROUP, admin_id=user_id)
    return [
        dm,
        ConversationMember(conversation_id=dm.id, user_id=user_id, peer_id=peer_id, joined_at=NOW),
        ConversationMember(conversation_id=dm.id, user_id=peer_id, peer_id=user_id, joined_at=NOW),
        Message(
            conversation_id=dm.id,
            sequence_number=1,
            sender_id=user_id,
            client_message_id="1",
            sent_at=NOW,
        ),
        group,
        ConversationMember(conversation_id=group.id, user_id=user_id, joined_at=NOW),
        ConversationMember(conversation_id=group.id, user_id=peer_id, joined_at=NOW),
    ]


async def find_referencing_column_names(session, user):
    return {
        str(column)
        for column in USER_ID_COLUMNS
        if await session.scalar(select(column).where(column == user.id))
    }


@pytest.fixture
async def active_fan(session, fan, fan_client, other_fan):
    """A signed-in fan with a row behind every foreign key to users."""
    await create_artist(session, "twice", follower_count=1)
    item = await create_content_item(session, like_count=1, comment_count=1)
    await create_post(session, fan)
    for row in [
        *build_own_rows(fan.id, item.id),
        *build_interaction_rows(fan.id, other_fan.id, item.id),
        *build_interaction_rows(other_fan.id, fan.id, item.id),
        *build_chat_rows(fan.id, other_fan.id),
    ]:
        await insert_row(session, row)
    return fan


async def test_fixture_covers_every_foreign_key_to_users(session, active_fan):
    column_names = await find_referencing_column_names(session, active_fan)

    assert column_names == {str(column) for column in USER_ID_COLUMNS}


async def test_purge_leaves_only_the_retained_references(session, runtime, active_fan, fan_client):
    await delete_and_purge(fan_client, runtime)
    await purge_media(runtime, NOW)

    assert await find_referencing_column_names(session, active_fan) == RETAINED_COLUMN_NAMES
