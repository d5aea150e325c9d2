import { buildTimestamp } from "./time";

export function buildPickupSlot(overrides) {
	return { pickupAt: buildTimestamp(30), available: true, ...overrides };
}
