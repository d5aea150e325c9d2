import { formatPrice } from "../../src/utils/formatPrice";

test.each([
	[1450, "USD", "$14.50"],
	[0, "USD", "$0.00"],
	[123_456, "USD", "$1,234.56"],
	[-800, "USD", "−$8.00"],
	[350, "EUR", "€3.50"],
])("formatPrice formats %d cents in %s as %s", (amountCents, currency, expected) => {
	expect(formatPrice(amountCents, currency)).toBe(expected);
});
