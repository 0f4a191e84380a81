import pytest

from tests.factories import create_artist

LINK_BODY = {
    "url": "https://night-owl.example/radio",
    "title": "A radio visit #Live",
    "sourceName": "Night Owl",
    "sourceType": "social",
    "mediaKind": "video",
    "artistIds": ["mamamoo"],
}


@pytest.fixture(autouse=True)
async def artist(session):
    await create_artist(session, "mamamoo")


def create_link(editor_client, **fields):
    return editor_client.post("/editor/links", json=LINK_BODY | fields)


def request_preview(editor_client, url=LINK_BODY["url"]):
    return editor_client.get("/editor/link-preview", params={"url": url})


async def test_link_appears_in_its_artists_feed(editor_client, guest_client):
    await create_link(editor_client)

    [item] = (await guest_client.get("/feed?artists=mamamoo&kind=video")).json()["items"]

    assert (item["sourceName"], item["hashtags"]) == ("Night Owl", ["mamamoo", "live"])


async def test_video_site_link_plays_inline(editor_client):
    response = await create_link(editor_client, url="https://vimeo.com/1234")

    assert response.json()["embedUrl"] == "https://player.vimeo.com/video/1234?playsinline=1"


async def test_other_spelling_of_a_stored_link_returns_409(editor_client):
    await create_link(editor_client)

    response = await create_link(
        editor_client, url="http://www.night-owl.example/radio?utm_source=x"
    )

    assert (response.status_code, response.json()["code"]) == (409, "link_exists")


async def test_preview_of_a_stored_link_returns_409(editor_client):
    await create_link(editor_client)

    assert (await request_preview(editor_client)).status_code == 409


async def test_preview_suggests_the_site_and_the_artists(editor_client):
    preview = (await request_preview(editor_client)).json()

    assert (preview["sourceName"], preview["artistIds"]) == ("Night Owl", ["mamamoo"])


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("a.jpg", "photo"),
        ("a.gif", "gif"),
        ("a.mp4", "video"),
        ("a.mp3", "music"),
        ("a.html", "news"),
    ],
)
async def test_preview_suggests_the_kind_of_a_file(editor_client, file_name, expected):
    response = await request_preview(editor_client, f"https://cdn.example/{file_name}")

    assert response.json()["mediaKind"] == expected
