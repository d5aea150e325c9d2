import { createCustomer } from "../setup/accounts";
import { acceptOrder } from "../setup/merchantQueue";
import { buildCartLine } from "../setup/orders";
import { createSentRun } from "../setup/queuedRuns";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const THIRTY_NAMES = ["Ana", "Jon", "Lena", "Priya", "Sam", "Theo"].flatMap((firstName) =>
	["Brandt", "Fischer", "Nair", "Rivera", "Ruiz"].map((lastName) => `${firstName} ${lastName}`),
);

async function openQueueWithRun(api, openApp, displayNames) {
	const merchant = await createRestaurant(api);
	const runner = await createCustomer(api, { displayName: "Maya Okafor" });
	const members = [];
	for (const displayName of displayNames) {
		members.push(await createCustomer(api, { displayName }));
	}
	const [ramen, gyoza] = merchant.menuItems;
	const { orders } = await createSentRun(runner, members, merchant, (index) => ({
		lines: [
			index % 2 === 0
				? buildCartLine(gyoza, { quantity: 2 })
				: buildCartLine(ramen, { note: index % 10 === 1 ? "No sesame please, allergy" : "" }),
		],
	}));
	const page = await openApp(merchant.owner, { pushPermission: "refused" });
	await expect(page.getByText("Maya O. collects")).toBeVisible();
	return { page, merchant, members, orders };
}

test("merchant queue, with a run", async ({ api, openApp }) => {
	const displayNames = ["Jon Park", "Sam Rivera", "Sam Ruiz"];
	const { page, merchant, members, orders } = await openQueueWithRun(api, openApp, displayNames);
	await captureScreen(page, "queue-run");

	await page.getByRole("button", { name: "Reject the bag for Jon P." }).click();
	await captureScreen(page, "queue-run-reject-order");
	await page.getByRole("button", { name: "Close" }).click();

	await members[0].api.post(`/orders/${orders[0].id}/cancel`);
	await expect(page.getByRole("alert")).toContainText("Jon P.");
	await captureScreen(page, "queue-run-order-cancelled");
	await page.getByRole("button", { name: "Got it" }).click();

	await acceptOrder(merchant.owner, orders[1]);
	await expect(page.getByText("Still to accept")).toBeVisible();
	await captureScreen(page, "queue-run-partly-accepted");
});

test("merchant queue, with a run of 30 orders", async ({ api, openApp }) => {
	const { page } = await openQueueWithRun(api, openApp, THIRTY_NAMES);
	await captureScreen(page, "queue-run-large");

	await page.getByRole("button", { name: "Accept all" }).click();
	await page.getByRole("tab", { name: "Preparing 1" }).click();
	await page.getByRole("button", { name: "Show all 30 bags" }).click();
	await captureScreen(page, "queue-run-large-expanded");
});
