import { expect } from "./fixtures";

export const RESTAURANT_POSITION = { lat: 37.8037, lng: -122.2699 };

/** Presses Continue and waits for the step with the 1-based `stepNumber`. */
export async function continueToStep(page, stepNumber) {
	await page.getByRole("button", { name: "Continue", exact: true }).click();
	await expect(page.getByText(`Step ${stepNumber} of 8`, { exact: true })).toBeVisible();
}

export async function enterIdentity(page) {
	await page.getByLabel("Restaurant name").fill("Juniper Café");
	await page.getByRole("checkbox", { name: "Coffee" }).click();
	await page.getByRole("checkbox", { name: "Bakery" }).click();
}

/** Requires a page opened with a `position`. */
export async function enterAddress(page) {
	await page.getByRole("button", { name: "Use my current location" }).click();
	await page.getByLabel("Street address").fill("388 14th St, Oakland");
}
