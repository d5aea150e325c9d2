/** Splits "415 Mission St, San Francisco, CA" at its first comma. */
export function splitAddress(address) {
	const [firstLine, ...otherParts] = address.split(", ");
	return { firstLine, secondLine: otherParts.join(", ") };
}

/** Returns whether the coordinates locate only the result's street, postcode or town. */
export function isApproximate({ precision }) {
	return precision !== "address";
}

/** Returns whether the result names a town from GeoNames, whose license requires attribution. */
export function usesGeoNames({ precision }) {
	return precision === "town" || precision === "postcode";
}
