/** The badge of a PerkCard for each `unavailableReason` of a meal plan. */
export const UNAVAILABLE_BADGES = {
	company_inactive: { icon: "pause", label: "On hold" },
	paused: { icon: "pause", label: "Paused" },
	not_today: { icon: "moon", label: "Not today" },
	used_up: { icon: "checkmark", label: "Used up" },
};
