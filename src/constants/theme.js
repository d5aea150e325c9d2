import { FONT_FAMILIES } from "./fonts";

/**
 * @typedef {typeof DARK_THEME} Theme
 * @typedef {keyof Theme["colors"]} ColorName
 * @typedef {keyof Theme["tones"]} ToneName
 * @typedef {keyof typeof TYPOGRAPHY} TextVariant
 */

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 16 };
const RADII = { none: 0, small: 10, control: 14, card: 18, hero: 24, pill: 999 };
const SIZES = { touchTarget: 44, control: 52 };

const { heading, regular, semiBold, bold } = FONT_FAMILIES;

const TYPOGRAPHY = {
	display: { fontFamily: heading, fontSize: 36, lineHeight: 42 },
	largeTitle: { fontFamily: heading, fontSize: 30, lineHeight: 37 },
	title: { fontFamily: heading, fontSize: 26, lineHeight: 32 },
	heading: { fontFamily: heading, fontSize: 20, lineHeight: 26 },
	subheading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
	body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
	bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
	caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
	captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
	label: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
	overline: {
		fontFamily: semiBold,
		fontSize: 11,
		lineHeight: 16,
		letterSpacing: 0.6,
		textTransform: "uppercase",
	},
	code: { fontFamily: bold, fontSize: 26, lineHeight: 32, fontVariant: ["tabular-nums"] },
	largeCode: {
		fontFamily: bold,
		fontSize: 56,
		lineHeight: 66,
		letterSpacing: 3,
		fontVariant: ["tabular-nums"],
	},
};

const SHARED_TOKENS = {
	spacing: SPACING,
	radii: RADII,
	sizes: SIZES,
	typography: TYPOGRAPHY,
	gradients: {
		// Text on these is `onPrimary`.
		primary: ["#FBBF24", "#F59E0B"],
		hero: ["#FCD34D", "#F59E0B"],
		// Text on these is `onOverlay`.
		perk: ["#6D28D9", "#0369A1"],
		neutral: ["#475569", "#1E293B"],
	},
	avatarColors: ["#FCD34D", "#7DD3FC", "#C4B5FD", "#FDA4AF", "#6EE7B7", "#FDBA74"],
};

const SHARED_COLORS = {
	// A fill color. Amber text and icons use `accent`, which is legible in both themes.
	primary: "#F59E0B",
	onPrimary: "#1A1203",
	// The background of controls and badges that are drawn over an image.
	overlay: "rgba(12, 15, 23, 0.76)",
	onOverlay: "#FFFFFF",
	backdrop: "#020617",
	switchThumb: "#FFFFFF",
};

const DARK_COLORS = {
	...SHARED_COLORS,
	background: "#0C0F17",
	surface: "#151923",
	surfaceElevated: "#1E2433",
	text: "#F8FAFC",
	textSecondary: "#94A3B8",
	border: "rgba(148, 163, 184, 0.14)",
	controlOutline: "#7C8AA0",
	skeleton: "#1E2433",
	accent: "#FBBF24",
	accentBorder: "#B7791F",
	success: "#34D399",
	info: "#38BDF8",
	danger: "#FB7185",
	perk: "#A78BFA",
};

const LIGHT_COLORS = {
	...SHARED_COLORS,
	background: "#F8FAFC",
	surface: "#FFFFFF",
	surfaceElevated: "#F1F5F9",
	text: "#0F172A",
	textSecondary: "#475569",
	border: "rgba(15, 23, 42, 0.09)",
	controlOutline: "#7C8AA0",
	skeleton: "#E2E8F0",
	accent: "#B45309",
	accentBorder: "#F59E0B",
	success: "#047857",
	info: "#0369A1",
	danger: "#BE123C",
	perk: "#6D28D9",
};

// Tints are opaque, so a tone's contrast ratio is the same on every surface.
export const DARK_THEME = {
	...SHARED_TOKENS,
	isDark: true,
	colors: DARK_COLORS,
	tones: {
		accent: { text: DARK_COLORS.accent, tint: "#372E20" },
		success: { text: DARK_COLORS.success, tint: "#16332F" },
		info: { text: DARK_COLORS.info, tint: "#173042" },
		danger: { text: DARK_COLORS.danger, tint: "#38222F" },
		perk: { text: DARK_COLORS.perk, tint: "#292745" },
		neutral: { text: DARK_COLORS.textSecondary, tint: "#252C3A" },
	},
	thumbnailColors: ["#372E20", "#173042", "#38222F", "#16332F", "#292745"],
	shadows: { card: undefined, floating: "0 8px 24px rgba(0, 0, 0, 0.5)" },
};

/** @type {Theme} */
export const LIGHT_THEME = {
	...SHARED_TOKENS,
	isDark: false,
	colors: LIGHT_COLORS,
	tones: {
		accent: { text: "#92400E", tint: "#FEF3C7" },
		success: { text: LIGHT_COLORS.success, tint: "#DCF5EA" },
		info: { text: LIGHT_COLORS.info, tint: "#E0F2FE" },
		danger: { text: LIGHT_COLORS.danger, tint: "#FFE4E6" },
		perk: { text: LIGHT_COLORS.perk, tint: "#EDE9FE" },
		neutral: { text: LIGHT_COLORS.textSecondary, tint: "#E8EDF3" },
	},
	thumbnailColors: ["#FEF3C7", "#E0F2FE", "#FFE4E6", "#D1FAE5", "#EDE9FE"],
	shadows: {
		card: "0 4px 12px rgba(15, 23, 42, 0.06)",
		floating: "0 8px 24px rgba(15, 23, 42, 0.16)",
	},
};
