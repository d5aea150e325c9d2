import { getRandomValues } from "expo-crypto";

const DIGIT_COUNT = 4;

/** Returns a proposal such as "0042". The server replaces a code that is taken. */
export function generatePickupCode() {
	const [randomValue] = getRandomValues(new Uint32Array(1));
	return String(randomValue % 10 ** DIGIT_COUNT).padStart(DIGIT_COUNT, "0");
}
