import { randomUUID } from "node:crypto";

import { buildRestaurant } from "./restaurants";
import { buildTimestamp } from "./time";

/** Also serves as the argument of `useCartStore`'s `addLine`. */
export function buildOrderLine(overrides) {
	return {
		menuItemId: randomUUID(),
		name: "Tonkotsu ramen",
		photo: null,
		illustration: "steaming-bowl",
		chosenOptions: [],
		optionNames: [],
		note: "",
		quantity: 1,
		unitPriceCents: 1450,
		...overrides,
	};
}

export function buildQuote(overrides) {
	return {
		lines: [buildOrderLine()],
		subtotalCents: 1450,
		taxCents: 125,
		perkCreditCents: 0,
		stampRewardCents: 0,
		totalCents: 1575,
		promisedAt: buildTimestamp(10),
		rewardsAvailable: 0,
		perk: null,
		...overrides,
	};
}

/** The timestamps and `isActive` follow `state` unless they are overridden. */
export function buildOrder({
	state = "placed",
	restaurant = buildRestaurant(),
	...overrides
} = {}) {
	return {
		...buildQuote(),
		id: randomUUID(),
		restaurantId: restaurant.id,
		runId: null,
		restaurant,
		state,
		isActive: ["placed", "accepted", "ready"].includes(state),
		pickupCode: "4827",
		pickupAt: null,
		card: { brand: "Visa", last4: "4242", label: "personal" },
		rejectionCause: state === "rejected" ? "staff" : null,
		rejectionReason: state === "rejected" ? "Too busy right now" : null,
		createdAt: buildTimestamp(-4),
		placedAt: buildTimestamp(-4),
		acceptedAt: ["accepted", "ready", "collected"].includes(state) ? buildTimestamp(-3) : null,
		readyAt: ["ready", "collected"].includes(state) ? buildTimestamp(-2) : null,
		collectedAt: state === "collected" ? buildTimestamp(-1) : null,
		refundedAt: null,
		stampOutcome: null,
		...overrides,
	};
}
