import { getStampBadge } from "../../src/utils/getStampBadge";
import { buildRestaurant } from "../factories/restaurants";

test.each([
	[{ stamps: 7 }, "7/8"],
	[{ stamps: 2, rewardsAvailable: 1 }, "Reward"],
])("getStampBadge labels %j as %s", (stampCard, expected) => {
	expect(getStampBadge(buildRestaurant({ loyaltyEnabled: true, ...stampCard })).label).toBe(
		expected,
	);
});

test.each([
	{ loyaltyEnabled: false, stamps: 3 },
	{ loyaltyEnabled: true, stamps: 0 },
])("getStampBadge returns null for %j", (stampCard) => {
	expect(getStampBadge(buildRestaurant(stampCard))).toBeNull();
});
