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

export const OWNER_LOGINS = {
	kumo: { email: "kumo@example.com", restaurantName: "Kumo Noodle Bar" },
	earlyBird: { email: "earlybird@example.com", restaurantName: "Early Bird" },
	laEsquina: { email: "laesquina@example.com", restaurantName: "La Esquina" },
	tide: { email: "tide@example.com", restaurantName: "Tide" },
	forno: { email: "forno@example.com", restaurantName: "Forno" },
	radishRow: { email: "radishrow@example.com", restaurantName: "Radish Row" },
	griddleGull: { email: "griddlegull@example.com", restaurantName: "Griddle & Gull" },
	haldiLane: { email: "haldilane@example.com", restaurantName: "Haldi Lane" },
	sumacSteps: { email: "sumacsteps@example.com", restaurantName: "Sumac Steps" },
	ryeRemark: { email: "ryeremark@example.com", restaurantName: "Rye Remark" },
	ninthPleat: { email: "ninthpleat@example.com", restaurantName: "Ninth Pleat" },
	cinderCoop: { email: "cindercoop@example.com", restaurantName: "Cinder Coop" },
	soiFog: { email: "soifog@example.com", restaurantName: "Soi Fog" },
};

export const SAMPLE_ADDRESS = {
	query: "415 Mission St",
	address: "415 Mission St, San Francisco, CA 94105",
	lat: 37.79002,
	lng: -122.39681,
};
