import { getCreditToast, getDefaultExpiryDate } from "../../src/utils/creditGrants";
import { formatPrice } from "../../src/utils/formatPrice";
import { buildCreditGrant } from "../factories/companyPeople";

test("getDefaultExpiryDate returns the date 30 days after today", () => {
	expect(getDefaultExpiryDate("2026-12-15")).toBe("2027-01-14");
});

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
