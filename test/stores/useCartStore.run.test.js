import { useCartStore } from "../../src/stores/useCartStore";
import { buildOrderLine } from "../factories/orders";
import { buildRun } from "../factories/runs";
import { restartCartStore } from "../support/restartCartStore";

const RUN = buildRun();
const OTHER_RESTAURANT = { id: "tide", name: "Tide" };
const LINE = buildOrderLine();
const REORDER = { lines: [LINE], unavailableLines: [] };

const getCart = useCartStore.getState;

test("attachRun keeps the lines of the run's restaurant", () => {
	getCart().addLine(RUN.restaurant, LINE);

	getCart().attachRun(RUN);

	expect(getCart()).toMatchObject({ run: { id: RUN.id }, lines: [LINE] });
});

test("attachRun drops the pickup time", () => {
	getCart().addLine(RUN.restaurant, LINE);
	getCart().setPickupAt(RUN.cutoffAt);

	getCart().attachRun(RUN);

	expect(getCart().pickupAt).toBeNull();
});

test("attachRun discards another restaurant's lines", () => {
	getCart().addLine(OTHER_RESTAURANT, LINE);

	getCart().attachRun(RUN);

	expect(getCart().lines).toEqual([]);
});

test("attachRun keeps the order id of a submitted cart that it empties", () => {
	getCart().addLine(OTHER_RESTAURANT, LINE);
	getCart().markSubmitted();
	const { orderId } = getCart();

	getCart().attachRun(RUN);

	expect(getCart()).toMatchObject({ lines: [], orderId });
});

describe("a cart in a run", () => {
	beforeEach(() => {
		getCart().attachRun(RUN);
		getCart().addLine(RUN.restaurant, LINE);
	});

	test("keeps the run when its last line is removed", () => {
		getCart().setLineQuantity(getCart().lines[0].key, 0);

		expect(getCart().run.id).toBe(RUN.id);
	});

	test("keeps the run after a restart", async () => {
		await restartCartStore();

		expect(getCart().run.id).toBe(RUN.id);
	});

	test("drops the run after a restart without lines", async () => {
		getCart().setLineQuantity(getCart().lines[0].key, 0);

		await restartCartStore();

		expect(getCart().run).toBeNull();
	});

	test("drops the run for a line of another restaurant", () => {
		getCart().addLine(OTHER_RESTAURANT, LINE);

		expect(getCart().run).toBeNull();
	});

	test("drops the run when an ordinary reorder replaces it", () => {
		getCart().replaceCart(RUN.restaurant, REORDER);

		expect(getCart().run).toBeNull();
	});

	test("doesn't repeat its lines in addReorder", () => {
		getCart().addReorder(RUN.restaurant, REORDER);

		expect(getCart().lines).toMatchObject([{ quantity: 1 }]);
	});
});
