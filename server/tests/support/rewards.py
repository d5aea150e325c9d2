from tests.support.orders import complete_order, place_order
from tests.support.responses import read_json
from tests.support.restaurants import update_restaurant


async def get_stamp_counts(client):
    """Return (stamps, rewardsAvailable) of each of the user's stamp cards."""
    cards = read_json(await client.get("/rewards"))["stampCards"]
    return [(card["stamps"], card["rewardsAvailable"]) for card in cards]


async def earn_stamps(owner, customer, menu_item, stamp_count):
    for _ in range(stamp_count):
        await complete_order(owner, await place_order(customer, menu_item))


async def earn_reward(owner, customer, restaurant, menu_item):
    """Give customer one reward worth 800 cents."""
    await update_restaurant(owner, restaurant, loyaltyEnabled=True, stampsForReward=1, rewardValueCents=800)
    await earn_stamps(owner, customer, menu_item, 1)
    await update_restaurant(owner, restaurant, stampsForReward=8)
