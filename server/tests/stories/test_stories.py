from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from fanchant.features.stories.grouping import group_into_stories
from fanchant.features.stories.queries import IS_FIRST_ITEM_OF_STORY
from fanchant.models.artists import ArtistMember
from fanchant.models.content import ContentItem, MediaKind
from fanchant.models.sources import SourceType
from tests.factories import create_artist, create_content_item, insert_row
from tests.fixtures.application import NOW

HEADLINE = "TWICE add a second night to the Seoul stadium run"


@pytest.fixture
def create_report(runtime):
    async def create_report(title=HEADLINE, hours_later=0, **fields):
        defaults = {"source_name": uuid4().hex, "published_at": NOW + timedelta(hours=hours_later)}
        async with runtime.begin_transaction() as session:
            item = await create_content_item(session, title=title, **defaults | fields)
            await group_into_stories(session, [item.id])
        return item

    return create_report


@pytest.fixture
async def story_items(create_report):
    return [await create_report(hours_later=hours) for hours in range(3)]


@pytest.fixture
def list_source_counts(guest_client):
    async def list_source_counts(*items):
        responses = [await guest_client.get(f"/content/{item.id}") for item in items]
        return [response.json()["additionalSourceCount"] for response in responses]

    return list_source_counts


async def test_near_identical_headlines_form_a_story(create_report, list_source_counts):
    first_item = await create_report()

    second_item = await create_report("Seoul stadium run: TWICE add 2nd night", hours_later=47)

    assert await list_source_counts(first_item, second_item) == [1, 1]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "TWICE share a dance practice"},
        {"hours_later": 49},
        {"artist_ids": ["twice", "bts"]},
        {"source_name": "Sample Wire"},
        {"media_kind": MediaKind.PHOTO},
        {"source_type": SourceType.EDITORIAL},
    ],
)
async def test_item_that_breaks_one_condition_is_not_grouped(
    create_report, list_source_counts, fields
):
    await create_report(source_name="Sample Wire")

    item = await create_report(**fields)

    assert await list_source_counts(item) == [0]


async def test_unnumbered_headline_does_not_connect_two_teasers(create_report, list_source_counts):
    await create_report("TWICE reveal the comeback teaser 1")
    await create_report("TWICE reveal the comeback teaser")

    item = await create_report("TWICE reveal the comeback teaser 2")

    assert await list_source_counts(item) == [0]


async def test_news_about_different_members_is_not_grouped(
    session, create_report, list_source_counts
):
    await create_report("TWICE reveal the concept photo of Mina")
    await insert_row(session, ArtistMember(artist_id="twice", position=0, name="Mina"))
    await insert_row(session, ArtistMember(artist_id="twice", position=1, name="Momo"))

    item = await create_report("TWICE reveal the concept photo of Momo")

    assert await list_source_counts(item) == [0]


async def test_one_of_two_new_items_of_a_source_joins_a_story(
    session, create_report, list_source_counts
):
    await create_report()
    items = [await create_content_item(session, title=HEADLINE) for _ in range(2)]

    await group_into_stories(session, [item.id for item in items])

    assert sorted(await list_source_counts(*items)) == [0, 1]


async def test_story_does_not_grow_beyond_48_hours(create_report, list_source_counts):
    await create_report()
    await create_report(hours_later=40)

    item = await create_report(hours_later=80)

    assert await list_source_counts(item) == [0]


async def test_entertainment_news_about_different_people_is_not_grouped(
    create_report, list_source_counts
):
    tags = {"artist_ids": ["entertainment"]}
    await create_report("Maeng Ro Un in talks to lead a new historical drama", **tags)

    item = await create_report("Pyo Se Bin in talks to lead a new historical drama", **tags)

    assert await list_source_counts(item) == [0]


async def test_coverage_lists_the_story_earliest_first(story_items, guest_client):
    coverage = (await guest_client.get(f"/content/{story_items[2].id}/coverage")).json()

    assert [item["id"] for item in coverage["items"]] == [str(item.id) for item in story_items]


@pytest.mark.parametrize(
    ("source_type", "expected"), [(SourceType.OFFICIAL, True), (SourceType.FAN, False)]
)
async def test_coverage_says_whether_a_source_is_official(
    create_report, guest_client, source_type, expected
):
    item = await create_report()
    await create_report(source_type=source_type)

    response = await guest_client.get(f"/content/{item.id}/coverage")

    assert response.json()["hasOfficialSource"] is expected


async def test_hidden_item_has_no_coverage(story_items, editor_client, guest_client):
    await editor_client.post(f"/editor/content/{story_items[0].id}/hide")

    response = await guest_client.get(f"/content/{story_items[0].id}/coverage")

    assert response.status_code == 404


async def test_second_item_becomes_first_when_the_first_is_hidden(
    story_items, editor_client, session
):
    await editor_client.post(f"/editor/content/{story_items[0].id}/hide")

    first_item_ids = await session.exec(select(ContentItem.id).where(IS_FIRST_ITEM_OF_STORY))

    assert first_item_ids.all() == [story_items[1].id]


async def test_hidden_item_is_not_counted(story_items, editor_client, list_source_counts):
    await editor_client.post(f"/editor/content/{story_items[0].id}/hide")

    assert await list_source_counts(*story_items[1:]) == [1, 1]


async def test_restored_item_returns_to_its_story(story_items, editor_client, list_source_counts):
    await editor_client.post(f"/editor/content/{story_items[0].id}/hide")

    await editor_client.post(f"/editor/content/{story_items[0].id}/restore")

    assert await list_source_counts(*story_items) == [2, 2, 2]


async def test_split_leaves_the_other_items_together(
    story_items, editor_client, list_source_counts
):
    await editor_client.post(f"/editor/content/{story_items[0].id}/split")

    assert await list_source_counts(*story_items) == [0, 1, 1]


async def test_retagged_item_leaves_its_story(
    story_items, editor_client, session, list_source_counts
):
    await create_artist(session, "bts")

    await editor_client.put(
        f"/editor/content/{story_items[1].id}/artists", json={"artistIds": ["bts"]}
    )

    assert await list_source_counts(*story_items) == [1, 0, 1]
