import { randomUUID } from "node:crypto";

export function buildTeam(overrides) {
	return {
		id: randomUUID(),
		name: "Design team",
		inviteCode: "DESK24",
		companyId: null,
		memberCount: 4,
		isOwner: true,
		...overrides,
	};
}

export function buildTeamMember(overrides) {
	return {
		userId: randomUUID(),
		displayName: "Maya Okafor",
		isOwner: false,
		joinedAt: "2026-01-05T17:00:00Z",
		...overrides,
	};
}
