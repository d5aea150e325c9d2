import { randomUUID } from "node:crypto";

export function buildSpendGroup(overrides) {
	return {
		id: randomUUID(),
		name: "Maya Okafor",
		detail: "maya@example.com",
		totalCents: 4250,
		bonusCents: 0,
		orderCount: 3,
		...overrides,
	};
}

export function buildSpendReport(overrides) {
	return {
		totalCents: 4250,
		bonusCents: 0,
		orderCount: 3,
		maxPlanCents: 30000,
		days: [
			{ date: "2026-03-02", totalCents: 1500 },
			{ date: "2026-03-03", totalCents: 2750 },
			{ date: "2026-03-04", totalCents: 0 },
		],
		people: [buildSpendGroup()],
		restaurants: [buildSpendGroup({ name: "Kumo Noodle Bar", detail: "88 Mission St" })],
		plans: [buildSpendGroup({ name: "Weekday lunch", detail: "" })],
		...overrides,
	};
}
