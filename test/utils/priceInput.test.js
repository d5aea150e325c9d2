import { formatPrice } from "../../src/utils/formatPrice";
import { findPriceError, formatPriceInput, parsePriceInput } from "../../src/utils/priceInput";

const formatDollars = (amountCents) => formatPrice(amountCents, "USD");

test.each([
	["12", 1200],
	["12.5", 1250],
	["12,50", 1250],
	["12.", 1200],
	[".05", 5],
	["19.99", 1999],
	[" $12.50 ", 1250],
	["0", 0],
	[" ", null],
])("parsePriceInput converts %j to %p", (text, expectedCents) => {
	expect(parsePriceInput(text)).toBe(expectedCents);
});

test.each(["12,500", "12.505", "1.2.3", "-5", "1e3", ".", "ten"])(
	"parsePriceInput returns NaN for %j",
	(text) => {
		expect(parsePriceInput(text)).toBeNaN();
	},
);

test.each([
	[1250, "12.50"],
	[120_005, "1200.05"],
	[null, ""],
])("formatPriceInput converts %p to %j", (amountCents, expectedText) => {
	expect(formatPriceInput(amountCents)).toBe(expectedText);
});

test.each([
	[null, false, "Enter an amount"],
	[null, true, undefined],
	[NaN, true, "Write it like 12.50 or 1200, with no thousands separator"],
	[0, true, "Enter $0.01 or more"],
	[1, false, undefined],
	[5000, false, undefined],
	[5001, false, "Enter $50.00 or less"],
])("findPriceError for %p with isOptional=%p returns %p", (amountCents, isOptional, expected) => {
	expect(
		findPriceError(amountCents, { minCents: 1, maxCents: 5000, isOptional }, formatDollars),
	).toBe(expected);
});
