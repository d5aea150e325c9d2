import {
	describeGrantRecipients,
	describeRecipients,
	getCreditToast,
	getDefaultExpiryDate,
} from "../../src/utils/creditGrants";
import { formatPrice } from "../../src/utils/formatPrice";
import { buildCreditGrant } from "../factories/companyPeople";

test("getDefaultExpiryDate returns the date 30 days after today", () => {
	expect(getDefaultExpiryDate("2026-12-15")).toBe("2027-01-14");
});

test.each([
	[null, "for everyone at Northwind"],
	[[{ displayName: "Jon" }], "for Jon"],
	[[{ displayName: "Jon" }, { displayName: "Maya" }], "each for Jon and Maya"],
])("describeRecipients describes %j as %j", (members, expected) => {
	expect(describeRecipients(members, { name: "Northwind" })).toBe(expected);
});

test.each([
	[["Jon"], 1, "Jon"],
	[["Jon", "Kim", "Maya"], 9, "Jon, Kim, Maya and 6 more"],
	[[], 1, "1 person"],
])(
	"describeGrantRecipients describes %j out of %i as %j",
	(recipientNames, recipientCount, expected) => {
		expect(describeGrantRecipients({ recipientNames, recipientCount })).toBe(expected);
	},
);

test("getCreditToast describes the stored grant if the request differs from it", () => {
	const grant = buildCreditGrant({ amountCents: 2000 });

	const toast = getCreditToast(grant, { ...grant, amountCents: 500 }, (cents) =>
		formatPrice(cents, "USD"),
	);

	expect(toast).toMatchObject({
		title: "$20.00 given to 1 person",
		message: expect.stringContaining("earlier try"),
	});
});

test("getCreditToast says that each of several recipients gets the amount", () => {
	const grant = buildCreditGrant({ amountCents: 2500, recipientCount: 2 });

	const toast = getCreditToast(grant, grant, (cents) => formatPrice(cents, "USD"));

	expect(toast.title).toBe("$25.00 each for 2 people");
});
