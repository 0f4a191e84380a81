async def list_events(client, first_date, last_date=None, **params):
    response = await client.get(
        "/events", params={"from": first_date, "to": last_date or first_date, **params}
    )
    return response.raise_for_status().json()["items"]


async def find_events(client, event_ids):
    response = await client.get("/events/lookup", params={"ids": event_ids})
    return response.raise_for_status().json()["items"]
