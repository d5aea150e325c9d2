import { signUp } from "../setup/accounts";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { interceptRoute } from "../support/network";
import {
	continueToStep,
	enterAddress,
	enterIdentity,
	RESTAURANT_POSITION,
} from "../support/setupWizard";

test.use({ isSeeded: false });

// The development server approves a restaurant as soon as it is submitted.
async function replaceApprovedWithPending(interception) {
	const response = await interception.fetch();
	const body = (await response.text()).replaceAll('"status":"approved"', '"status":"pending"');
	await interception.fulfill({ response, body });
}

test("restaurant wizard, up to the draft", async ({ api, openApp }) => {
	const page = await openApp(await signUp(api), { position: RESTAURANT_POSITION });
	await page.getByRole("button", { name: "Add your restaurant" }).click();
	await page.getByRole("button", { name: "Continue" }).click();
	await captureScreen(page, "setup-name-invalid");

	await enterIdentity(page);
	await captureScreen(page, "setup-name");

	await continueToStep(page, 2);
	await captureScreen(page, "setup-address-search");

	await enterAddress(page);
	await captureScreen(page, "setup-address");

	await continueToStep(page, 3);
	await page.getByRole("button", { name: "Friday" }).click();
	await page.getByRole("button", { name: "Add a shift" }).click();
	await page.getByRole("checkbox", { name: "Saturday" }).click();
	await captureScreen(page, "setup-hours-day");

	await page.getByRole("button", { name: "Done" }).click();
	await expect(page.getByText("Apply to these days")).toBeHidden();
	await captureScreen(page, "setup-hours");

	await page.getByRole("button", { name: "Time zone" }).click();
	await captureScreen(page, "setup-time-zone");

	await page.getByRole("radio", { name: "Los Angeles time" }).click();
	await continueToStep(page, 4);
	await page.getByLabel("Sales tax rate").fill("8,625");
	await captureScreen(page, "setup-ordering");

	await continueToStep(page, 5);
	await page.getByRole("switch", { name: "Offer a stamp card" }).click();
	await captureScreen(page, "setup-rewards");

	await page.getByRole("button", { name: "Finish later" }).click();
	await expect(page.getByText("Finish setting up Juniper Café")).toBeVisible();
	await captureScreen(page, "setup-draft");
});

test("restaurant wizard, from the draft", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { isDraft: true });
	const page = await openApp(owner);
	await page.getByRole("button", { name: "Continue setup" }).click();
	await continueToStep(page, 6);
	await captureScreen(page, "setup-photo");

	await continueToStep(page, 7);
	await captureScreen(page, "setup-menu");

	await continueToStep(page, 8);
	await captureScreen(page, "setup-preview");

	await page.getByRole("button", { name: "Submit my restaurant" }).click();
	await expect(page.getByText("Kumo Noodle Bar is live")).toBeVisible();
	await captureScreen(page, "setup-live");
});

test("a restaurant that is being reviewed", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { isDraft: true });
	const page = await openApp(owner);
	await interceptRoute(page, "GET /merchant/restaurants", replaceApprovedWithPending);
	await interceptRoute(page, "POST /merchant/restaurants/{id}/submit", replaceApprovedWithPending);
	await page.getByRole("button", { name: "Continue setup" }).click();
	for (const stepNumber of [6, 7, 8]) {
		await continueToStep(page, stepNumber);
	}
	await page.getByRole("button", { name: "Submit my restaurant" }).click();
	await expect(page.getByText("Kumo Noodle Bar is being reviewed")).toBeVisible();
	await captureScreen(page, "setup-pending");

	await page.getByRole("button", { name: "Go to your orders" }).click();
	await expect(page.getByText("We're reviewing your restaurant")).toBeVisible();
	await captureScreen(page, "queue-pending");

	await page.getByRole("tab", { name: "Settings" }).click();
	await captureScreen(page, "settings-pending");
});
