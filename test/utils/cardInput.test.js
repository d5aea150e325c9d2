import {
	formatCardNumber,
	formatExpiry,
	padCardNumber,
	parseCard,
	validateCvc,
	validateExpiry,
} from "../../src/utils/cardInput";

test.each([
	["4242", "4242"],
	["42424", "4242 4"],
	["4242-4242-4242-4242", "4242 4242 4242 4242"],
	["378282246310005", "3782 822463 10005"],
	["55555555555544449", "5555 5555 5555 4444"],
])("formatCardNumber formats %s as %s", (text, expected) => {
	expect(formatCardNumber(text)).toBe(expected);
});

test.each([
	["", "•••• •••• •••• ••••"],
	["3782 8", "3782 8••••• •••••"],
])("padCardNumber pads “%s” to its brand's length", (number, expected) => {
	expect(padCardNumber(number)).toBe(expected);
});

test.each([
	["1", "1"],
	["4", "04"],
	["1/", "01"],
	["12/", "12"],
	["130", "01/30"],
	["1230", "12/30"],
	["12/305", "12/30"],
	["04/203", "04/203"],
	["4/2030", "04/30"],
])("formatExpiry formats %s as %s", (text, expected) => {
	expect(formatExpiry(text)).toBe(expected);
});

test.each([
	["04/3", "Enter the month and year"],
	["04/21", "Check the expiry date"],
	["00/40", "Check the expiry date"],
])("validateExpiry refuses %s", (expiry, expected) => {
	expect(validateExpiry(expiry)).toBe(expected);
});

test.each([
	["4242 4242 4242 4242", true],
	["3782 822463 10005", "Enter the 4-digit code"],
])("validateCvc checks three digits against the brand of %s", (number, expected) => {
	expect(validateCvc("123", { number })).toBe(expected);
});

test("parseCard returns the digits and a four-digit year", () => {
	const card = parseCard({ number: "4242 4242 4242 4242", expiry: "04/30", cvc: "012" });

	expect(card).toEqual({ number: "4242424242424242", expMonth: 4, expYear: 2030, cvc: "012" });
});
