async def get_feed_page(client, **parameters):
    response = await client.get("/feed", params={"artists": ["twice"]} | parameters)
    return response.raise_for_status().json()


def get_titles(page):
    return [item["title"] for item in page["items"]]


async def mute_target(client, **body):
    response = await client.post("/mutes", json={"duration": "day"} | body)
    return response.raise_for_status().json()
