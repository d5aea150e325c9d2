import { describePointsEntry, describePointsProgress } from "../../src/utils/pointsMessages";
import { buildPointsEntry } from "../factories/rewards";

test.each([
	[0, "100 points get you a free reward"],
	[99, "1 more for a free reward"],
	[100, "Enough for a free reward"],
	[250, "Enough for 2 free rewards"],
])("describePointsProgress describes a balance of %i as %s", (pointsBalance, expected) => {
	expect(describePointsProgress({ pointsBalance, pointsPerReward: 100 })).toBe(expected);
});

test.each([
	[{ source: "platform_run" }, "Run to La Esquina"],
	[{ source: "redemption", amount: -100 }, "Reward at La Esquina"],
	[{ source: "colleague_gift", amount: 3 }, "Thanks from Priya N."],
	[{ source: "colleague_gift", amount: -3 }, "You thanked Maya O."],
	[{ source: "colleague_gift", amount: 3, fromUserName: null }, "Thanks from a colleague"],
])("describePointsEntry titles %j as %s", (overrides, expected) => {
	const entry = buildPointsEntry({
		fromUserName: "Priya Nair",
		toUserName: "Maya Okafor",
		...overrides,
	});

	expect(describePointsEntry(entry).title).toBe(expected);
});
