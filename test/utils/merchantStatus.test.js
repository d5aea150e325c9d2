import { getMerchantStatus } from "../../src/utils/merchantStatus";
import { buildRestaurant } from "../factories/restaurants";

test.each([
	["Taking orders", {}],
	["Orders paused", { unavailableReason: "paused" }],
	["Orders paused", { unavailableReason: "not_accepting" }],
	["Closing", { unavailableReason: "closing_soon" }],
	["Closed", { isOpen: false, unavailableReason: "closed" }],
	["Being reviewed", { status: "pending", isOpen: false, unavailableReason: "not_listed" }],
	["Suspended", { status: "suspended", unavailableReason: "not_listed" }],
])("getMerchantStatus returns %p for %j", (expected, overrides) => {
	expect(getMerchantStatus(buildRestaurant(overrides)).label).toBe(expected);
});
