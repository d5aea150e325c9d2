import { aggregateLines, labelRunOrders } from "../../src/utils/queueRuns";
import { buildRunQueueEntry } from "../factories/merchantQueue";
import { buildOrderLine } from "../factories/orders";

test.each([
	[["Sam Rivera", "Sam Tran"], "Sam R., Sam T."],
	[["Sam Rivera", "sam ruiz", "Jon Park"], "Sam Rivera, sam ruiz, Jon P."],
	[["Sam", "Sam"], "Sam (1), Sam (2)"],
])("labelRunOrders labels %j as %s", (customerNames, expected) => {
	const runOrders = labelRunOrders(buildRunQueueEntry({ customerNames }));

	expect(runOrders.map(({ label }) => label).join(", ")).toBe(expected);
});

test("aggregateLines sums each menu item across orders, largest quantity first", () => {
	const ramenLine = buildOrderLine();
	const gyozaLine = buildOrderLine({ name: "Gyoza", quantity: 2 });

	expect(aggregateLines([{ lines: [ramenLine, gyozaLine] }, { lines: [gyozaLine] }])).toMatchObject(
		[
			{ name: "Gyoza", quantity: 4 },
			{ name: "Tonkotsu ramen", quantity: 1 },
		],
	);
});
