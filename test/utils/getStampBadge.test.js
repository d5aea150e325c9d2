import { getStampBadge } from "../../src/utils/getStampBadge";
import { buildRestaurant } from "../factories/restaurants";

test.each([
	[{ stamps: 0 }, "Stamps"],
	[{ stamps: 7 }, "7/8"],
	[{ stamps: 2, rewardsAvailable: 1 }, "Reward"],
])("getStampBadge labels %j as %s", (stampCard, expected) => {
	expect(getStampBadge(buildRestaurant({ loyaltyEnabled: true, ...stampCard })).label).toBe(
		expected,
	);
});

test("getStampBadge returns null if loyalty is disabled", () => {
	expect(getStampBadge(buildRestaurant({ loyaltyEnabled: false, stamps: 3 }))).toBeNull();
});
