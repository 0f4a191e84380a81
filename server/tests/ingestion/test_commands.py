import asyncio
import json

import pytest
from typer.testing import CliRunner

from fanchant.cli import app
from fanchant.models.scores import ScoreGeneration
from tests.factories import count_rows, create_artist
from tests.ingestion.feeds import build_item, build_rss


@pytest.fixture
def run_command(database_url):
    def run_command(*arguments):
        # A command starts its own event loop.
        return asyncio.to_thread(
            CliRunner().invoke, app, arguments, env={"DATABASE_URL": database_url}
        )

    return run_command


async def test_preview_prints_one_json_object_per_entry(run_command, session, tmp_path):
    await create_artist(session, "bts")
    feed_path = tmp_path / "feed.xml"
    feed_path.write_text(
        build_rss(build_item("<pubDate>2014-05-23 09:00</pubDate>", title="BTS return"))
    )

    result = await run_command("preview-source", str(feed_path), "--source-type", "news")

    assert json.loads(result.stdout) == {
        "url": "https://news.example/a",
        "title": "BTS return",
        "thumb": None,
        "published": "2014-05-23T09:00:00Z",
        "sourceType": "news",
        "mediaKind": "news",
        "artistIds": ["bts"],
        "hashtags": ["bts"],
    }


async def test_preview_of_a_page_names_the_cause(run_command, tmp_path):
    page_path = tmp_path / "page.html"
    page_path.write_text("<html></html>")

    result = await run_command("preview-source", str(page_path), "--source-type", "news")

    assert result.exit_code == 1
    assert "neither RSS nor Atom" in result.output


async def test_ingest_ends_with_a_score_snapshot(run_command, session):
    await run_command("ingest")

    assert await count_rows(session, ScoreGeneration) == 1
