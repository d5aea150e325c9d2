import { acceptOrder, markOrderCollected, markOrderReady } from "./merchantQueue";
import { placeOrder } from "./orders";
import { createRestaurant } from "./restaurants";

export async function createReadyOrder(customer, merchant) {
	const order = await placeOrder(customer, merchant);
	await acceptOrder(merchant.owner, order);
	await markOrderReady(merchant.owner, order);
	return order;
}

/** Creates a restaurant with loyalty, at which `customer` has collected `orderCount` orders. */
export async function createLoyaltyRestaurant(api, customer, { orderCount, ...overrides }) {
	const merchant = await createRestaurant(api, { loyaltyEnabled: true, ...overrides });
	for (let index = 0; index < orderCount; index += 1) {
		await markOrderCollected(merchant.owner, await createReadyOrder(customer, merchant));
	}
	return merchant;
}
