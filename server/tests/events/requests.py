from tests.requests import list_items


async def list_events(client, first_date, last_date=None, **params):
    date_range = {"from": first_date, "to": last_date or first_date}
    return await list_items(client, "/events", **date_range, **params)


async def find_events(client, event_ids):
    return await list_items(client, "/events/lookup", ids=event_ids)
