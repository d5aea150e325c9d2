/** Accounts, a team and an address that server/dev/seed creates. */

export const COLLEAGUE_LOGINS = {
	maya: { email: "maya@example.com", displayName: "Maya Okafor" },
	priya: { email: "priya@example.com", displayName: "Priya Nair" },
	jon: { email: "jon@example.com", displayName: "Jon Keller" },
};

/** sam@example.com owns the team, and `COLLEAGUE_LOGINS` are its other members. */
export const SAMPLE_TEAM = { name: "Design team", inviteCode: "DESK24" };

/** `COLLEAGUE_LOGINS` are on the company's weekday plan. */
export const ADMIN_LOGIN = { email: "dana@example.com", companyName: "Northwind" };

export const SAMPLE_ADDRESS = {
	query: "415 Mission St",
	address: "415 Mission St, San Francisco, CA 94105",
	lat: 37.79002,
	lng: -122.39681,
};
