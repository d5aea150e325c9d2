// A scroll view rounds its offset to physical pixels, so a jump can stop just short of its target.
const OFFSET_TOLERANCE = 1;
const BADGE_VERTICAL_PADDING = 6;

/**
 * @typedef {object} MenuSection
 * @property {string} key Unique among sections. A menu item may be in more than one section.
 * @property {string} title
 * @property {import("../services/api/schema").MenuItemResponse[]} menuItems
 */

export const MENU_THUMBNAIL_SIZE = 88;

/** @returns {MenuSection[]} One section per category, in order of first appearance. */
export function groupByCategory(menuItems) {
	const sections = new Map();
	for (const menuItem of menuItems) {
		const { category } = menuItem;
		if (!sections.has(category)) {
			sections.set(category, { key: `category:${category}`, title: category, menuItems: [] });
		}
		sections.get(category).menuItems.push(menuItem);
	}
	return [...sections.values()];
}

/** @returns {MenuSection | null} The items in the order of `popularItemIds`, or null if the menu has none. */
export function createPopularSection(menuItems, popularItemIds) {
	const popularItems = popularItemIds.flatMap((itemId) =>
		menuItems.filter(({ id }) => id === itemId),
	);
	return popularItems.length > 0
		? { key: "popular", title: "Popular", menuItems: popularItems }
		: null;
}

export function hasImage({ photo, illustration }) {
	return Boolean(photo || illustration);
}

/** Returns the number of lines that the name and the description share in a menu row. */
export function getTextLineCount(menuItem) {
	return menuItem.description ? 3 : 2;
}

/** Returns the height of a menu row's line of price and badges. */
export function getPriceLineHeight({ typography }, fontScale) {
	return Math.ceil(typography.captionStrong.lineHeight * fontScale + BADGE_VERTICAL_PADDING);
}

/**
 * Flattens `sections` into list rows: the tabs, then each heading and its items. Heights are
 * calculated, not measured, so that the offset of a row that was never mounted is exact.
 *
 * @param {MenuSection[]} sections
 * @param {import("../constants/theme").Theme} theme
 * @param {number} fontScale
 * @returns `rows`, their total `height`, and `sectionOffsets`: the scroll offset that puts each
 *   section directly below the sticky tabs. All offsets are relative to the first row.
 */
export function calculateMenuLayout(sections, theme, fontScale) {
	const { spacing, typography } = theme;
	const tabsHeight = Math.ceil(typography.bodyStrong.lineHeight * fontScale + spacing.xxl);
	const headingHeight = Math.ceil(typography.heading.lineHeight * fontScale + spacing.xl);
	const rows = [];
	const sectionOffsets = [];
	let height = 0;

	function appendRow(row) {
		rows.push({ ...row, offset: height });
		height += row.height;
	}

	if (sections.length > 0) {
		appendRow({ type: "tabs", key: "tabs", height: tabsHeight });
	}
	for (const [sectionIndex, { key, title, menuItems }] of sections.entries()) {
		sectionOffsets.push(height - tabsHeight);
		// The first section starts directly below its own tab, which a heading would repeat.
		if (sectionIndex > 0) {
			appendRow({ type: "heading", key, title, height: headingHeight });
		}
		for (const menuItem of menuItems) {
			const rowHeight = calculateItemRowHeight(menuItem, theme, fontScale);
			appendRow({ type: "menuItem", key: `${key}/${menuItem.id}`, menuItem, height: rowHeight });
		}
	}
	return { rows, sectionOffsets, height };
}

/** Returns the index of the section that is directly below the tabs at `scrollOffset`. */
export function findSectionIndex(sectionOffsets, scrollOffset) {
	const index = sectionOffsets.findLastIndex((offset) => offset <= scrollOffset + OFFSET_TOLERANCE);
	return Math.max(index, 0);
}

export function calculateItemRowHeight(menuItem, theme, fontScale) {
	const { spacing, typography } = theme;
	const textHeight = getTextLineCount(menuItem) * typography.bodyStrong.lineHeight * fontScale;
	const contentHeight = textHeight + spacing.xs + getPriceLineHeight(theme, fontScale);
	const imageHeight = hasImage(menuItem) ? MENU_THUMBNAIL_SIZE : 0;
	return Math.ceil(Math.max(contentHeight, imageHeight) + spacing.xl);
}
