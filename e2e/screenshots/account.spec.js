import { createCustomer } from "../setup/accounts";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute } from "../support/network";

test("account and edit place", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: "/account" });
	await expect(page.getByText("Saved places")).toBeVisible();
	await captureScreen(page, "account");

	await page.getByRole("button", { name: "Sign out" }).click();
	await captureScreen(page, "account-sign-out");

	await page.getByRole("button", { name: "Stay signed in" }).click();
	await page.getByRole("button", { name: /^Work/ }).click();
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

	await page.getByRole("button", { name: "Request data deletion" }).click();
	await captureScreen(page, "data-deletion-staff");
});

test("profile, notifications and data deletion", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), {
		path: "/account",
		pushPermission: "refused",
	});
	await page.getByRole("button", { name: "Sam Rivera" }).click();
	await captureScreen(page, "edit-profile");

	await page.getByLabel("Your name").clear();
	await page.getByRole("button", { name: "Save" }).click();
	await captureScreen(page, "edit-profile-invalid");

	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("button", { name: "Discard" }).click();
	await page.getByRole("button", { name: "Notifications" }).click();
	await captureScreen(page, "notifications-blocked");

	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("button", { name: "Request data deletion" }).scrollIntoViewIfNeeded();
	await captureScreen(page, "account-settings");

	await page.getByRole("button", { name: "Request data deletion" }).click();
	await captureScreen(page, "data-deletion");

	await page.getByRole("button", { name: "Delete my data" }).click();
	await captureScreen(page, "data-deletion-confirm");

	const restoreRoute = await failRoute(page, "POST /account/deletion");
	await page.getByRole("button", { name: "Yes, delete my account" }).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "data-deletion-failed");

	await restoreRoute();
	await page.getByRole("button", { name: "Yes, delete my account" }).click();
	await expect(page.getByText("We're deleting your data")).toBeVisible();
	await captureScreen(page, "data-deletion-requested");
});

test("notifications before and after the permission", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), {
		path: "/account/notifications",
		pushPermission: "undetermined",
	});
	await expect(page.getByText("Not turned on yet")).toBeVisible();
	await captureScreen(page, "notifications-undetermined");

	await page.getByRole("button", { name: "Turn on notifications" }).click();
	await captureScreen(page, "notifications");
});
