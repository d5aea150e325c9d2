import { formatPrice } from "../../src/utils/formatPrice";
import { buildIncentiveExample, formatIncentiveEnd } from "../../src/utils/incentiveMessages";

test.each([
	["2027-01-09", "Ends tonight"],
	["2027-01-10", "Last day: Tomorrow"],
	["2027-01-31", "Last day: Sun, Jan 31"],
	["2028-01-31", "Last day: Jan 31, 2028"],
])("formatIncentiveEnd formats %s as %j", (endsAt, expected) => {
	expect(formatIncentiveEnd(endsAt, "2027-01-09")).toBe(expected);
});

test("buildIncentiveExample states what the balance buys and what the company pays", () => {
	const incentive = { restaurantName: "Forno", bonusPercent: 33, endsAt: "2027-01-31" };

	expect(
		buildIncentiveExample(incentive, (amountCents) => formatPrice(amountCents, "USD")),
	).toEqual({
		title: "$10.00 of credit buys $13.30",
		message:
			"Until the end of Jan 31, a $13.30 order at Forno takes only $10.00 of someone's credit. " +
			"Your company pays the full $13.30, including the $3.30 bonus.",
	});
});
