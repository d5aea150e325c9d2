import { DARK_THEME, LIGHT_THEME } from "../../src/constants/theme";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACE_NAMES = ["background", "surface", "surfaceElevated"];
const TEXT_NAMES = ["text", "textSecondary", "accent", "success", "info", "danger", "perk"];

/** Returns the RGB channels of color. A translucent color is composited over white. */
function parseColor(color) {
	if (color.startsWith("#")) {
		return color.match(/\w\w/g).map((channel) => parseInt(channel, 16));
	}
	const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
	return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

/** Returns the relative luminance of color, as defined by WCAG 2. */
function calculateLuminance(color) {
	const [red, green, blue] = parseColor(color)
		.map((channel) => channel / 255)
		.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
	const luminances = [foreground, background].map(calculateLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ avatarColors, colors, gradients, tones }) {
	const fills = [colors.primary, ...gradients.primary, ...gradients.hero, ...avatarColors];
	const darkFills = [...gradients.perk, ...gradients.neutral];
	return [
		...TEXT_NAMES.flatMap((text) =>
			SURFACE_NAMES.map((surface) => [`${text} on ${surface}`, colors[text], colors[surface]]),
		),
		...Object.entries(tones).flatMap(([name, tone]) => [
			[`the ${name} tone's text on its tint`, tone.text, tone.tint],
			[`textSecondary on the ${name} tint`, colors.textSecondary, tone.tint],
		]),
		...[...new Set(fills)].map((fill) => [`onPrimary on ${fill}`, colors.onPrimary, fill]),
		...darkFills.map((fill) => [`onOverlay on ${fill}`, colors.onOverlay, fill]),
		["onOverlay on overlay over a white photo", colors.onOverlay, colors.overlay],
	];
}

describe.each([
	["dark", DARK_THEME],
	["light", LIGHT_THEME],
])("%s theme", (_themeName, theme) => {
	test.each(listTextPairs(theme))("%s reaches 4.5:1", (_pairName, foreground, background) => {
		expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
	});

	test.each(SURFACE_NAMES)("controlOutline on %s reaches 3:1", (surface) => {
		const contrast = calculateContrast(theme.colors.controlOutline, theme.colors[surface]);

		expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
	});
});

test.each(["colors", "tones", "shadows"])("both themes define the same %s", (group) => {
	expect(Object.keys(LIGHT_THEME[group])).toEqual(Object.keys(DARK_THEME[group]));
});
