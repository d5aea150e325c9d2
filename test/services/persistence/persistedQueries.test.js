import { isPersistedKey } from "../../../src/services/persistence/persistedQueries";
import {
	accountKeys,
	checkoutKeys,
	orderKeys,
	placeKeys,
	restaurantKeys,
	walletKeys,
} from "../../../src/services/queryKeys";

const ORIGIN = { lat: 37.79, lng: -122.4 };

test.each([
	[accountKeys.all, true],
	[placeKeys.saved, true],
	[restaurantKeys.list(ORIGIN), true],
	[restaurantKeys.detail("restaurant-id"), true],
	[restaurantKeys.menu("restaurant-id"), true],
	[restaurantKeys.popularItems("restaurant-id"), true],
	[orderKeys.list("active"), true],
	[restaurantKeys.list({ ...ORIGIN, q: "ramen" }), false],
	[placeKeys.search({ q: "415 Mission" }), false],
	[orderKeys.list("past"), false],
	[walletKeys.paymentMethods, false],
	[checkoutKeys.quote({ lines: [] }), false],
])("isPersistedKey(%j) returns %s", (queryKey, expected) => {
	expect(isPersistedKey(queryKey)).toBe(expected);
});
