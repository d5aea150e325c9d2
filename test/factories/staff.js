import { randomUUID } from "node:crypto";

import { buildReceivedInvitation } from "./perks";
import { buildTimestamp } from "./time";

export function buildStaffMember(overrides) {
	return {
		userId: randomUUID(),
		displayName: "Aiko Tan",
		email: "aiko@example.com",
		isOwner: false,
		...overrides,
	};
}

export function buildStaffInvitation(overrides) {
	return {
		id: randomUUID(),
		email: "leo@example.com",
		isOwner: false,
		sentAt: buildTimestamp(0),
		...overrides,
	};
}

export function buildReceivedStaffInvitation(overrides) {
	return buildReceivedInvitation({
		companyId: null,
		restaurantId: randomUUID(),
		inviterName: "Kumo Noodle Bar",
		mealPlan: null,
		...overrides,
	});
}
