"""Create tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("summary", sqlmodel.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("cover_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("artist_ids", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "published",
                name="articlestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (published_at IS NULL)",
            name=op.f("ck_articles_draft_has_no_time"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(
        op.f("ix_articles_status_published_at_id"),
        "articles",
        ["status", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_updated_at_id"), "articles", ["updated_at", "id"], unique=False
    )
    op.create_table(
        "artists",
        sa.Column("id", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "group", "solo", "entertainment", name="artisttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("korean_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column("fandom_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("primary_color", sqlmodel.AutoString(), nullable=False),
        sa.Column("secondary_color", sqlmodel.AutoString(), nullable=False),
        sa.Column("image_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("music_catalog_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("debut_date", sa.Date(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("catalog_index", sa.Integer(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("hot_score", sa.Float(), nullable=False),
        sa.Column("archived_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("retag_request_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "follower_count >= 0", name=op.f("ck_artists_non_negative_follower_count")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_artists")),
    )
    op.create_table(
        "blocked_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("term", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocked_terms")),
        sa.UniqueConstraint("term", name=op.f("uq_blocked_terms_term")),
    )
    op.create_table(
        "hashtag_counts",
        sa.Column("hashtag", sqlmodel.AutoString(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("hashtag", name=op.f("pk_hashtag_counts")),
    )
    op.create_index(
        op.f("ix_hashtag_counts_hashtag"),
        "hashtag_counts",
        ["hashtag"],
        unique=False,
        postgresql_ops={"hashtag": "text_pattern_ops"},
    )
    op.create_index(
        op.f("ix_hashtag_counts_item_count"), "hashtag_counts", ["item_count"], unique=False
    )
    op.create_table(
        "loaded_catalog_sources",
        sa.Column("url", sqlmodel.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_loaded_catalog_sources")),
    )
    op.create_table(
        "score_generations",
        sa.Column("generation", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("computed_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("generation", name=op.f("pk_score_generations")),
    )
    op.create_table(
        "score_snapshots",
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("trend_score", sa.Float(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint(
            "generation", "artist_id", "trend_score", "item_id", name=op.f("pk_score_snapshots")
        ),
    )
    op.create_index(
        op.f("ix_score_snapshots_generation_item_id"),
        "score_snapshots",
        ["generation", "item_id"],
        unique=False,
        postgresql_include=["trend_score"],
    )
    op.create_index(
        op.f("ix_score_snapshots_generation_trend_score_item_id"),
        "score_snapshots",
        ["generation", "trend_score", "item_id"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sqlmodel.AutoString(), nullable=True),
        sa.Column("subject", sqlmodel.AutoString(), nullable=True),
        sa.Column("handle", sqlmodel.AutoString(), nullable=True),
        sa.Column("avatar_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("bio", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("fan", "editor", name="userrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "feed_filter",
            sa.Enum(
                "all",
                "news",
                "photo",
                "gif",
                "video",
                "music",
                "popular",
                name="feedfilter",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_liked_grid_public", sa.Boolean(), nullable=False),
        sa.Column("suspension_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("rules_accepted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("deleted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("purged_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("handle", name=op.f("uq_users_handle")),
    )
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND purged_at IS NULL"),
    )
    op.create_index(
        "ix_users_handle_trigrams",
        "users",
        ["handle"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"handle": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_issuer_subject"),
        "users",
        ["issuer", "subject"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["handle"],
        unique=False,
        postgresql_where=sa.text("suspension_reason IS NOT NULL"),
    )
    op.create_table(
        "albums",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("music_catalog_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("album", "ep", "single", name="albumkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("release_date", sqlmodel.AutoString(), nullable=False),
        sa.Column("cover_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("deleted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["artist_id"], ["artists.id"], name=op.f("fk_albums_artist_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_albums")),
        sa.UniqueConstraint(
            "artist_id", "music_catalog_id", name=op.f("uq_albums_artist_id_music_catalog_id")
        ),
    )
    op.create_index(
        op.f("ix_albums_artist_id_release_date_id"),
        "albums",
        ["artist_id", "release_date", "id"],
        unique=False,
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column("pinned_until", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artists.id"], name=op.f("fk_announcements_artist_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_created_at_id"), "announcements", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_announcements_pinned_until"), "announcements", ["pinned_until"], unique=False
    )
    op.create_table(
        "artist_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artists.id"], name=op.f("fk_artist_follows_artist_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_artist_follows_user_id")),
        sa.PrimaryKeyConstraint("user_id", "artist_id", name=op.f("pk_artist_follows")),
    )
    op.create_index(
        op.f("ix_artist_follows_created_at"), "artist_follows", ["created_at"], unique=False
    )
    op.create_table(
        "artist_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("korean_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("aliases", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("solo_artist_id", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["artist_id"],
            ["artists.id"],
            name=op.f("fk_artist_members_artist_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["solo_artist_id"],
            ["artists.id"],
            name=op.f("fk_artist_members_solo_artist_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_artist_members")),
    )
    op.create_index(
        op.f("ix_artist_members_artist_id"), "artist_members", ["artist_id"], unique=False
    )
    op.create_table(
        "artist_search_keys",
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("member_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("typo_variants", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"],
            ["artists.id"],
            name=op.f("fk_artist_search_keys_artist_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("artist_id", "key", name=op.f("pk_artist_search_keys")),
    )
    op.create_index(
        op.f("ix_artist_search_keys_key"),
        "artist_search_keys",
        ["key"],
        unique=False,
        postgresql_ops={"key": "text_pattern_ops"},
    )
    op.create_index(
        op.f("ix_artist_search_keys_typo_variants"),
        "artist_search_keys",
        ["typo_variants"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sqlmodel.AutoString(), nullable=False),
        sa.Column("target_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("target_label", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["users.id"], name=op.f("fk_audit_entries_editor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "dm", "group", "artistOpen", name="conversationkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("pair_key", sqlmodel.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.AutoString(), nullable=True),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_conversations_admin_id")),
        sa.ForeignKeyConstraint(
            ["artist_id"],
            ["artists.id"],
            name=op.f("fk_conversations_artist_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("artist_id", name=op.f("uq_conversations_artist_id")),
        sa.UniqueConstraint("pair_key", name=op.f("uq_conversations_pair_key")),
    )
    op.create_table(
        "discography_imports",
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("next_import_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("last_error", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artists.id"], name=op.f("fk_discography_imports_artist_id")
        ),
        sa.PrimaryKeyConstraint("artist_id", name=op.f("pk_discography_imports")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "birthday", "comeback", "other", name="eventkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=True),
        sa.ForeignKeyConstraint(["artist_id"], ["artists.id"], name=op.f("fk_events_artist_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_date_id"), "events", ["date", "id"], unique=False)
    op.create_table(
        "feed_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "official_only_artist_ids", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False
        ),
        sa.Column("groups_stories", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feed_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_feed_preferences")),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column("reply_email", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("mailed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_feedback_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(
        op.f("ix_feedback_created_at"),
        "feedback",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("mailed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_feedback_created_at_id"), "feedback", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_feedback_user_id"), "feedback", ["user_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id")),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id")),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followee_id"),
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "giveaways",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("prize", sqlmodel.AutoString(), nullable=False),
        sa.Column("rules", sqlmodel.AutoString(), nullable=False),
        sa.Column("image_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("ends_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("winner_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "open",
                "closed",
                "drawn",
                name="giveawaystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("seed", sqlmodel.AutoString(), nullable=True),
        sa.Column("seed_hash", sqlmodel.AutoString(), nullable=True),
        sa.Column("ticket_list_hash", sqlmodel.AutoString(), nullable=True),
        sa.Column("drawn_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint("entry_count >= 0", name=op.f("ck_giveaways_non_negative_entry_count")),
        sa.CheckConstraint("winner_count > 0", name=op.f("ck_giveaways_positive_winner_count")),
        sa.ForeignKeyConstraint(["artist_id"], ["artists.id"], name=op.f("fk_giveaways_artist_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_giveaways")),
    )
    op.create_index(op.f("ix_giveaways_ends_at_id"), "giveaways", ["ends_at", "id"], unique=False)
    op.create_index(
        op.f("ix_giveaways_status_ends_at_id"),
        "giveaways",
        ["status", "ends_at", "id"],
        unique=False,
    )
    op.create_table(
        "muted_push_types",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "push_type",
            sa.Enum(
                "like",
                "reply",
                "recommend",
                "follow",
                "giveaway",
                "message",
                name="pushtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_push_types_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "push_type", name=op.f("pk_muted_push_types")),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_post_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("caption", sqlmodel.AutoString(), nullable=False),
        sa.Column("thumb_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("artist_ids", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column("hashtags", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "uploading",
                "live",
                "removed",
                "failed",
                name="poststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("upload_active_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint("comment_count >= 0", name=op.f("ck_posts_non_negative_comment_count")),
        sa.CheckConstraint("like_count >= 0", name=op.f("ck_posts_non_negative_like_count")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint(
            "author_id", "client_post_id", name=op.f("uq_posts_author_id_client_post_id")
        ),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_hashtags"), "posts", ["hashtags"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_posts_upload_active_at"), "posts", ["upload_active_at"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "message",
                "user",
                "content",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum("spam", "abuse", "other", name="reportreason", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("snapshot_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("snapshot_thumb_url", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "snapshot_media_keys", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False
        ),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(
            ["target_author_id"], ["users.id"], name=op.f("fk_reports_target_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_target_author_id"), "reports", ["target_author_id"], unique=False
    )
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_reporter_id"),
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("url", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum(
                "video",
                "social",
                "image",
                "news",
                "official",
                "fan",
                "editorial",
                name="sourcetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("time_zone", sqlmodel.AutoString(), nullable=False),
        sa.Column("drops_untagged_entries", sa.Boolean(), nullable=False),
        sa.Column("ignores_engagement", sa.Boolean(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("etag", sqlmodel.AutoString(), nullable=True),
        sa.Column("last_modified", sqlmodel.AutoString(), nullable=True),
        sa.Column("next_fetch_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("last_success_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("last_error", sqlmodel.AutoString(), nullable=True),
        sa.Column("last_error_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["artist_id"], ["artists.id"], name=op.f("fk_sources_artist_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
        sa.UniqueConstraint("url", name=op.f("uq_sources_url")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "content_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("url", sqlmodel.AutoString(), nullable=False),
        sa.Column("canonical_url", sqlmodel.AutoString(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("source_name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum(
                "video",
                "social",
                "image",
                "news",
                "official",
                "fan",
                "editorial",
                name="sourcetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "media_kind",
            sa.Enum(
                "news",
                "photo",
                "gif",
                "video",
                "music",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("summary", sqlmodel.AutoString(), nullable=False),
        sa.Column("thumb_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("media_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("embed_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("artist_ids", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column("hashtags", postgresql.ARRAY(sa.String(), dimensions=1), nullable=False),
        sa.Column("published_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("source_engagement_count", sa.BigInteger(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=True),
        sa.Column("additional_source_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("editor_note", sqlmodel.AutoString(), nullable=True),
        sa.Column("has_editor_tags", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("live", "hidden", name="contentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "title_words",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', normalize(regexp_replace(regexp_replace(normalize(title, NFKD), '[\\u0300-\\u036f]', '', 'g'), '[\\W_]+|(?<=[A-Za-z0-9])(?=[\\u1100-\\u11ff])', ' ', 'g'), NFC))",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "comment_count >= 0", name=op.f("ck_content_items_non_negative_comment_count")
        ),
        sa.CheckConstraint(
            "like_count >= 0", name=op.f("ck_content_items_non_negative_like_count")
        ),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["sources.id"],
            name=op.f("fk_content_items_source_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_items")),
        sa.UniqueConstraint("canonical_url", name=op.f("uq_content_items_canonical_url")),
    )
    op.create_index(
        op.f("ix_content_items_hashtags"),
        "content_items",
        ["hashtags"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_content_items_hidden",
        "content_items",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'hidden'"),
    )
    op.create_index(
        "ix_content_items_noted",
        "content_items",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("editor_note IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_content_items_published_at"), "content_items", ["published_at"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_source_id"), "content_items", ["source_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_story_id_published_at_id"),
        "content_items",
        ["story_id", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("story_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_content_items_title_words"),
        "content_items",
        ["title_words"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=True),
        sa.Column("is_request", sa.Boolean(), nullable=False),
        sa.Column("history_start", sa.Integer(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_received_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("joined_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["peer_id"], ["users.id"], name=op.f("fk_conversation_members_peer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(
        "ix_conversation_members_inbox",
        "conversation_members",
        ["user_id", "is_request", "last_message_at", "conversation_id"],
        unique=False,
    )
    op.create_index(
        "ix_conversation_members_unread",
        "conversation_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("last_received_sequence_number > last_read_sequence_number"),
    )
    op.create_table(
        "giveaway_entries",
        sa.Column("giveaway_id", sa.Uuid(), nullable=False),
        sa.Column("ticket", sqlmodel.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["giveaway_id"],
            ["giveaways.id"],
            name=op.f("fk_giveaway_entries_giveaway_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_giveaway_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("giveaway_id", "ticket", name=op.f("pk_giveaway_entries")),
        sa.UniqueConstraint(
            "user_id", "giveaway_id", name=op.f("uq_giveaway_entries_user_id_giveaway_id")
        ),
    )
    op.create_table(
        "media",
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "post",
                "avatar",
                "message",
                "editorial",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("image", "video", name="mediafilekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "confirmed", "released", name="mediastatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("content_type", sqlmodel.AutoString(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("upload_expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Float(), nullable=True),
        sa.Column("is_animated", sa.Boolean(), nullable=False),
        sa.Column("file_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("thumb_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_media_post_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_file_url"), "media", ["file_url"], unique=False)
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_media_post_id_position"), "media", ["post_id", "position"], unique=False
    )
    op.create_index(
        "ix_media_released",
        "media",
        ["key"],
        unique=False,
        postgresql_where=sa.text("status = 'released'"),
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_index(
        op.f("ix_media_upload_expires_at"), "media", ["upload_expires_at"], unique=False
    )
    op.create_table(
        "mutes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.AutoString(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("word_pattern", sqlmodel.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(source_id, word_pattern) = 1", name=op.f("ck_mutes_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("fk_mutes_source_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mutes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mutes")),
        sa.UniqueConstraint("user_id", "source_id", name=op.f("uq_mutes_user_id_source_id")),
        sa.UniqueConstraint("user_id", "word_pattern", name=op.f("uq_mutes_user_id_word_pattern")),
    )
    op.create_table(
        "post_artist_links",
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artists.id"], name=op.f("fk_post_artist_links_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_artist_links_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "artist_id", "created_at", "post_id", name=op.f("pk_post_artist_links")
        ),
    )
    op.create_index(
        op.f("ix_post_artist_links_post_id"), "post_artist_links", ["post_id"], unique=False
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sqlmodel.AutoString(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_session_id"), "push_tokens", ["session_id"], unique=False)
    op.create_table(
        "tracks",
        sa.Column("album_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_tracks_album_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("album_id", "position", name=op.f("pk_tracks")),
    )
    op.create_table(
        "bookmarks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(content_item_id, post_id) = 1", name=op.f("ck_bookmarks_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_bookmarks_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_bookmarks_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookmarks")),
        sa.UniqueConstraint(
            "content_item_id", "user_id", name=op.f("uq_bookmarks_content_item_id_user_id")
        ),
        sa.UniqueConstraint("post_id", "user_id", name=op.f("uq_bookmarks_post_id_user_id")),
    )
    op.create_index(
        op.f("ix_bookmarks_user_id_created_at_id"),
        "bookmarks",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("client_comment_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("live", "removed", name="commentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(content_item_id, post_id) = 1", name=op.f("ck_comments_one_target")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_comments_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "author_id", "client_comment_id", name=op.f("uq_comments_author_id_client_comment_id")
        ),
    )
    op.create_index(
        op.f("ix_comments_content_item_id"), "comments", ["content_item_id"], unique=False
    )
    op.create_index(
        op.f("ix_comments_content_item_id_created_at_id"),
        "comments",
        ["content_item_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_index(
        op.f("ix_comments_parent_id_created_at_id"),
        "comments",
        ["parent_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_comments_post_id"), "comments", ["post_id"], unique=False)
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_table(
        "content_artist_links",
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("published_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "media_kind",
            sa.Enum(
                "news",
                "photo",
                "gif",
                "video",
                "music",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artists.id"], name=op.f("fk_content_artist_links_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_content_artist_links_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "artist_id", "published_at", "item_id", name=op.f("pk_content_artist_links")
        ),
    )
    op.create_index(
        op.f("ix_content_artist_links_item_id"), "content_artist_links", ["item_id"], unique=False
    )
    op.create_index(
        "ix_content_artist_links_kind",
        "content_artist_links",
        ["artist_id", "media_kind", "published_at", "item_id"],
        unique=False,
    )
    op.create_table(
        "giveaway_awards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("giveaway_id", sa.Uuid(), nullable=False),
        sa.Column("ticket", sqlmodel.AutoString(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "claimed",
                "sent",
                "expired",
                "excluded",
                name="awardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("claim_deadline", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column(
            "delivery_details",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["giveaway_id", "ticket"],
            ["giveaway_entries.giveaway_id", "giveaway_entries.ticket"],
            name=op.f("fk_giveaway_awards_giveaway_id_ticket"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_giveaway_awards")),
        sa.UniqueConstraint(
            "giveaway_id", "rank", name=op.f("uq_giveaway_awards_giveaway_id_rank")
        ),
        sa.UniqueConstraint(
            "giveaway_id", "ticket", name=op.f("uq_giveaway_awards_giveaway_id_ticket")
        ),
    )
    op.create_index(op.f("ix_giveaway_awards_status"), "giveaway_awards", ["status"], unique=False)
    op.create_table(
        "likes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(content_item_id, post_id) = 1", name=op.f("ck_likes_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_likes_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_likes")),
        sa.UniqueConstraint(
            "content_item_id", "user_id", name=op.f("uq_likes_content_item_id_user_id")
        ),
        sa.UniqueConstraint("post_id", "user_id", name=op.f("uq_likes_post_id_user_id")),
    )
    op.create_index(
        op.f("ix_likes_user_id_created_at_id"),
        "likes",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("text", sqlmodel.AutoString(), nullable=True),
        sa.Column("image_key", sqlmodel.AutoString(), nullable=True),
        sa.Column("reply_to_message_id", sa.Uuid(), nullable=True),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("removed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(content_item_id, post_id) <= 1",
            name=op.f("ck_messages_one_shared_target"),
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_messages_content_item_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_messages_post_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_message_id"],
            ["messages.id"],
            name=op.f("fk_messages_reply_to_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_id", "client_message_id", name=op.f("uq_messages_sender_id_client_message_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_content_item_id"),
        "messages",
        ["content_item_id"],
        unique=False,
        postgresql_where=sa.text("content_item_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_post_id"),
        "messages",
        ["post_id"],
        unique=False,
        postgresql_where=sa.text("post_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_reply_to_message_id"),
        "messages",
        ["reply_to_message_id"],
        unique=False,
        postgresql_where=sa.text("reply_to_message_id IS NOT NULL"),
    )
    op.create_table(
        "music_videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("external_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("url", sqlmodel.AutoString(), nullable=False),
        sa.Column("thumb_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("media_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("embed_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("published_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["artists.id"], name=op.f("fk_music_videos_artist_id")
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_music_videos_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_music_videos")),
        sa.UniqueConstraint(
            "artist_id", "external_id", name=op.f("uq_music_videos_artist_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_music_videos_artist_id_published_at_id"),
        "music_videos",
        ["artist_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_music_videos_content_item_id"), "music_videos", ["content_item_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "like",
                "reply",
                "recommend",
                "follow",
                "giveaway",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("giveaway_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(content_item_id, post_id, giveaway_id) = (type <> 'follow')::int",
            name=op.f("ck_notifications_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_notifications_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["giveaway_id"],
            ["giveaways.id"],
            name=op.f("fk_notifications_giveaway_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_notifications_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_content_item_id"), "notifications", ["content_item_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_giveaway_id"), "notifications", ["giveaway_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_post_id"), "notifications", ["post_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "recommendations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(content_item_id, post_id) = 1", name=op.f("ck_recommendations_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_recommendations_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_recommendations_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_recommendations_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_recommendations_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recommendations")),
        sa.UniqueConstraint(
            "content_item_id",
            "sender_id",
            "recipient_id",
            name=op.f("uq_recommendations_content_item_id_sender_id_recipient_id"),
        ),
        sa.UniqueConstraint(
            "post_id",
            "sender_id",
            "recipient_id",
            name=op.f("uq_recommendations_post_id_sender_id_recipient_id"),
        ),
    )
    op.create_index(
        op.f("ix_recommendations_recipient_id"), "recommendations", ["recipient_id"], unique=False
    )
    op.create_index(
        op.f("ix_recommendations_sender_id"), "recommendations", ["sender_id"], unique=False
    )
    op.create_table(
        "notification_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notification_actions_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_notification_actions_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_actions_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_actions")),
    )
    op.create_index(
        op.f("ix_notification_actions_actor_id_notification_id"),
        "notification_actions",
        ["actor_id", "notification_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_actions_comment_id"),
        "notification_actions",
        ["comment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_actions_notification_id_created_at"),
        "notification_actions",
        ["notification_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "songs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("artist_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("album_id", sa.Uuid(), nullable=True),
        sa.Column("music_video_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_songs_album_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["artist_id"], ["artists.id"], name=op.f("fk_songs_artist_id")),
        sa.ForeignKeyConstraint(
            ["music_video_id"],
            ["music_videos.id"],
            name=op.f("fk_songs_music_video_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_songs")),
        sa.UniqueConstraint("rank", name=op.f("uq_songs_rank")),
    )
