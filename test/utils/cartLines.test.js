import { areLinesEquivalent, subtractLines } from "../../src/utils/cartLines";
import { buildOrderLine } from "../factories/orders";

const LINE = buildOrderLine({ chosenOptions: ["large", "egg"] });

function buildLines(quantities) {
	return quantities.map((quantity) => ({ ...LINE, quantity }));
}

test.each([
	[[3], [1], [2]],
	[[1], [3], []],
	[[18, 5], [18, 3], [2]],
])("subtractLines of quantities %j less %j leaves %j", (quantities, subtracted, expected) => {
	expect(subtractLines(buildLines(quantities), buildLines(subtracted))).toEqual(
		buildLines(expected),
	);
});

test.each([
	[true, "price", { unitPriceCents: 1 }],
	[true, "option order", { chosenOptions: ["egg", "large"] }],
	[false, "quantity", { quantity: 2 }],
	[false, "note", { note: "No sesame" }],
])("areLinesEquivalent is %s for another %s", (expected, _, overrides) => {
	expect(areLinesEquivalent([LINE], [{ ...LINE, ...overrides }])).toBe(expected);
});
