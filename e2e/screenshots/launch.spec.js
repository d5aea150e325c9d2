import { createCustomer } from "../setup/accounts";
import { openCrashedApp } from "../setup/crash";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { disconnectRoute, holdRoute } from "../support/network";

test("launch, loading", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: null });
	await holdRoute(page, "GET /account");
	await page.goto("/");
	await expect(page.getByLabel("Loading")).toBeVisible();

	await captureScreen(page, "launch-loading");
});

test("launch, failed", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: null });
	await disconnectRoute(page, "GET /account");
	await page.goto("/");
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();

	await captureScreen(page, "launch-failed");
});

test("crash", async ({ api, openApp }) => {
	const page = await openCrashedApp({ api, openApp });

	await captureScreen(page, "crash");
});
