// Constructing a formatter is slow on Hermes.
const COUNT_FORMATTER = new Intl.NumberFormat("en-US");

/** Formats `count` with its noun, as "1 order" or "1,204 orders". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
	return `${COUNT_FORMATTER.format(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function formatPersonCount(personCount) {
	return formatCount(personCount, "person", "people");
}

export function formatDishCount(itemCount) {
	return formatCount(itemCount, "dish", "dishes");
}
