from tests.support.responses import read_json


async def read_all_pages(client, path, **parameters):
    page = read_json(await client.get(path, params=parameters))
    items = page["items"]
    while page["nextCursor"]:
        page = read_json(await client.get(path, params=parameters | {"cursor": page["nextCursor"]}))
        items += page["items"]
    return items
