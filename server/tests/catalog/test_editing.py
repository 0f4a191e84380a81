import pytest
from sqlmodel import select

from fanchant.models.artists import ArtistType
from fanchant.models.messages import Conversation
from tests.catalog.requests import add_artist, build_artist_body, edit_artist
from tests.factories import create_artist
from tests.search.requests import request_search


async def list_ids(client, path):
    return [artist["id"] for artist in (await client.get(path)).json()["items"]]


async def test_added_artist_is_listed_under_the_slug_of_its_name(editor_client, guest_client):
    await add_artist(editor_client, name="Café Noir!")

    assert await list_ids(guest_client, "/artists") == ["cafe-noir"]


async def test_artists_with_hangul_names_get_distinct_ids(editor_client):
    first = await add_artist(editor_client, name="잔나비")
    second = await add_artist(editor_client, name="다비치")

    assert first["id"] != second["id"]


async def test_added_artist_has_an_open_chat(session, editor_client):
    await add_artist(editor_client)

    assert await session.scalar(select(Conversation.artist_id)) == "loossemble"


async def test_second_artist_with_the_same_name_returns_409(editor_client):
    await add_artist(editor_client, name="Loossemble")

    response = await editor_client.post(
        "/editor/artists", json=build_artist_body(name="LOOSSEMBLE")
    )

    assert response.json()["code"] == "artist_already_exists"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"primaryColor": "pink"},
        {"musicCatalogId": "12"},
        {"type": "solo", "members": [{"name": "Vivi"}]},
        {"type": "group", "birthDate": "2000-01-01"},
        {"members": [{"name": "Vivi", "soloArtistId": "unknown"}]},
    ],
)
async def test_invalid_artist_returns_422(editor_client, fields):
    response = await editor_client.post("/editor/artists", json=build_artist_body(**fields))

    assert response.status_code == 422


async def test_new_alias_is_searchable(editor_client, guest_client):
    await add_artist(editor_client)

    await edit_artist(editor_client, aliases=["LSMB"])

    assert [artist["id"] for artist in (await request_search(guest_client, "lsmb"))["artists"]] == [
        "loossemble"
    ]


async def test_edit_replaces_the_members_in_order(editor_client):
    artist = await add_artist(editor_client, members=[{"name": "Vivi"}, {"name": "Gowon"}])

    edited = await edit_artist(editor_client, members=[{"name": "Yeojin"}, artist["members"][0]])

    assert [member["name"] for member in edited["members"]] == ["Yeojin", "Vivi"]


async def test_renamed_member_keeps_its_id(editor_client):
    [member] = (await add_artist(editor_client, members=[{"name": "Olivia"}]))["members"]

    edited = await edit_artist(editor_client, members=[member | {"name": "Hyeju"}])

    assert edited["members"] == [member | {"name": "Hyeju"}]


async def test_edit_without_image_key_keeps_the_image(session, editor_client):
    await create_artist(session, "loossemble", image_url="https://media.example/a.jpg")

    edited = await edit_artist(editor_client)

    assert edited["imageUrl"] == "https://media.example/a.jpg"


async def test_null_image_key_removes_the_image(session, editor_client):
    await create_artist(session, "loossemble", image_url="https://media.example/a.jpg")

    edited = await edit_artist(editor_client, imageKey=None)

    assert edited["imageUrl"] is None


async def test_archived_artist_leaves_the_fans_catalog(editor_client, guest_client):
    await add_artist(editor_client)

    await editor_client.post("/editor/artists/loossemble/archive")

    assert await list_ids(guest_client, "/artists") == []


async def test_archived_filter_lists_only_archived_artists(editor_client):
    await add_artist(editor_client, name="Loossemble")
    await add_artist(editor_client, name="Weeekly")
    await editor_client.post("/editor/artists/weeekly/archive")

    assert await list_ids(editor_client, "/editor/artists?archived=true") == ["weeekly"]


async def test_editor_list_filters_by_name(editor_client):
    await add_artist(editor_client, name="Loossemble")
    await add_artist(editor_client, name="Weeekly")

    assert await list_ids(editor_client, "/editor/artists?query=wee") == ["weeekly"]


async def test_entertainment_cannot_be_archived(session, editor_client):
    await create_artist(session, "entertainment", type=ArtistType.ENTERTAINMENT)

    response = await editor_client.post("/editor/artists/entertainment/archive")

    assert response.json()["code"] == "entertainment_profile_fixed"


async def test_second_entertainment_profile_is_refused(editor_client):
    response = await editor_client.post(
        "/editor/artists", json=build_artist_body(type="entertainment")
    )

    assert response.json()["code"] == "entertainment_profile_fixed"
