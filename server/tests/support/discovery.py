from tests.support.pagination import read_all_pages
from tests.support.restaurants import ORIGIN, create_restaurant

METERS_PER_DEGREE_OF_LATITUDE = 111_195


async def create_restaurant_at_distance(owner, distance_meters, **overrides):
    """Create a restaurant north of ORIGIN, by default named after its distance."""
    lat = ORIGIN["lat"] + distance_meters / METERS_PER_DEGREE_OF_LATITUDE
    return await create_restaurant(owner, **{"name": f"{distance_meters} m", "lat": lat} | overrides)


async def search_names(client, **parameters):
    restaurants = await read_all_pages(client, "/restaurants", **ORIGIN | parameters)
    return [restaurant["name"] for restaurant in restaurants]
