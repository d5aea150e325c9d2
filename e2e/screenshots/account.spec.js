import { createCustomer } from "../setup/accounts";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("account and edit place", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: "/account" });
	await expect(page.getByText("Saved places")).toBeVisible();
	await captureScreen(page, "account");

	await page.getByRole("button", { name: "Sign out" }).click();
	await captureScreen(page, "account-sign-out");

	await page.getByRole("button", { name: "Stay signed in" }).click();
	await page.getByRole("button", { name: "Work" }).click();
	await captureScreen(page, "edit-place");

	await page.getByRole("button", { name: "Remove" }).click();
	await captureScreen(page, "edit-place-remove");
});

test("account of staff with a long name", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { menu: [] });
	await owner.api.patch("/account", { displayName: "Maria Fernanda Castellanos-Whitfield" });
	const page = await openApp(owner, { path: "/account" });
	await expect(page.getByText("Switch to your restaurant")).toBeVisible();

	await captureScreen(page, "account-staff");
});
