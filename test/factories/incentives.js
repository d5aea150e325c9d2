import { randomUUID } from "node:crypto";

import { buildRestaurant } from "./restaurants";

export function buildIncentive({ restaurant = buildRestaurant(), ...overrides } = {}) {
	return {
		id: randomUUID(),
		restaurantId: restaurant.id,
		restaurant,
		bonusPercent: 20,
		endsAt: "2099-01-31",
		...overrides,
	};
}
