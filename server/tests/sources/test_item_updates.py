import pytest

from fanchant.features.sources.tasks import update_source_items
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source
from tests.factories import count_rows, create_content_item
from tests.fixtures.application import NOW
from tests.ingestion.feeds import create_source


@pytest.fixture
async def source(session):
    return await create_source(session, name="Old name")


@pytest.fixture
async def item(session, source):
    return await create_content_item(
        session, source_id=source.id, source_name=source.name, source_engagement_count=9
    )


async def edit_source(editor_client, source, **fields):
    body = {"url": source.url, "name": source.name, "sourceType": source.source_type} | fields
    (await editor_client.put(f"/editor/sources/{source.id}", json=body)).raise_for_status()


async def test_renaming_a_source_queues_the_job(editor_client, adapters, source):
    await edit_source(editor_client, source, name="New name")

    assert "update_source_items" in adapters.job_queue.job_names


async def test_items_get_the_new_name(editor_client, session, runtime, source, item):
    await edit_source(editor_client, source, name="New name")

    await update_source_items(runtime, NOW)

    assert (await session.get(ContentItem, item.id)).source_name == "New name"


async def test_ignoring_engagement_clears_stored_counts(
    editor_client, session, runtime, source, item
):
    await edit_source(editor_client, source, ignoresEngagement=True)

    await update_source_items(runtime, NOW)

    assert (await session.get(ContentItem, item.id)).source_engagement_count == 0


async def test_job_clears_the_request(editor_client, session, runtime, source):
    await edit_source(editor_client, source, name="New name")

    await update_source_items(runtime, NOW)

    assert (await session.get(Source, source.id)).item_update_request_count == 0


async def test_items_of_a_deleted_source_are_kept(editor_client, session, runtime, source, item):
    await editor_client.delete(f"/editor/sources/{source.id}")

    await update_source_items(runtime, NOW)

    assert (await session.get(ContentItem, item.id)).source_id is None


async def test_row_of_a_deleted_source_is_removed(editor_client, session, runtime, source):
    await editor_client.delete(f"/editor/sources/{source.id}")

    await update_source_items(runtime, NOW)

    assert await count_rows(session, Source) == 0
