import { listReceiptDetails } from "../../src/utils/listReceiptDetails";
import { buildOrder } from "../factories/orders";

const INSTANT = "2027-03-02T03:30:00Z";

test.each([
	["acceptedAt", "Date"],
	["refundedAt", "Refunded"],
])("listReceiptDetails formats %s in the restaurant's zone", (field, label) => {
	const order = buildOrder({ state: "collected", [field]: INSTANT });

	expect(listReceiptDetails(order)).toContainEqual({ label, value: "Mar 1, 2027, 7:30\u00A0pm" });
});

test("listReceiptDetails omits the card of an order that has none", () => {
	const details = listReceiptDetails(buildOrder({ state: "collected", card: null }));

	expect(details.map(({ label }) => label)).toEqual(["Date", "Order"]);
});
