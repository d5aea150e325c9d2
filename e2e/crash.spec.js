import { openCrashedApp } from "./setup/crash";
import { SEED_PLACE } from "./setup/places";
import { expect, test } from "./support/fixtures";

test("Start again replaces the cached response that crashed Home", async ({ api, openApp }) => {
	const page = await openCrashedApp({ api, openApp }, { place: SEED_PLACE });

	await page.getByRole("button", { name: "Start again" }).click();

	await expect(page.getByTestId("restaurant-card").first()).toBeVisible();
});
