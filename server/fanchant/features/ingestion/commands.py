import asyncio
import json
from pathlib import Path
from typing import Annotated
from zoneinfo import available_timezones

import typer

from fanchant.adapters import get_system_time
from fanchant.adapters.source_fetcher import HttpSourceFetcher, SourceDocument, SourceError
from fanchant.commands import load_command_settings, run_in_transaction
from fanchant.database import create_unpooled_engine
from fanchant.features.ingestion.labels import LabeledEntry, label_entries
from fanchant.features.ingestion.parsing import parse_feed
from fanchant.features.ingestion.service import ingest_sources
from fanchant.features.scores.service import create_score_snapshot
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.models.sources import Source, SourceType

app = typer.Typer()


def load_document(location: str) -> SourceDocument:
    if "://" not in location:
        return SourceDocument(location, Path(location).read_bytes())
    fetcher = HttpSourceFetcher(load_command_settings().source_allowed_hosts)
    return asyncio.run(fetcher.fetch_document(location))


def format_entry(labeled_entry: LabeledEntry, source_type: SourceType) -> str:
    entry = labeled_entry.entry
    record = {
        "url": entry.url,
        "title": entry.title,
        "thumb": entry.thumb_url,
        "published": f"{entry.published_at:%Y-%m-%dT%H:%M:%SZ}",
        "sourceType": source_type,
        "mediaKind": entry.media_kind,
        "artistIds": labeled_entry.artist_ids,
        "hashtags": labeled_entry.hashtags,
    }
    return json.dumps(record, ensure_ascii=False)


@app.command("ingest")
def run_ingestion() -> None:
    """Fetch every source that is not paused, then recompute trendScore."""
    settings = load_command_settings()
    engine = create_unpooled_engine(settings.database_url)
    fetcher = HttpSourceFetcher(settings.source_allowed_hosts)
    result = asyncio.run(ingest_sources(engine, fetcher, now=get_system_time(), only_due=False))
    run_in_transaction(lambda session: create_score_snapshot(session, get_system_time()))
    for url, message in result.error_by_source_url.items():
        typer.echo(f"{url}: {message}", err=True)
    typer.echo(
        f"source_count={result.source_count} new_item_count={result.new_item_count} "
        f"failure_count={len(result.error_by_source_url)}"
    )


@app.command("preview-source")
def print_source_preview(
    location: Annotated[str, typer.Argument(metavar="PATH_OR_URL")],
    source_type: Annotated[SourceType, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="Applies to dates without a zone.")] = "UTC",
) -> None:
    """Parse and tag a feed without storing it. Prints one JSON object per entry."""
    if time_zone not in available_timezones():
        raise typer.BadParameter(f"time_zone={time_zone!r} is not a name such as Asia/Seoul")
    source = Source(url=location, name="", source_type=source_type, time_zone=time_zone)
    try:
        feed = parse_feed(load_document(location), source, get_system_time())
    except (OSError, SourceError) as error:
        raise SystemExit(f"Cannot read {location}: {error}") from None
    for entry in label_entries(feed.entries, source, run_in_transaction(load_artist_tagger)):
        typer.echo(format_entry(entry, source_type))
