/** @import { MenuItemCreate, MenuItemResponse } from "../services/api/schema" */

export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_GROUP_COUNT = 20;
export const MAX_OPTION_COUNT = 50;

// useFieldArray reserves `id`, so the server's id is stored as `optionId`.
export const EMPTY_OPTION = { optionId: null, name: "", priceCents: null };
export const EMPTY_GROUP = { name: "", required: false, min: 0, max: 1, options: [EMPTY_OPTION] };

const DEFAULT_TIME_WINDOW = { start: "07:00", end: "11:00" };

/** @param {Partial<MenuItemResponse>} menuItem */
export function buildItemFormValues({
	name = "",
	category = "",
	description = "",
	priceCents = null,
	illustration = null,
	dietaryTags = [],
	allergens = [],
	timeWindow = null,
	modifierGroups = [],
}) {
	const { start, end } = timeWindow ?? DEFAULT_TIME_WINDOW;
	return {
		name,
		category,
		description,
		priceCents,
		illustration,
		dietaryTags,
		allergens,
		hasTimeWindow: timeWindow !== null,
		startTime: start,
		endTime: end,
		modifierGroups: modifierGroups.map((group) => ({
			...group,
			options: group.options.map(buildOptionFormValues),
		})),
	};
}

/**
 * Omits `available`, so that a save can't undo a stock change made while the form was open.
 * @param {ReturnType<typeof buildItemFormValues>} formValues
 * @param {string[]} categories The menu's existing categories.
 * @returns {MenuItemCreate}
 */
export function buildItemRequest({ hasTimeWindow, startTime, endTime, ...values }, categories) {
	return {
		...values,
		name: values.name.trim(),
		category: findCategory(categories, values.category) ?? values.category.trim(),
		description: values.description.trim(),
		timeWindow: hasTimeWindow ? { start: startTime, end: endTime } : null,
		modifierGroups: values.modifierGroups.map((group) => ({
			name: group.name.trim(),
			...clampSelectionRule(group, group.options.length),
			options: group.options.map(({ optionId, name, priceCents }) => ({
				id: optionId,
				name: name.trim(),
				priceCents: priceCents ?? 0,
			})),
		})),
	};
}

/** Returns the category that `text` names, ignoring letter case unless one matches exactly. */
export function findCategory(categories, text) {
	const name = text.trim();
	return categories.includes(name)
		? name
		: categories.find((category) => category.toLowerCase() === name.toLowerCase());
}

/** Returns the nearest rule that a group of `optionCount` options can satisfy. */
export function clampSelectionRule({ required, min, max }, optionCount) {
	const clampedMax = Math.min(max, optionCount);
	return { required, min: Math.min(Math.max(min, required ? 1 : 0), clampedMax), max: clampedMax };
}

/**
 * Returns each distinct modifier group of `menuItems` as form values without option ids.
 * @returns {{key: string, group: typeof EMPTY_GROUP, itemNames: string[]}[]}
 */
export function listGroupTemplates(menuItems) {
	const templatesByKey = new Map();
	for (const menuItem of menuItems) {
		for (const { options, ...fields } of menuItem.modifierGroups) {
			const group = {
				...fields,
				options: options.map((option) => buildOptionFormValues({ ...option, id: null })),
			};
			const key = JSON.stringify(group);
			if (!templatesByKey.has(key)) {
				templatesByKey.set(key, { key, group, itemNames: [] });
			}
			templatesByKey.get(key).itemNames.push(menuItem.name);
		}
	}
	return [...templatesByKey.values()];
}

/** Formats a group's options as "Regular, Large +$3.00". */
export function formatGroupOptions({ options }, formatPrice) {
	return options
		.map(({ name, priceCents }) => (priceCents ? `${name}\u00A0+${formatPrice(priceCents)}` : name))
		.join(", ");
}

function buildOptionFormValues({ id, name, priceCents }) {
	return { optionId: id, name, priceCents: priceCents === 0 ? null : priceCents };
}
