import { signUp } from "../setup/accounts";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { disconnectRoute, holdRoute } from "../support/network";

test("places setup", async ({ api, openApp }) => {
	const page = await openApp(await signUp(api));
	const addressField = page.getByLabel("Work address");
	await expect(addressField).toBeVisible();
	await captureScreen(page, "places-setup");

	await page.getByRole("button", { name: "Use my current location" }).click();
	await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
	await captureScreen(page, "places-setup-location-refused");

	const releaseRoute = await holdRoute(page, "GET /geocode");
	await addressField.fill("zzqx");
	await captureScreen(page, "places-setup-searching");

	releaseRoute();
	await expect(page.getByText("We can't find that address")).toBeVisible();
	await captureScreen(page, "places-setup-no-match");

	await addressField.fill("12 Juniper Lane 94105");
	await expect(page.getByText("Approximate").first()).toBeVisible();
	await captureScreen(page, "places-setup-approximate");

	await page.getByText("Approximate").first().click();
	await captureScreen(page, "places-setup-chosen-approximate");

	await page.getByRole("button", { name: "Change" }).click();
	await addressField.fill("415 m");
	const suggestion = page.getByRole("button", { name: "415 Mission St" });
	await expect(suggestion).toBeVisible();
	await captureScreen(page, "places-setup-suggestions");

	await suggestion.click();
	await captureScreen(page, "places-setup-chosen");

	await disconnectRoute(page, "PUT /account/places/{kind}");
	await page.getByRole("button", { name: "Show places nearby" }).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "places-setup-failed");
});
