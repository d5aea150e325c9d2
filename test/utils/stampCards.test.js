import { formatPrice } from "../../src/utils/formatPrice";
import {
	calculateSlotRows,
	describeNextStamp,
	formatRemainingStamps,
	hasCardFilled,
} from "../../src/utils/stampCards";
import { buildRestaurant } from "../factories/restaurants";
import { buildStampCard } from "../factories/rewards";

const formatDollars = (amountCents) => formatPrice(amountCents, "USD");

test.each([
	[1, [1]],
	[10, [10]],
	[11, [6, 5]],
	[20, [10, 10]],
])("calculateSlotRows splits %d slots into rows of %j", (slotCount, expectedCounts) => {
	const rows = calculateSlotRows(slotCount);

	expect(rows.map((row) => row.filter((index) => index !== null).length)).toEqual(expectedCounts);
});

test.each([
	[{ stamps: 0 }, "8 stamps to $8 of free food"],
	[{ stamps: 3 }, "5 more stamps to $8 of free food"],
	[{ stamps: 7 }, "1 more stamp to $8 of free food"],
	[{ stamps: 11 }, "1 more stamp to $8 of free food"],
	[{ stamps: 3, rewardsAvailable: 1 }, "5 more to the next one"],
])("formatRemainingStamps formats %j of 8 as %s", (overrides, expected) => {
	expect(formatRemainingStamps(buildStampCard(overrides), formatDollars)).toBe(expected);
});

test.each([
	[0, 8, "Then 7 more to $8.50 of free food"],
	[7, 8, "Collect it to unlock $8.50 of free food"],
	[7, 5, "Collect it to unlock $8.50 of free food"],
	[0, 1, "Collect it to unlock $8.50 of free food"],
])("describeNextStamp with %d of %d stamps returns %s", (stamps, stampsForReward, expected) => {
	const restaurant = buildRestaurant({ stampsForReward, rewardValueCents: 850 });

	expect(describeNextStamp({ restaurant, stamps }, formatDollars).message).toBe(expected);
});

test.each([
	["a reset with a new reward", { stamps: 0, rewardsAvailable: 1 }, true],
	["a reward returned by a cancellation", { stamps: 7, rewardsAvailable: 1 }, false],
])("hasCardFilled classifies %s", (_, overrides, expected) => {
	expect(hasCardFilled(buildStampCard({ stamps: 7 }), buildStampCard(overrides))).toBe(expected);
});
