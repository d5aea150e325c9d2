import { randomUUID } from "node:crypto";

export const SESSION_TOKEN = "test-session-token";

export function buildAccount(overrides) {
	return {
		id: randomUUID(),
		email: "sam@example.com",
		displayName: "Sam Rivera",
		role: "customer",
		currency: "USD",
		company: null,
		notificationSettings: {
			orderReady: true,
			orderUpdates: true,
			teamRuns: true,
			perks: true,
			queueAlerts: true,
		},
		createdAt: "2026-01-05T17:00:00Z",
		...overrides,
	};
}
