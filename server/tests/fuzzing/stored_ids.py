"""Puts stored ids into generated requests, so that they get past a 404 or a 422."""

from collections.abc import Mapping
from random import Random

from sqlalchemy import Uuid
from sqlmodel import SQLModel, select

# By field name, by the path segment before {id}, and by targetType.
TABLE_BY_NAME = {
    "albums": "albums",
    "announcements": "announcements",
    "articles": "articles",
    "artistId": "artists",
    "artistIds": "artists",
    "artists": "artists",
    "authorId": "users",
    "avatarKey": "media",
    "blocked-terms": "blocked_terms",
    "comment": "comments",
    "comments": "comments",
    "content": "content_items",
    "conversations": "conversation_members",
    "events": "events",
    "giveaway-awards": "giveaway_awards",
    "giveaways": "giveaways",
    "guestArtistIds": "artists",
    "key": "media",
    "mediaKeys": "media",
    "memberIds": "users",
    "message": "messages",
    "messageId": "messages",
    "music-videos": "music_videos",
    "notifications": "notifications",
    "officialOnlyArtistIds": "artists",
    "parentId": "comments",
    "post": "posts",
    "posts": "posts",
    "recipientId": "users",
    "reports": "reports",
    "sources": "sources",
    "suspensions": "users",
    "trending-notes": "content_items",
    "user": "users",
    "userId": "users",
    "users": "users",
}
ID_COLUMN_BY_TABLE = {
    "conversation_members": "conversation_id",
    "media": "key",
    "reports": "target_id",
}

# Fields whose rules the OpenAPI file does not express.
VALID_VALUES_BY_NAME = {
    "contentType": ["image/jpeg", "video/mp4"],
    "date": ["1990-01-01", "2028-02-29"],
    "idToken": ["dev:fan2", "dev:newcomer"],
    "timeZone": ["Asia/Seoul"],
    "url": ["https://news.example/feed.xml", "https://news.example/story"],
}
# The other values stay as generated.
REPLACEMENT_PROBABILITY = 0.85


async def load_stored_ids(session):
    ids_by_name = {}
    for name, table_name in TABLE_BY_NAME.items():
        table = SQLModel.metadata.tables[table_name]
        id_column = table.c[ID_COLUMN_BY_TABLE.get(table_name, "id")]
        # Ids are random, so the other columns select the same rows in every run.
        ordering = [column for column in table.c if not is_random_column(column)]
        statement = select(id_column).order_by(*ordering)
        ids_by_name[name] = [str(row_id) for row_id in await session.exec(statement)]
    return ids_by_name


def is_random_column(column):
    return column.name == "key" or isinstance(column.type, Uuid)


class IdReplacer:
    def __init__(self, ids_by_name):
        self.values_by_name = ids_by_name | VALID_VALUES_BY_NAME
        self.random = Random(0)

    def replace_ids(self, fields, path):
        """Return a copy of the path parameters, query or body of a request to path."""
        if not isinstance(fields, Mapping):
            return fields
        name_by_field = {
            "id": path.partition("/{id}")[0].rpartition("/")[2],
            "targetId": str(fields.get("targetType", "reports")),
        }
        return {
            field: self.replace_value(value, name_by_field.get(field, field))
            for field, value in fields.items()
        }

    def replace_value(self, value, name):
        if isinstance(value, list):
            return [self.replace_value(entry, name) for entry in value]
        candidates = self.values_by_name.get(name)
        if candidates and isinstance(value, str) and self.random.random() < REPLACEMENT_PROBABILITY:
            return self.random.choice(candidates)
        return value
