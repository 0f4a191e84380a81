"""The stored rows that each id field may name, so that a request gets past a 404 or a 409."""

from typing import NamedTuple

from sqlalchemy import Uuid, text
from sqlmodel import SQLModel, select

CANDIDATE_COUNT = 20


class StoredIds(NamedTuple):
    table_name: str
    # SQL, in which :viewer_id is the requesting account.
    condition: str = "true"
    column_name: str = "id"

    async def load_ids(self, session, viewer_id):
        table = SQLModel.metadata.tables[self.table_name]
        # Ids are random, so the other columns select the same rows in every run.
        ordering = [column for column in table.c if not is_random_column(column)]
        statement = (
            select(table.c[self.column_name])
            .where(text(self.condition))
            .order_by(*ordering)
            .limit(CANDIDATE_COUNT)
        )
        return list(map(str, await session.exec(statement, params={"viewer_id": viewer_id})))


def is_random_column(column):
    return column.name == "key" or isinstance(column.type, Uuid)


def select_unattached_uploads(purpose):
    condition = f"owner_id = :viewer_id AND purpose = '{purpose}' AND NOT is_attached"
    return StoredIds("media", condition, "key")


IS_IN_OWN_GROUP = "conversation_id IN (SELECT id FROM conversations WHERE admin_id = :viewer_id)"
IS_COMMENT_VISIBLE = """
    status = 'live' AND author_id NOT IN (SELECT blocked_id FROM blocks)
    AND content_item_id IN (SELECT id FROM content_items WHERE status = 'live')
"""

ARTISTS = StoredIds("artists", "archived_at IS NULL AND type <> 'entertainment'")
COMMENTS = StoredIds("comments", IS_COMMENT_VISIBLE)
DRAFT_GIVEAWAYS = StoredIds("giveaways", "status = 'draft'")
ITEMS = StoredIds("content_items", "status = 'live' AND source_type <> 'editorial'")
MUTUAL_FOLLOWS = StoredIds("users", "handle IN ('nova_jay', 'seoul_nights')")
OPEN_REPORTS = StoredIds("reports", "status = 'open' AND target_type = 'comment'", "target_id")
OWN_GROUPS = StoredIds("conversations", "admin_id = :viewer_id")
OWN_POSTS = StoredIds("posts", "author_id = :viewer_id")
POSTS = StoredIds("posts", "status = 'live' AND author_id IS DISTINCT FROM :viewer_id")
SOURCES = StoredIds("sources", "NOT is_deleted")
# The accounts without a test login.
USERS = StoredIds("users", "subject = handle")

# By field name, by targetType, and by the path segment before {id}.
STORED_IDS_BY_NAME = {
    "albums": StoredIds("albums", "deleted_at IS NULL"),
    "announcements": StoredIds("announcements"),
    "articles": StoredIds("articles", "status = 'published'"),
    "artistId": ARTISTS,
    "artistIds": ARTISTS,
    "artists": ARTISTS,
    "authorId": MUTUAL_FOLLOWS,
    "avatarKey": select_unattached_uploads("avatar"),
    "blocked-terms": StoredIds("blocked_terms"),
    "comment": COMMENTS,
    "comments": COMMENTS,
    "content": ITEMS,
    "conversations": OWN_GROUPS,
    "coverKey": select_unattached_uploads("editorial"),
    "events": StoredIds("events"),
    "giveaway-awards": StoredIds("giveaway_awards", "status = 'claimed'"),
    "giveaways": StoredIds("giveaways", "status = 'drawn'"),
    "guestArtistIds": ARTISTS,
    "imageKey": select_unattached_uploads("editorial"),
    "key": select_unattached_uploads("message"),
    "mediaKeys": select_unattached_uploads("post"),
    "memberIds": MUTUAL_FOLLOWS,
    "message": StoredIds("messages", IS_IN_OWN_GROUP),
    "messageId": StoredIds("messages", f"{IS_IN_OWN_GROUP} AND sender_id = :viewer_id"),
    "music-videos": StoredIds("music_videos", "deleted_at IS NULL AND content_item_id IS NULL"),
    "mutes": StoredIds("mutes", "user_id = :viewer_id"),
    "notifications": StoredIds("notifications", "user_id = :viewer_id"),
    "officialOnlyArtistIds": ARTISTS,
    "parentId": COMMENTS,
    "post": POSTS,
    "posts": OWN_POSTS,
    "recipientId": MUTUAL_FOLLOWS,
    "sourceId": SOURCES,
    "sources": SOURCES,
    "suspensions": StoredIds("users", "suspension_reason IS NOT NULL"),
    "targetId": OPEN_REPORTS,
    "trending-notes": ITEMS,
    "user": USERS,
    "userId": USERS,
    "users": MUTUAL_FOLLOWS,
}
# These take precedence. By operation id and field name.
STORED_IDS_BY_OPERATION = {
    ("accept_message_request", "id"): StoredIds(
        "conversation_members", "user_id = :viewer_id AND is_request", "conversation_id"
    ),
    ("claim_giveaway_prize", "id"): StoredIds(
        "giveaway_awards", "status IN ('pending', 'claimed')", "giveaway_id"
    ),
    ("delete_comment", "id"): StoredIds("comments", "author_id = :viewer_id"),
    ("delete_giveaway", "id"): DRAFT_GIVEAWAYS,
    ("draw_giveaway", "id"): StoredIds("giveaways", "status = 'closed'"),
    ("enter_giveaway", "id"): StoredIds("giveaways", "status = 'open'"),
    ("leave_conversation", "id"): StoredIds(
        "conversation_members", "peer_id = :viewer_id", "conversation_id"
    ),
    ("open_giveaway", "id"): DRAFT_GIVEAWAYS,
    ("remove_group_member", "userId"): StoredIds(
        "conversation_members", f"{IS_IN_OWN_GROUP} AND user_id <> :viewer_id", "user_id"
    ),
    ("restore_artist", "id"): StoredIds("artists", "archived_at IS NOT NULL"),
    ("restore_content_item", "id"): StoredIds(
        "content_items", "status = 'hidden' AND source_type <> 'editorial'"
    ),
    ("split_story", "id"): StoredIds("content_items", "story_id IS NOT NULL"),
    ("update_giveaway", "id"): DRAFT_GIVEAWAYS,
}
