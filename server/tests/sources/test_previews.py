from fanchant.models.content import ContentItem
from tests.factories import count_rows, create_artist


def request_preview(editor_client, **params):
    defaults = {"url": "https://night-owl.example/feed.xml", "sourceType": "news"}
    return editor_client.get("/editor/source-preview", params=defaults | params)


async def test_preview_applies_the_source_settings(editor_client, session):
    await create_artist(session, "mamamoo")

    preview = (await request_preview(editor_client, dropsUntaggedEntries=True)).json()

    assert [entry["artistIds"] for entry in preview["entries"]] == [["mamamoo"]]


async def test_preview_stores_nothing(editor_client, session):
    (await request_preview(editor_client)).raise_for_status()

    assert await count_rows(session, ContentItem) == 0


async def test_preview_of_a_page_returns_the_cause(editor_client):
    response = await request_preview(editor_client, url="https://night-owl.example/about")

    assert (response.status_code, response.json()["code"]) == (422, "source_not_a_feed")
