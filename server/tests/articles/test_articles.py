import pytest

from fanchant.features.articles.tasks import publish_due_articles
from tests.factories import create_artist
from tests.media.requests import upload_media
from tests.requests import list_items

ARTICLE_BODY = {
    "title": "Lightstick oceans",
    "body": "The house lights drop.",
    "artistIds": ["twice"],
    "status": "published",
}
SCHEDULE = {"status": "scheduled", "publishedAt": "2027-01-08T13:00:00Z"}


@pytest.fixture(autouse=True)
async def tagged_artist(session):
    await create_artist(session, "twice")


async def create_article(editor_client, **fields):
    cover = await upload_media(editor_client, purpose="editorial")
    body = ARTICLE_BODY | {"coverKey": cover["key"]} | fields
    return (await editor_client.post("/editor/articles", json=body)).raise_for_status().json()


async def update_article(editor_client, article, **fields):
    path = f"/editor/articles/{article['id']}"
    return (await editor_client.put(path, json=ARTICLE_BODY | fields)).raise_for_status().json()


async def test_guest_reads_a_published_article(editor_client, guest_client):
    await create_article(editor_client)
    [summary] = await list_items(guest_client, "/articles")

    response = await guest_client.get(f"/articles/{summary['id']}")

    assert response.json()["body"] == "The house lights drop."


async def test_published_article_enters_its_artists_feed(editor_client, guest_client):
    article = await create_article(editor_client)

    [item] = await list_items(guest_client, "/feed?artists=twice")

    assert (item["id"], item["sourceType"]) == (article["id"], "editorial")


async def test_hashtags_come_from_the_text_and_the_artists(editor_client, guest_client):
    await create_article(editor_client, body="## Heading\n\nSee #ConcertDiary")

    [item] = await list_items(guest_client, "/feed?artists=twice")

    assert item["hashtags"] == ["concertdiary", "twice"]


async def test_reading_time_is_rounded_up(editor_client, guest_client):
    await create_article(editor_client, body="word " * 201)

    [summary] = await list_items(guest_client, "/articles")

    assert summary["readingMinutes"] == 2


@pytest.mark.parametrize("fields", [{"status": "draft"}, SCHEDULE])
@pytest.mark.parametrize("path", ["/articles", "/content"])
async def test_unpublished_article_cannot_be_read(editor_client, guest_client, fields, path):
    article = await create_article(editor_client, **fields)

    assert (await guest_client.get(f"{path}/{article['id']}")).status_code == 404


@pytest.mark.parametrize("path", ["/articles", "/feed?artists=twice"])
async def test_scheduled_article_is_not_listed_early(editor_client, runtime, clock, path):
    await create_article(editor_client, **SCHEDULE)
    clock.advance(minutes=59, seconds=59)

    await publish_due_articles(runtime, clock.now)

    assert await list_items(editor_client, path) == []


@pytest.mark.parametrize("path", ["/articles", "/feed?artists=twice"])
async def test_scheduled_article_is_listed_at_its_time(editor_client, runtime, clock, path):
    await create_article(editor_client, **SCHEDULE)
    clock.advance(hours=1)

    await publish_due_articles(runtime, clock.now)

    [item] = await list_items(editor_client, path)
    assert item["publishedAt"] == SCHEDULE["publishedAt"]


async def test_edit_reaches_the_feed_item(editor_client):
    article = await create_article(editor_client)

    await update_article(editor_client, article, title="Oceans of light")

    [item] = await list_items(editor_client, "/feed?artists=twice")
    assert item["title"] == "Oceans of light"


@pytest.mark.parametrize("field_name", ["publishedAt", "coverUrl"])
async def test_edit_keeps_an_omitted_field(editor_client, clock, field_name):
    article = await create_article(editor_client)
    clock.advance(hours=1)

    edited_article = await update_article(editor_client, article)

    assert edited_article[field_name] == article[field_name]


async def test_withdrawn_article_leaves_the_feed(editor_client):
    article = await create_article(editor_client)

    await update_article(editor_client, article, status="draft")

    assert await list_items(editor_client, "/feed?artists=twice") == []


async def test_republished_article_keeps_its_likes(editor_client, fan_client):
    article = await create_article(editor_client)
    await fan_client.post("/likes", json={"targetType": "content", "targetId": article["id"]})
    await update_article(editor_client, article, status="draft")

    await update_article(editor_client, article, status="published")

    assert (await fan_client.get(f"/articles/{article['id']}")).json()["item"]["likeCount"] == 1


@pytest.mark.parametrize("path", ["/articles", "/editor/articles", "/feed?artists=twice"])
async def test_deleted_article_is_not_listed(editor_client, path):
    article = await create_article(editor_client)

    await editor_client.delete(f"/editor/articles/{article['id']}")

    assert await list_items(editor_client, path) == []


async def test_draft_needs_only_a_title(editor_client):
    body = {"title": "An idea", "body": "", "status": "draft"}

    assert (await editor_client.post("/editor/articles", json=body)).status_code == 201


async def test_publication_needs_a_cover(editor_client):
    response = await editor_client.post("/editor/articles", json=ARTICLE_BODY)

    assert response.json()["code"] == "article_incomplete"


async def test_schedule_needs_a_time(editor_client):
    body = ARTICLE_BODY | {"status": "scheduled"}

    response = await editor_client.post("/editor/articles", json=body)

    assert response.json()["code"] == "invalid_input"
