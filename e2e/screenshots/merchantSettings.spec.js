import { pauseOrders } from "../setup/merchantQueue";
import { createOwnedRestaurant, createRestaurant } from "../setup/restaurants";
import { addStaffMember } from "../setup/staff";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { failRoute } from "../support/network";

const SETTINGS_PATH = "/merchant/settings";
const LONG_NAME = "Grandma Giuseppina's Wood-Fired Trattoria and Neighborhood Delicatessen";

test.use({ isSeeded: false });

function pressRow(page, title) {
	return page.getByRole("button", { name: title }).click();
}

test("settings of an owner", async ({ api, openApp }) => {
	const nextYear = new Date().getFullYear() + 1;
	const closedDates = ["07-04", "12-24", "12-25"].map((monthDay) => `${nextYear}-${monthDay}`);
	const { owner } = await createRestaurant(api, { closedDates, slotCapacity: 5 });
	const page = await openApp(owner, { path: SETTINGS_PATH });
	await expect(page.getByText("Availability")).toBeVisible();
	await captureScreen(page, "settings");

	await page.getByRole("button", { name: "Switch to ordering" }).scrollIntoViewIfNeeded();
	await captureScreen(page, "settings-end");

	await pressRow(page, "Closed dates");
	await captureScreen(page, "settings-closed-dates");

	await getButton(page, "Back").click();
	await pressRow(page, "Orders per slot");
	await captureScreen(page, "settings-capacity");

	await getButton(page, "Back").click();
	await pressRow(page, "Cover photo");
	await captureScreen(page, "settings-cover-photo");
});

test("settings, first closure and failed save", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { loyaltyEnabled: true });
	const page = await openApp(owner, { path: SETTINGS_PATH });
	await pressRow(page, "Closed dates");
	await captureScreen(page, "settings-closed-dates-empty");

	await getButton(page, "Add closed dates").click();
	await captureScreen(page, "settings-add-closure");

	await getButton(page, "Close").click();
	await getButton(page, "Back").click();
	await pressRow(page, "Stamps and points");
	await captureScreen(page, "settings-rewards");

	await failRoute(page, "PATCH /merchant/restaurants/{id}");
	await getButton(page, "Save changes").click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "settings-save-failed");
});

test("settings with two restaurants and a long name", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { name: LONG_NAME, acceptingOrders: false });
	await createOwnedRestaurant(owner, { isDraft: true });
	const page = await openApp(owner, { path: SETTINGS_PATH });
	await expect(page.getByText("Switch restaurant")).toBeVisible();
	await captureScreen(page, "settings-two-restaurants");
});

test("settings of a staff member during a pause", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api);
	await pauseOrders(merchant);
	const member = await addStaffMember(merchant);
	const page = await openApp(member, { path: SETTINGS_PATH });
	await expect(page.getByText("Leave this restaurant")).toBeVisible();
	await captureScreen(page, "settings-staff");

	await pressRow(page, "Leave this restaurant");
	await captureScreen(page, "settings-leave");
});
