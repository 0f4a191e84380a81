async def request_search(client, query):
    response = await client.get("/search", params={"query": query})
    return response.raise_for_status().json()
