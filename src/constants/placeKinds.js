/** How each kind of saved place is shown, in display order. */
export const PLACE_KINDS = [
	{ kind: "home", label: "Home", illustration: "house" },
	{ kind: "work", label: "Work", illustration: "office-building" },
];

/** Returns undefined for an unknown `kind`, which a deep link can contain. */
export function getPlaceKind(kind) {
	return PLACE_KINDS.find((placeKind) => placeKind.kind === kind);
}
