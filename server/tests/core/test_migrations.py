import psycopg
import pytest
from alembic import command

from dev.databases import create_temporary_database
from fanchant.database import create_alembic_config, migrate_database

REVISION_0002_ROWS = """
    INSERT INTO artists (id, name, type, korean_name, aliases, primary_color, secondary_color,
        catalog_index, follower_count, hot_score, retag_request_count)
    VALUES ('iu', 'IU', 'solo', '아이유', '{}', '#000000', '#000000', 0, 0, 0, 0);

    INSERT INTO sources (id, url, name, source_type, time_zone, drops_untagged_entries,
        ignores_engagement, is_paused, failure_count)
    VALUES (gen_random_uuid(), 'https://a.example', 'News', 'news', 'UTC', false, false, false, 0);

    INSERT INTO albums (id, artist_id, music_catalog_id, title, kind, release_date)
    SELECT md5(title)::uuid, 'iu', music_catalog_id, title, 'album', ''
    FROM (VALUES ('Imported', '1'), ('Edited', '2'), ('Entered', NULL)) v (title, music_catalog_id);

    INSERT INTO users (id, bio, role, feed_filter, is_liked_grid_public, created_at)
    VALUES (md5('editor')::uuid, '', 'editor', 'all', false, now());

    INSERT INTO audit_entries (id, editor_id, action, target_id, target_label, created_at)
    VALUES (gen_random_uuid(), md5('editor')::uuid, 'update_album', md5('Edited')::uuid, '', now());
"""


@pytest.fixture(scope="module")
def upgraded_database(database_url):
    """A connection to a database whose rows were stored at revision 0002."""
    with (
        create_temporary_database(database_url) as url,
        psycopg.connect(url, autocommit=True) as connection,
    ):
        command.upgrade(create_alembic_config(url), "0002")
        connection.execute(REVISION_0002_ROWS)
        migrate_database(url)
        yield connection


def test_upgrade_keeps_a_source(upgraded_database):
    rows = upgraded_database.execute("SELECT name FROM sources WHERE NOT is_deleted")

    assert rows.fetchall() == [("News",)]


def test_upgrade_excludes_the_albums_of_editors_from_imports(upgraded_database):
    rows = upgraded_database.execute("SELECT title FROM albums WHERE imported_at IS NULL")

    assert set(rows) == {("Edited",), ("Entered",)}


def test_migrations_match_the_models(database_url, tmp_path):
    config = create_alembic_config(database_url)
    with (tmp_path / "output").open("w") as config.stdout:
        command.check(config)

    assert "No new upgrade operations" in (tmp_path / "output").read_text()
