import { createCustomer } from "../setup/accounts";
import { SEED_PLACE } from "../setup/places";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

test("search", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api, { place: SEED_PLACE }), { path: "/search" });
	const searchField = page.getByRole("textbox", { name: "Search" });
	const firstResult = page.getByTestId("search-result").first();
	await expect(firstResult).toBeVisible();
	await captureScreen(page, "search");

	await searchField.fill("chicken");
	await expect(firstResult).toContainText("$");
	await captureScreen(page, "search-results");

	await page.getByRole("button", { name: "Cuisine", exact: true }).click();
	await captureScreen(page, "search-cuisines");
	await page.getByRole("button", { name: "Any cuisine" }).click();
	await expect(page.getByText("What do you fancy?")).toBeHidden();

	await searchField.fill("pierogi");
	await expect(page.getByText("No places match — widen the area")).toBeVisible();
	await captureScreen(page, "search-empty");

	await holdRoute(page, "GET /restaurants");
	await searchField.fill("ramen");
	await expect(page.getByLabel("Loading")).toBeVisible();
	await captureScreen(page, "search-loading");

	await failRoute(page, "GET /restaurants");
	await searchField.fill("tacos");
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "search-failed");
});
