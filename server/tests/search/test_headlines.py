from datetime import timedelta

import pytest
from sqlmodel import insert

from fanchant.features.search.headlines import SCANNED_ITEM_COUNT
from fanchant.models.content import ContentItem, ContentStatus
from tests.factories import create_content_item
from tests.fixtures.application import NOW
from tests.search.requests import request_search


async def search_titles(client, query):
    return [item["title"] for item in (await request_search(client, query))["items"]]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("iu", "IU’s encore runs an hour"),
        ("rose", "“Rosé” tops the chart"),
        ("tour world", "A world tour is announced"),
        ("comeb", "Comeback date is out"),
        ("뷔", "뷔가 돌아왔다"),
        ("bts 컴백", "BTS가 컴백한다"),
        ("i-dle", "(G)I-DLE win again"),
    ],
)
async def test_words_of_the_query_match_the_title(session, guest_client, query, title):
    await create_content_item(session, title=title)
    await create_content_item(session, title="A stadium tour")

    assert await search_titles(guest_client, query) == [title]


async def test_single_letter_matches_a_whole_word(session, guest_client):
    await create_content_item(session, title="V in Paris")
    await create_content_item(session, title="Video of the week")

    assert await search_titles(guest_client, "v") == ["V in Paris"]


@pytest.mark.parametrize(
    ("query", "title"), [("%", "Sales rise 40%"), ("_", "fromis_9 return"), ("💜", "Thank you 💜")]
)
async def test_symbol_is_literal_text(session, guest_client, query, title):
    await create_content_item(session, title=title)
    await create_content_item(session, title="A stadium tour")

    assert await search_titles(guest_client, query) == [title]


async def test_text_query_operators_are_ignored(session, guest_client):
    await create_content_item(session, title="A stadium tour")

    assert await search_titles(guest_client, "!(stadium & 'tour':*") == ["A stadium tour"]


async def test_hidden_item_is_not_found(session, guest_client):
    await create_content_item(session, title="A stadium tour", status=ContentStatus.HIDDEN)

    assert await search_titles(guest_client, "stadium") == []


async def test_item_beyond_the_scan_by_date_is_found(session, guest_client):
    old_item = await create_content_item(
        session, title="Debut stage", published_at=NOW - timedelta(days=900)
    )
    fields = old_item.model_dump(exclude={"id"}) | {"title": "Other", "published_at": NOW}
    rows = [fields | {"canonical_url": str(index)} for index in range(SCANNED_ITEM_COUNT)]
    await session.exec(insert(ContentItem), params=rows)

    assert await search_titles(guest_client, "debut") == ["Debut stage"]


async def test_pages_list_every_match_once_and_newest_first(session, guest_client):
    items = [
        await create_content_item(
            session, title="Tour", published_at=NOW - timedelta(hours=index // 3)
        )
        for index in range(25)
    ]

    first_page = (await guest_client.get("/search/headlines?query=tour")).json()
    params = {"query": "tour", "cursor": first_page["nextCursor"]}
    second_page = (await guest_client.get("/search/headlines", params=params)).json()

    expected = sorted(items, key=lambda item: (item.published_at, item.id), reverse=True)
    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(item.id) for item in expected]


@pytest.mark.parametrize("query", ["", "  ", "a\x00", "a" * 101])
async def test_invalid_query_returns_422(guest_client, query):
    response = await guest_client.get("/search", params={"query": query})

    assert response.status_code == 422
