ALBUM_FIELDS = {
    "artistId": "twice",
    "title": "With YOU-th",
    "kind": "ep",
    "releaseDate": "2024-02-23",
    "tracks": [{"title": "I GOT YOU", "durationSeconds": 173}, {"title": "ONE SPARK"}],
}


async def list_albums(client):
    return (await client.get("/artists/twice/albums")).raise_for_status().json()["items"]


async def list_music_videos(client, artist_id="twice"):
    response = await client.get(f"/artists/{artist_id}/music-videos")
    return response.raise_for_status().json()["items"]
