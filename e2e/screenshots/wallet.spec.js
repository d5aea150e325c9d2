import { createCustomer } from "../setup/accounts";
import { addCard, dragCardLeft } from "../setup/wallet";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { enableAirplaneMode, failRoute, holdRoute } from "../support/network";

test("wallet", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	await addCard(customer, { brand: "American Express", last4: "0005", label: "company" });
	await addCard(customer, { brand: "Mastercard", last4: "4444", expMonth: 4, expYear: 2024 });
	const page = await openApp(customer, { path: "/wallet" });
	await expect(page.getByText("Expired 04/24")).toBeVisible();
	await captureScreen(page, "wallet");

	await dragCardLeft(page, "4242");
	await captureScreen(page, "wallet-swipe");

	await page.mouse.up();
	await expect(page.getByRole("button", { name: "Delete card" })).toBeVisible();
	await captureScreen(page, "wallet-delete");

	await page.getByRole("button", { name: "Delete card" }).click();
	await expect(page.getByText("You have no default card")).toBeVisible();
	await captureScreen(page, "wallet-no-default");

	await failRoute(page, "PATCH /payment-methods/{id}");
	await page.getByRole("button", { name: "Set default" }).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "wallet-save-failed");

	await page.getByRole("alert").waitFor({ state: "hidden" });
	await enableAirplaneMode(page);
	await expect(page.getByRole("button", { name: "Add card" })).toBeDisabled();
	await captureScreen(page, "wallet-offline");
});

test("wallet loading, failed and empty", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api, { hasCard: false }), { path: null });
	const restoreRoute = await failRoute(page, "GET /payment-methods");
	const releaseRoute = await holdRoute(page, "GET /payment-methods");
	await page.goto("/wallet");
	await expect(page.getByRole("button", { name: "Add card" })).toBeVisible();
	await captureScreen(page, "wallet-loading");

	releaseRoute();
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "wallet-failed");

	await restoreRoute();
	await page.getByRole("button", { name: "Try again" }).click();
	await expect(page.getByText("No cards yet")).toBeVisible();
	await captureScreen(page, "wallet-empty");
});
