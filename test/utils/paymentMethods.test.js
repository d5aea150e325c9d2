import {
	describeWallet,
	findCheckoutPaymentMethod,
	formatCardDetails,
	getCardDeletionMessage,
	isCardExpired,
	replacePaymentMethod,
} from "../../src/utils/paymentMethods";
import { buildPaymentMethod } from "../factories/wallet";

test.each([
	[4, "2030-04-30T23:59:59", false],
	[4, "2030-05-01T00:00:00", true],
	[12, "2030-12-31T23:59:59", false],
	[12, "2031-01-01T00:00:00", true],
])("isCardExpired for month %i of 2030 at %s is %s", (expMonth, now, expected) => {
	expect(isCardExpired({ expMonth, expYear: 2030 }, new Date(now))).toBe(expected);
});

test.each([
	[2099, "Personal · Expires 04/99"],
	[2024, "Personal · Expired 04/24"],
])("formatCardDetails for expYear %i returns %s", (expYear, expected) => {
	expect(formatCardDetails(buildPaymentMethod({ expMonth: 4, expYear }))).toBe(expected);
});

test.each([
	[{ isDefault: true }, [false, true]],
	[{ label: "company" }, [true, false]],
])("replacePaymentMethod with %j on the second card leaves one default", (changes, expected) => {
	const paymentMethods = [buildPaymentMethod(), buildPaymentMethod({ isDefault: false })];

	const result = replacePaymentMethod(paymentMethods, { ...paymentMethods[1], ...changes });

	expect(result.map(({ isDefault }) => isDefault)).toEqual(expected);
});

test.each([
	[true, 1, "your only card"],
	[true, 2, "checkout will ask which card"],
	[false, 2, "add it again"],
])(
	"getCardDeletionMessage with isDefault=%s and %i cards says %s",
	(isDefault, cardCount, expected) => {
		expect(getCardDeletionMessage({ isDefault }, cardCount)).toContain(expected);
	},
);

test("findCheckoutPaymentMethod returns no card when the default card has expired", () => {
	const paymentMethods = [
		buildPaymentMethod({ expYear: 2024 }),
		buildPaymentMethod({ isDefault: false }),
	];

	expect(findCheckoutPaymentMethod(paymentMethods, null)).toBeUndefined();
});

test("findCheckoutPaymentMethod returns no card when the selected card has expired", () => {
	const expiredMethod = buildPaymentMethod({ expYear: 2024, isDefault: false });
	const paymentMethods = [buildPaymentMethod(), expiredMethod];

	expect(findCheckoutPaymentMethod(paymentMethods, expiredMethod.id)).toBeUndefined();
});

test.each([
	["not loaded", undefined, "Your cards"],
	["empty", [], "Add a card"],
	["without a default", [buildPaymentMethod({ isDefault: false })], "No default card"],
	["ready to pay", [buildPaymentMethod()], "Visa ····\u00A04242"],
])("describeWallet summarizes a wallet that is %s", (_, paymentMethods, expected) => {
	expect(describeWallet(paymentMethods)).toBe(expected);
});
