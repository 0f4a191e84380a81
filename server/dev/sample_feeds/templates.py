"""The format of templates.toml."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Literal, NamedTuple

from pydantic import BaseModel


class EntryTemplate(NamedTuple):
    # The artwork's name, or empty for an entry without an image.
    scene: str
    category: str
    title: str
    summary: str = ""


class Series(BaseModel, extra="forbid"):
    """Entries that appear at an interval for each artist, cycling through the templates."""

    outlet_ids: list[str]
    attachment: Literal["image", "gif", "video", "audio"] = "image"
    interval_hours: int
    featured_artist_entry_count: int = 0
    other_artist_entry_count: int = 0
    entertainment_entry_count: int = 0
    templates: list[EntryTemplate]


class Story(BaseModel, extra="forbid"):
    artist_id: str
    category: str
    summary: str
    title_by_outlet_id: dict[str, str]


class Templates(BaseModel, extra="forbid"):
    generic_entries: list[EntryTemplate]
    songs_by_featured_artist_id: dict[str, list[str]]
    placeholder_values: dict[str, list[str]]
    series: dict[str, Series]
    stories: dict[str, Story]


@cache
def read_templates() -> Templates:
    text = Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
    return Templates.model_validate(tomllib.loads(text))
