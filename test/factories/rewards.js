import { randomUUID } from "node:crypto";

import { buildRestaurant } from "./restaurants";
import { buildTimestamp } from "./time";

export function buildStampCard({
	restaurant = buildRestaurant({ loyaltyEnabled: true }),
	...overrides
} = {}) {
	return { restaurantId: restaurant.id, restaurant, stamps: 3, rewardsAvailable: 0, ...overrides };
}

export function buildPointsEntry(overrides) {
	return {
		id: randomUUID(),
		amount: 14,
		source: "platform_run",
		restaurantName: "La Esquina",
		runId: randomUUID(),
		colleagueCount: 2,
		fromUserId: null,
		fromUserName: null,
		toUserName: null,
		createdAt: buildTimestamp(0),
		...overrides,
	};
}
