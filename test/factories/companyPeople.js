import { randomUUID } from "node:crypto";

export function buildCompanyMember(overrides) {
	return {
		userId: randomUUID(),
		displayName: "Maya Okafor",
		email: "maya@example.com",
		isAdmin: false,
		mealPlanId: null,
		joinedAt: "2026-01-05T17:00:00Z",
		...overrides,
	};
}

export function buildSentInvitation(overrides) {
	return {
		id: randomUUID(),
		email: "kim@example.com",
		mealPlanId: null,
		sentAt: "2026-01-05T17:00:00Z",
		...overrides,
	};
}

export function buildRosterPerson(overrides) {
	return {
		rowNumber: 2,
		email: "kim@example.com",
		name: "Kim Lee",
		inactiveStatus: null,
		membership: null,
		...overrides,
	};
}

export function buildRosterPreview(overrides) {
	return { emailColumn: "Work email", people: [buildRosterPerson()], rowErrors: [], ...overrides };
}

export function buildCreditGrant(overrides) {
	return {
		id: randomUUID(),
		amountCents: 2000,
		message: "",
		expiresOn: "2026-02-04",
		createdAt: "2026-01-05T17:00:00Z",
		recipientCount: 1,
		recipientNames: ["Maya Okafor"],
		...overrides,
	};
}
