import { formatPrice } from "../../src/utils/formatPrice";
import {
	createGroupSearch,
	formatGroupSummary,
	formatParticipation,
} from "../../src/utils/spendReport";
import { buildSpendGroup, buildSpendReport } from "../factories/companySpend";

test.each([
	[1, 0, "1 order"],
	[1204, 21200, "1,204 orders · $212.00\u00A0bonus"],
	[0, 0, "Topped up plan orders"],
])(
	"formatGroupSummary formats %i orders and %i bonus cents",
	(orderCount, bonusCents, expected) => {
		const group = buildSpendGroup({ orderCount, bonusCents });

		expect(formatGroupSummary(group, (cents) => formatPrice(cents, "USD"))).toBe(expected);
	},
);

test.each([
	[4000, "2 of 4,000"],
	[1, "2"],
])("formatParticipation formats 2 people and %i members as %s", (memberCount, expected) => {
	const report = buildSpendReport({ people: [buildSpendGroup(), buildSpendGroup()] });

	expect(formatParticipation(report, memberCount)).toBe(expected);
});

test.each([" MARIN rosa ", "rm@"])("createGroupSearch finds a person by %j", (text) => {
	const expected = buildSpendGroup({ name: "Rosa Marín", detail: "rm@example.com" });

	expect(createGroupSearch([buildSpendGroup(), expected])(text)).toEqual([expected]);
});
