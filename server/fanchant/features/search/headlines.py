"""Headline search, newest first.

Sorting all matches is slow for a frequent word, and scanning by date is slow for a rare one. So a
bounded scan by date comes first, and only a word that does not fill a page there uses the index.
"""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    String,
    bindparam,
    func,
    literal_column,
    tuple_,
)
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.api.pagination import PAGE_SIZE, CursorCodec, Page, build_page
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.content.queries import select_content_items
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.search.keys import split_search_words
from fanchant.models.content import ContentItem
from fanchant.models.search import TITLE_WORDS
from fanchant.statements import VIEWER_ID, fetch_dicts

SCANNED_ITEM_COUNT = 4_000

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])
FIRST_PAGE_KEY = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))

TEXT_QUERY = select(
    func.to_tsquery(literal_column("'simple'"), bindparam("text_query"))
).scalar_subquery()

CURSOR_KEY = tuple_(bindparam("published_at"), bindparam("item_id"))

VISIBLE_ITEMS = select_columns(ContentItem.id, ContentItem.published_at).where(
    IS_CONTENT_ITEM_VISIBLE
)
SCANNED_ITEMS = (
    VISIBLE_ITEMS.add_columns(col(ContentItem.title), TITLE_WORDS)
    .where(tuple_(col(ContentItem.published_at), col(ContentItem.id)) < CURSOR_KEY)
    .order_by(col(ContentItem.published_at).desc(), col(ContentItem.id).desc())
    .limit(SCANNED_ITEM_COUNT)
    .subquery()
)
# MATERIALIZED hides the order and the cursor, for which the planner would scan published_at.
INDEXED_ITEMS = (
    VISIBLE_ITEMS.where(TITLE_WORDS.bool_op("@@")(TEXT_QUERY)).cte().prefix_with("MATERIALIZED")
)


def select_newest_items(candidates: FromClause, condition: ColumnElement[bool]) -> ColumnSelect:
    newest = (
        select(candidates.c.id)
        .where(condition)
        .order_by(candidates.c.published_at.desc(), candidates.c.id.desc())
        .limit(bindparam("row_count"))
    )
    return (
        select_content_items(VIEWER_ID)
        .where(col(ContentItem.id).in_(newest))
        .order_by(col(ContentItem.published_at).desc(), col(ContentItem.id).desc())
    )


WORD_SCAN_STATEMENT = select_newest_items(
    SCANNED_ITEMS, SCANNED_ITEMS.c.title_words.bool_op("@@")(TEXT_QUERY)
)
SYMBOL_SCAN_STATEMENT = select_newest_items(
    SCANNED_ITEMS, func.strpos(SCANNED_ITEMS.c.title, bindparam("symbols", type_=String)) > 0
)
INDEX_STATEMENT = select_newest_items(
    INDEXED_ITEMS, tuple_(INDEXED_ITEMS.c.published_at, INDEXED_ITEMS.c.id) < CURSOR_KEY
)


def build_text_query(words: list[str]) -> str:
    """Match the word being typed as a prefix, and Korean words too, which take particles.

    A single letter is a whole word, as in 'BTS V'.
    """
    return " & ".join(
        f"{word}:*" if not word.isascii() or (word == words[-1] and len(word) > 1) else word
        for word in words
    )


async def search_headlines(
    session: AsyncSession,
    query: str,
    *,
    viewer_id: UUID | None,
    cursor: str | None = None,
    page_size: int = PAGE_SIZE,
) -> Page[ContentItemOutput]:
    """A query without words, such as '%' or an emoji, is literal text and has no index."""
    words = split_search_words(query)
    published_at, item_id = CURSOR_CODEC.decode(cursor) if cursor else FIRST_PAGE_KEY
    params = {
        "text_query": build_text_query(words),
        "symbols": query,
        "published_at": published_at,
        "item_id": item_id,
        "row_count": page_size + 1,
        "viewer_id": viewer_id,
    }
    scan_statement = WORD_SCAN_STATEMENT if words else SYMBOL_SCAN_STATEMENT
    rows = await fetch_dicts(session, scan_statement, **params)
    if words and len(rows) <= page_size:
        rows = await fetch_dicts(session, INDEX_STATEMENT, **params)
    return build_page(
        rows,
        build_item=ContentItemOutput.model_validate,
        build_cursor=lambda row: CURSOR_CODEC.encode((row["published_at"], row["id"])),
        page_size=page_size,
    )
