/** @import { MenuItemResponse, ModifierGroup } from "../services/api/schema" */

/**
 * Also true if a required group has fewer available options than its `min`.
 * @param {MenuItemResponse} menuItem
 */
export function isSoldOut({ available, modifierGroups }) {
	const isUnsatisfiable = ({ required, min, options }) =>
		required && options.filter((option) => option.available).length < min;
	return !available || modifierGroups.some(isUnsatisfiable);
}

/** @param {ModifierGroup} group */
export function isRadioGroup({ required, max }) {
	return required && max === 1;
}

/**
 * Ignores the ids of options that were deleted or sold out after they were chosen.
 * @param {ModifierGroup} group
 * @param {string[]} optionIds The selection across all groups.
 */
export function listChosenOptions(group, optionIds) {
	return group.options.filter((option) => option.available && optionIds.includes(option.id));
}

/** A selection has `min` to `max` options. A group that is not required may also have none. */
export function isSelectionValid(group, optionIds) {
	const chosenCount = listChosenOptions(group, optionIds).length;
	if (chosenCount === 0) {
		return !group.required;
	}
	return chosenCount >= group.min && chosenCount <= group.max;
}

/** Returns `optionIds` after a press on `optionId`. In a group whose `max` is 1, it replaces. */
export function toggleOption(group, optionIds, optionId) {
	if (optionIds.includes(optionId) && !isRadioGroup(group)) {
		return optionIds.filter((id) => id !== optionId);
	}
	const replacedIds = group.max === 1 ? group.options.map((option) => option.id) : [];
	return [...optionIds.filter((id) => !replacedIds.includes(id)), optionId];
}

/** @param {ModifierGroup} group */
export function formatSelectionRule({ required, min, max }) {
	const range = min === max ? `${max}` : `${min} to ${max}`;
	if (required) {
		return `choose ${range}`;
	}
	return min > 1 ? `choose ${range}, or none` : `up to ${max}`;
}

/** Returns the user's instruction for the first invalid group, or null if all are valid. */
export function getSelectionHint(modifierGroups, optionIds) {
	const group = modifierGroups.find((candidate) => !isSelectionValid(candidate, optionIds));
	if (!group) {
		return null;
	}
	const chosenCount = listChosenOptions(group, optionIds).length;
	if (chosenCount > group.max) {
		return `${group.name}: choose no more than ${group.max}`;
	}
	return chosenCount === 0
		? `${group.name}: choose ${group.min} to continue`
		: `${group.name}: choose ${group.min - chosenCount} more to continue`;
}

/**
 * @param {MenuItemResponse} menuItem
 * @param {{optionIds: string[], quantity: number, note: string}} formValues
 * @returns {Omit<import("../stores/useCartStore").CartLine, "key">}
 */
export function createCartLine(menuItem, { optionIds, quantity, note }) {
	const options = menuItem.modifierGroups.flatMap((group) => listChosenOptions(group, optionIds));
	return {
		menuItemId: menuItem.id,
		name: menuItem.name,
		photo: menuItem.photo,
		illustration: menuItem.illustration,
		chosenOptions: options.map((option) => option.id),
		optionNames: options.map((option) => option.name),
		note,
		quantity,
		unitPriceCents: options.reduce((sum, option) => sum + option.priceCents, menuItem.priceCents),
	};
}
