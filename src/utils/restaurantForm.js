import { DEFAULT_SHIFT } from "./shifts";
import { getDeviceTimeZone } from "./timeZones";

const MAX_TAX_RATE_PERCENT = 50;
const TAX_RATE_PATTERN = /^(\d{1,2}(?:[.,]\d{0,3})?|[.,]\d{1,3})\s*%?$/;

/** Parses "8.625", "8,625" or "8.625 %". Returns null if `text` is malformed or out of range. */
export function parseTaxRate(text) {
	const match = text.trim().match(TAX_RATE_PATTERN);
	if (!match) {
		return null;
	}
	const percent = Number(match[1].replace(",", "."));
	return percent <= MAX_TAX_RATE_PERCENT ? percent : null;
}

export function validateTaxRate(text) {
	return (
		parseTaxRate(text) !== null || `Enter 0 to ${MAX_TAX_RATE_PERCENT}, with up to three decimals`
	);
}

/** @param {import("../services/api/schema").MerchantRestaurantResponse} [restaurant] */
export function buildRestaurantFormValues(restaurant) {
	if (restaurant) {
		return { ...restaurant, taxRatePercent: String(restaurant.taxRatePercent) };
	}
	return {
		name: "",
		cuisines: [],
		address: "",
		lat: null,
		lng: null,
		timeZone: getDeviceTimeZone(),
		hours: [1, 2, 3, 4, 5].map((day) => ({ day, ...DEFAULT_SHIFT })),
		taxRatePercent: "",
		prepMinutesDefault: 15,
		pickupInstructions: "",
		loyaltyEnabled: false,
		stampsForReward: 8,
		rewardValueCents: 800,
		acceptsPoints: false,
	};
}

/** Converts the form values named by `fieldNames` into a request body. */
export function buildRestaurantRequest(values, fieldNames) {
	const fields = {
		...values,
		taxRatePercent: parseTaxRate(values.taxRatePercent),
		// While stamps and points are both off, the input is hidden and therefore not validated.
		rewardValueCents:
			values.loyaltyEnabled || values.acceptsPoints ? values.rewardValueCents : undefined,
	};
	return Object.fromEntries(fieldNames.map((name) => [name, fields[name]]));
}
