def build_artist_body(**fields):
    defaults = {
        "name": "Loossemble",
        "type": "group",
        "primaryColor": "#FFC9A8",
        "secondaryColor": "#F0368F",
    }
    return defaults | fields


async def add_artist(editor_client, **fields):
    response = await editor_client.post("/editor/artists", json=build_artist_body(**fields))
    return response.raise_for_status().json()


async def edit_artist(editor_client, artist_id="loossemble", **fields):
    response = await editor_client.put(
        f"/editor/artists/{artist_id}", json=build_artist_body(**fields)
    )
    return response.raise_for_status().json()
