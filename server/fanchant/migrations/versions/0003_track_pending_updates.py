"""Record pending source and alias edits, album imports and retracted notification actions."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "sources",
        sa.Column("item_update_request_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column(
        "sources", sa.Column("is_deleted", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "artists",
        sa.Column("removed_aliases", sa.ARRAY(sa.String()), server_default="{}", nullable=False),
    )
    op.add_column(
        "notification_actions",
        sa.Column("is_retracted", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("albums", sa.Column("imported_at", sa.DateTime(timezone=True)))
    # The time of an earlier import is unknown, so each album that no editor changed is due.
    op.execute("""
        UPDATE albums SET imported_at = to_timestamp(0)
        WHERE music_catalog_id IS NOT NULL
            AND id::text NOT IN (SELECT target_id FROM audit_entries WHERE action = 'update_album')
    """)
