from tests.support.responses import read_items, read_json

ORIGIN = {"lat": 40.7484, "lng": -73.9857}


def build_daily_hours(open_time, close_time):
    return [{"day": day, "open": open_time, "close": close_time} for day in range(1, 8)]


def build_restaurant_request(**overrides):
    return {
        "name": "Kumo Noodle Bar",
        "cuisines": ["noodles"],
        "address": "20 W 34th St, New York",
        **ORIGIN,
        "timeZone": "America/New_York",
        "hours": build_daily_hours("00:00", "23:59"),
        "taxRatePercent": 0,
        "prepMinutesDefault": 20,
    } | overrides


async def create_restaurant(owner, **overrides):
    return read_json(await owner.post("/merchant/restaurants", json=build_restaurant_request(**overrides)))


async def update_restaurant(owner, restaurant, **changes):
    return read_json(await owner.patch(get_merchant_path(restaurant), json=changes))


def get_merchant_path(restaurant, suffix=""):
    return f"/merchant/restaurants/{restaurant['id']}{suffix}"


async def add_staff_member(owner, restaurant, client, **overrides):
    request = {"email": client.email} | overrides
    invitation = read_json(await owner.post(get_merchant_path(restaurant, "/staff"), json=request))
    read_json(await client.post(f"/invitations/{invitation['id']}/accept"))


async def get_menu(client, restaurant):
    return read_items(await client.get(f"/restaurants/{restaurant['id']}/menu"))


async def list_queue_entries(staff, restaurant):
    return read_items(await staff.get(get_merchant_path(restaurant, "/queue")))


def build_modifier_group(**overrides):
    return {
        "name": "Size",
        "required": True,
        "min": 1,
        "max": 1,
        "options": [{"name": "Regular", "priceCents": 0}, {"name": "Large", "priceCents": 150}],
    } | overrides


def build_menu_item_request(**overrides):
    return {"category": "Ramen", "name": "Tonkotsu ramen", "priceCents": 1000} | overrides


async def create_menu_item(owner, restaurant, **overrides):
    path = get_merchant_path(restaurant, "/menu-items")
    return read_json(await owner.post(path, json=build_menu_item_request(**overrides)))


def get_menu_item_path(menu_item):
    return f"/merchant/restaurants/{menu_item['restaurantId']}/menu-items/{menu_item['id']}"


async def update_menu_item(owner, menu_item, **changes):
    return read_json(await owner.patch(get_menu_item_path(menu_item), json=changes))


def get_option_id(menu_item, option_name):
    options = [option for group in menu_item["modifierGroups"] for option in group["options"]]
    return next(option["id"] for option in options if option["name"] == option_name)
