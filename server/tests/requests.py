"""Request helpers that the tests of several features need."""


async def get_json(client, path, **params):
    # Any params value other than None would replace the query string of path.
    return (await client.get(path, params=params or None)).raise_for_status().json()


async def list_items(client, path, **params):
    return (await get_json(client, path, **params))["items"]


def get_error(response):
    return response.status_code, response.json()["code"]
