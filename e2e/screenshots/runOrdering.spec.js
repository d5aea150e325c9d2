import { createCustomer } from "../setup/accounts";
import { getPayButton, openCheckout } from "../setup/checkout";
import { createRestaurant } from "../setup/restaurants";
import {
	acceptRun,
	cancelRun,
	joinRun,
	markRunReady,
	placeRunOrder,
	sendRun,
	startRun,
} from "../setup/runs";
import { createTeam } from "../setup/teams";
import { captureScreen } from "../support/captureScreen";
import { test as baseTest, expect } from "../support/fixtures";

const test = baseTest.extend({
	async openRun({ api }, provide) {
		const merchant = await createRestaurant(api);
		const runner = await createCustomer(api, { displayName: "Maya Okafor" });
		const member = await createCustomer(api);
		const team = await createTeam(runner, [member]);
		const run = await startRun(runner, team, merchant, { dropOffNote: "4th floor kitchen" });
		await provide({ merchant, runner, member, run });
	},
});

test.use({ isSeeded: false });

test("a member orders in a run until it is cancelled", async ({ openApp, openRun }) => {
	const { merchant, runner, member, run } = openRun;
	const page = await openApp(member, { path: null });
	await openCheckout(page, member, merchant, await joinRun(member, run));
	await expect(getPayButton(page)).toBeVisible();
	await captureScreen(page, "checkout-run-member");

	await page.getByRole("button", { name: "Add more" }).click();
	await expect(page.getByTestId("menu-list")).toBeVisible();
	await captureScreen(page, "restaurant-run");

	await page.getByRole("button", { name: "Search the menu" }).click();
	await captureScreen(page, "menu-search-run");

	await page.getByRole("button", { name: "Tonkotsu ramen" }).click();
	await captureScreen(page, "item-run");

	await page.getByRole("button", { name: "Close" }).click();
	await page.getByRole("button", { name: "View cart" }).click();
	await cancelRun(runner, run);
	await expect(page.getByText("This run has closed")).toBeVisible();
	await captureScreen(page, "checkout-run-closed");

	await page.getByRole("button", { name: "Order on my own" }).click();
	await page.getByRole("button", { name: "Add more" }).click();
	await expect(page.getByRole("button", { name: "Start run" })).toBeVisible();
	await captureScreen(page, "restaurant-run-left");
});

test("the runner's checkout", async ({ openApp, openRun: { merchant, runner, member, run } }) => {
	const page = await openApp(runner, { path: null });
	await openCheckout(page, runner, merchant, run);
	await expect(getPayButton(page)).toBeVisible();
	await captureScreen(page, "checkout-run-runner");

	await placeRunOrder(member, merchant, run);
	await page.goto(`/runs/${run.id}`);
	await expect(page.getByRole("button", { name: "Finish my order" })).toBeVisible();
	await captureScreen(page, "run-runner-unpaid-cart");
});

test("a member's order in a run", async ({ openApp, openRun }) => {
	const { merchant, runner, member, run } = openRun;
	await placeRunOrder(member, merchant, run);
	const page = await openApp(member, { path: "/orders" });
	await expect(page.getByText("Part of a team run")).toBeVisible();
	await captureScreen(page, "orders-run");

	await page.getByText("Order placed").click();
	await expect(page.getByRole("heading", { name: "Order placed" })).toBeVisible();
	await sendRun(runner, run);
	await acceptRun(merchant.owner, run);
	await markRunReady(merchant.owner, run);
	await expect(page.getByRole("heading", { name: "Ready for the runner" })).toBeVisible();
	await captureScreen(page, "order-status-run-ready");
});
