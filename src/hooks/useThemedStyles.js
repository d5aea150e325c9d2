import { DARK_THEME, LIGHT_THEME } from "../constants/theme";
import { useAppTheme } from "./useAppTheme";

const styleSheetCaches = new Map([
	[DARK_THEME, new WeakMap()],
	[LIGHT_THEME, new WeakMap()],
]);

/**
 * Returns the style sheet for the active theme. All instances of a component share one sheet.
 *
 * @template Styles
 * @param {(theme: import("../constants/theme").Theme) => Styles} createStyleSheet Must be defined
 *   at module level, because its identity is the cache key.
 * @returns {Styles}
 */
export function useThemedStyles(createStyleSheet) {
	const theme = useAppTheme();
	const cache = styleSheetCaches.get(theme);

	if (!cache.has(createStyleSheet)) {
		cache.set(createStyleSheet, createStyleSheet(theme));
	}
	return cache.get(createStyleSheet);
}
