import { randomUUID } from "node:crypto";

import { buildRestaurant } from "./restaurants";
import { buildTimestamp } from "./time";

/** With `orderState: null` the participant is still choosing. */
export function buildParticipant({ orderState = "placed", ...overrides } = {}) {
	return {
		userId: randomUUID(),
		displayName: "Priya Nair",
		orderState,
		isRefunded: false,
		lines: orderState ? [{ name: "Gyoza", quantity: 2, optionNames: [] }] : [],
		...overrides,
	};
}

/**
 * By default, Maya's open run as a teammate who has not joined sees it. The timestamps follow `state`,
 * and `hasJoined`, `hasOrdered` and `pickupCode` follow `isRunner` and `myOrder`.
 */
export function buildRun({
	state = "open",
	restaurant = buildRestaurant(),
	runnerId = randomUUID(),
	runnerName = "Maya Okafor",
	isRunner = false,
	myOrder = null,
	...overrides
} = {}) {
	const hasOrdered = ["placed", "accepted", "ready", "collected"].includes(myOrder?.state);
	const isPrepared = ["ready", "collected"].includes(state);
	return {
		id: randomUUID(),
		state,
		teamId: randomUUID(),
		teamName: "Design team",
		runnerId,
		runnerName,
		isRunner,
		restaurantId: restaurant.id,
		restaurant,
		dropOffNote: "",
		cancellationCause: state === "cancelled" ? "runner" : null,
		createdAt: buildTimestamp(-5),
		cutoffAt: buildTimestamp(10),
		sentAt: state === "sent" || isPrepared ? buildTimestamp(-4) : null,
		acceptedAt: isPrepared ? buildTimestamp(-3) : null,
		promisedAt: state === "sent" || isPrepared ? buildTimestamp(10) : null,
		readyAt: isPrepared ? buildTimestamp(-2) : null,
		collectedAt: state === "collected" ? buildTimestamp(-1) : null,
		joinedCount: 0,
		hasJoined: isRunner || myOrder !== null,
		hasOrdered,
		participants: [
			buildParticipant({ userId: runnerId, displayName: runnerName, orderState: null }),
		],
		orderIds: [],
		pickupCode: isRunner || hasOrdered ? "4827" : null,
		runnerPoints: 0,
		myOrder,
		lastOrderId: null,
		canGivePoints: false,
		givenPoints: 0,
		...overrides,
	};
}
