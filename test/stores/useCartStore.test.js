import { selectSubtotalCents, useCartStore } from "../../src/stores/useCartStore";
import { buildOrderLine } from "../factories/orders";
import { restartCartStore } from "../support/restartCartStore";

const RESTAURANT = { id: "kumo", name: "Kumo Noodle Bar" };
const LINE = buildOrderLine({ chosenOptions: ["large", "egg"], unitPriceCents: 1050 });

const getCart = useCartStore.getState;

function addLine(overrides) {
	getCart().addLine(RESTAURANT, { ...LINE, ...overrides });
}

function getQuantities() {
	return getCart().lines.map((line) => line.quantity);
}

test("addLine merges an identical line, whatever the order of its options", () => {
	addLine();

	addLine({ chosenOptions: ["egg", "large"], note: " ", quantity: 2 });

	expect(getQuantities()).toEqual([3]);
});

test.each([
	["options", { chosenOptions: ["large"] }],
	["note", { note: "No sesame" }],
	["menu item", { menuItemId: "udon" }],
])("addLine keeps a line separate that differs in its %s", (_, overrides) => {
	addLine();

	addLine(overrides);

	expect(getQuantities()).toEqual([1, 1]);
});

test("addLine starts a second line when the merged quantity would exceed 20", () => {
	addLine({ quantity: 18 });

	addLine({ quantity: 3 });

	expect(getQuantities()).toEqual([18, 3]);
});

test("addLine replaces the cart of another restaurant", () => {
	const otherRestaurant = { id: "tide", name: "Tide" };
	addLine({ quantity: 2 });

	getCart().addLine(otherRestaurant, buildOrderLine({ name: "Salmon roll" }));

	expect(getCart()).toMatchObject({
		restaurant: otherRestaurant,
		lines: [{ name: "Salmon roll" }],
	});
});

test("replaceLine merges a line that has become identical to another", () => {
	addLine();
	addLine({ note: "No sesame" });

	getCart().replaceLine(getCart().lines[1].key, LINE);

	expect(getQuantities()).toEqual([2]);
});

test("setLineQuantity keeps the identity of the other lines", () => {
	addLine();
	addLine({ note: "No sesame" });
	const [firstLine, secondLine] = getCart().lines;

	getCart().setLineQuantity(secondLine.key, 5);

	expect(getCart().lines[0]).toBe(firstLine);
});

test("setLineQuantity to 0 on the last line empties the cart", () => {
	addLine();

	getCart().setLineQuantity(getCart().lines[0].key, 0);

	expect(getCart()).toMatchObject({ restaurant: null, lines: [], orderId: null });
});

test("the order id is unchanged by an edit", () => {
	addLine();
	const { orderId } = getCart();

	addLine({ note: "No sesame" });

	expect(getCart().orderId).toBe(orderId);
});

test("the next cart has a new order id", () => {
	addLine();
	const { orderId } = getCart();
	getCart().clearCart();

	addLine();

	expect(getCart().orderId).not.toBe(orderId);
});

test.each([
	["emptied", () => getCart().setLineQuantity(getCart().lines[0].key, 0)],
	["replaced", () => getCart().addLine({ id: "tide", name: "Tide" }, LINE)],
])("a submitted order id is kept when the cart is %s and rebuilt", (_, discardLines) => {
	addLine();
	getCart().markSubmitted();
	const { orderId } = getCart();

	discardLines();
	addLine();

	expect(getCart()).toMatchObject({ orderId, isSubmitted: true });
});

test("removeOrderedLines keeps the other lines under a new order id", () => {
	addLine({ quantity: 3 });
	const { orderId } = getCart();

	getCart().removeOrderedLines([LINE]);

	expect(getQuantities()).toEqual([2]);
	expect(getCart().orderId).not.toBe(orderId);
});

test("rehydrate restores the lines, the order id and the pickup code", async () => {
	addLine();
	const { lines, orderId, pickupCode } = getCart();

	await restartCartStore();

	expect(getCart()).toMatchObject({ lines, orderId, pickupCode });
});

test("selectSubtotalCents sums quantity times unit price over the lines", () => {
	addLine({ quantity: 3 });
	addLine({ note: "No sesame" });

	expect(selectSubtotalCents(getCart())).toBe(4200);
});

test("replaceCart turns off the previous cart's stamp reward", () => {
	addLine();
	getCart().setShouldUseStampReward(true);

	getCart().replaceCart(RESTAURANT, { lines: [LINE], unavailableLines: [] });

	expect(getCart().shouldUseStampReward).toBe(false);
});

test("replaceCart keeps a submitted order id", () => {
	addLine();
	getCart().markSubmitted();
	const { orderId } = getCart();

	getCart().replaceCart(RESTAURANT, { lines: [LINE], unavailableLines: [] });

	expect(getCart()).toMatchObject({ orderId, isSubmitted: true });
});

test("addLine removes its menu item from unavailableLines", () => {
	const unavailableLines = [{ ...LINE, reason: "options_changed" }];
	getCart().replaceCart(RESTAURANT, { lines: [buildOrderLine()], unavailableLines });

	addLine();

	expect(getCart().unavailableLines).toEqual([]);
});
