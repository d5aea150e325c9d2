import { DIETARY_BADGES } from "../constants/dietary";
import { foldText } from "./foldText";

/**
 * Returns the items that contain every word of `text` and suit every tag of `dietaryTags`. Matches
 * in the name precede those that need the description or the category.
 *
 * @param {import("../services/api/schema").MenuItemResponse[]} menuItems
 * @param {{text: string, dietaryTags: string[]}} filters
 */
export function searchMenu(menuItems, { text, dietaryTags }) {
	const words = foldText(text).split(/[\s,-]+/);
	function containsWords(...texts) {
		const foldedText = foldText(texts.join(" "));
		return words.every((word) => foldedText.includes(word));
	}

	const suitableItems = menuItems.filter((item) =>
		dietaryTags.every((tag) => hasDietaryTag(item, tag)),
	);
	const nameMatches = suitableItems.filter(({ name }) => containsWords(name));
	const allMatches = suitableItems.filter(
		({ name, description, category, dietaryTags: itemTags }) =>
			containsWords(name, description, category, ...itemTags),
	);
	return [...new Set([...nameMatches, ...allMatches])];
}

/** Returns the tags that at least one of `menuItems` has, in display order. */
export function listDietaryTags(menuItems) {
	return Object.keys(DIETARY_BADGES).filter((tag) =>
		menuItems.some((item) => hasDietaryTag(item, tag)),
	);
}

function hasDietaryTag({ dietaryTags }, tag) {
	return dietaryTags.includes(tag) || (tag === "vegetarian" && dietaryTags.includes("vegan"));
}
