const DARK_MAP_COLORS = {
	land: "#1A2130",
	road: "#2B3447",
	park: "#17312D",
	water: "#0F2436",
	label: "#94A3B8",
};

const LIGHT_MAP_COLORS = {
	land: "#E8EDF3",
	road: "#FFFFFF",
	park: "#CFEBD9",
	water: "#BFDFF5",
	label: "#475569",
};

export function getMapColors(isDark) {
	return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
