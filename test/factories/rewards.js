import { buildRestaurant } from "./restaurants";

export function buildStampCard({
	restaurant = buildRestaurant({ loyaltyEnabled: true }),
	...overrides
} = {}) {
	return { restaurantId: restaurant.id, restaurant, stamps: 3, rewardsAvailable: 0, ...overrides };
}
