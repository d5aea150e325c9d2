/** The default icon of a notice for each tone, so that color is never the only signal. */
export const TONE_ICONS = {
	accent: "notifications",
	success: "checkmark-circle",
	info: "information-circle",
	danger: "alert-circle",
	perk: "briefcase",
	neutral: "information-circle",
};
