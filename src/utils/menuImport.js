import { formatDishCount } from "./formatCount";
import { getSpreadsheetErrorMessage } from "./getErrorMessage";

/** @import * as Schema from "../services/api/schema" */

export const IMPORT_FIELDS = [
	{ name: "name", label: "Dish name", isRequired: true },
	{ name: "price", label: "Price", isRequired: true },
	{ name: "category", label: "Category", isRequired: false },
	{ name: "description", label: "Description", isRequired: false },
	{ name: "variation", label: "Size or variation", isRequired: false },
];

const ROW_ERROR_CAUSES = {
	missing_name: () => "This row has no dish name.",
	missing_price: () => "There's no price.",
	invalid_price: (value) => `“${value}” isn't a price we can use.`,
	ambiguous_price: (value) => `“${value}” could mean more than one price. Write one, like 12.50.`,
	invalid_text: (value) => `“${value}” is too long or has characters we can't show.`,
	extra_cells: () => "This row has too many cells. A comma may have split a name or a price.",
	duplicate_item: () => "It's already in an earlier row, which we'll use.",
	too_many_variations: (value) => `There are too many variations to add “${value}”.`,
	archived: () => "It's marked as archived.",
};

/** Returns `mapping` with `columnIndex` moved to `fieldName`. A null `columnIndex` clears the field. */
export function assignColumn(mapping, fieldName, columnIndex) {
	const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
	return { ...Object.fromEntries(otherEntries), [fieldName]: columnIndex };
}

/** @returns {Schema.FileColumn | undefined} */
export function findMappedColumn({ columns, mapping }, fieldName) {
	return columns.find(({ index }) => index === mapping[fieldName]);
}

export function formatColumnName({ header, index }) {
	return header || `Column ${index + 1}`;
}

/**
 * Returns why `preview` has nothing to import, or null if it has items.
 * @param {Schema.MenuImportPreview} preview
 */
export function describeEmptyPreview(preview) {
	const missingLabels = IMPORT_FIELDS.filter(
		({ name, isRequired }) => isRequired && !findMappedColumn(preview, name),
	).map(({ label }) => `the ${label.toLowerCase()}`);
	if (missingLabels.length > 0) {
		return `We couldn't tell which column has ${missingLabels.join(" or ")}. Choose below.`;
	}
	if (preview.items.length > 0) {
		return null;
	}
	return preview.rowErrors.length > 0
		? "None of the rows can be imported. Check the columns, or see why under Problems."
		: "There are no dishes in this file. Choose another one.";
}

/** @param {Schema.MenuRowError} rowError */
export function describeMenuRowError({ code, name, value }) {
	const cause = ROW_ERROR_CAUSES[code](value);
	return name && name !== value ? `${name}: ${cause}` : cause;
}

/** @param {Schema.PreviewItem} item */
export function isExistingItem(item) {
	return Number.isInteger(item.currentPriceCents);
}

/** Lists the variations of a preview item with their full prices, or returns "" if it has none. */
export function describeVariations({ modifierGroups, priceCents }, formatPrice) {
	return modifierGroups
		.flatMap((group) => group.options)
		.map((option) => `${option.name} ${formatPrice(priceCents + option.priceCents)}`)
		.join(" · ");
}

/** @param {Schema.MergeCounts} counts */
export function describeMergeCounts({ createdCount, updatedCount }) {
	return [
		createdCount > 0 && `${formatDishCount(createdCount)} added`,
		updatedCount > 0 && `${formatDishCount(updatedCount)} updated`,
	]
		.filter(Boolean)
		.join(", ");
}

/** `getErrorMessage` for reading or importing a menu file. */
export function getImportErrorMessage(error) {
	return error.code === "menu_full"
		? "A menu holds up to 2,000 dishes. Take some rows out of the file and try again."
		: getSpreadsheetErrorMessage(error);
}
