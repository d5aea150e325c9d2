/** How each kind of saved place is shown, in display order. */
export const PLACE_KINDS = [
	{ kind: "home", label: "Home", illustration: "house" },
	{ kind: "work", label: "Work", illustration: "office-building" },
];

/** `PLACE_KINDS` as the `options` of a SegmentedControl. */
export const PLACE_KIND_OPTIONS = PLACE_KINDS.map(({ kind, label }) => ({ value: kind, label }));

/** Returns undefined for an unknown `kind`, which a deep link can contain. */
export function getPlaceKind(kind) {
	return PLACE_KINDS.find((placeKind) => placeKind.kind === kind);
}
