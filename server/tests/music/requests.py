from tests.requests import list_items

ALBUM_FIELDS = {
    "artistId": "twice",
    "title": "With YOU-th",
    "kind": "ep",
    "releaseDate": "2024-02-23",
    "tracks": [{"title": "I GOT YOU", "durationSeconds": 173}, {"title": "ONE SPARK"}],
}


async def list_albums(client):
    return await list_items(client, "/artists/twice/albums")


async def list_music_videos(client, artist_id="twice"):
    return await list_items(client, f"/artists/{artist_id}/music-videos")
