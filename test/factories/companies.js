import { randomUUID } from "node:crypto";

import { buildAccount } from "./account";

export function buildCompany(overrides) {
	return {
		id: randomUUID(),
		name: "Northwind",
		status: "approved",
		timeZone: "America/Los_Angeles",
		memberCount: 4,
		invitationCount: 0,
		isTimeZoneLocked: false,
		...overrides,
	};
}

export function buildCompanySummary({ id, name, status, timeZone }) {
	return { id, name, status, timeZone };
}

/** The in-memory API's state for a user who administers `company`. */
export function buildAdminState(company = buildCompany()) {
	return {
		account: buildAccount({ role: "admin", company: buildCompanySummary(company) }),
		companies: [company],
	};
}
