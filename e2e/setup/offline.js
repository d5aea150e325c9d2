import { createRestaurant } from "./restaurants";

/** Out of range of the restaurants of other tests, which share the worker's server. */
export const ISOLATED_PLACE = {
	address: "100 Santa Rosa Ave, Santa Rosa, CA 95404",
	lat: 38.438,
	lng: -122.712,
};

export function createIsolatedRestaurant(api, overrides) {
	return createRestaurant(api, { lat: 38.439, lng: -122.709, ...overrides });
}

/** Returns the focused screen's banner. The screens below it stay mounted with their own. */
export function getOfflineBanner(page) {
	return page.getByText(/^You're offline/).filter({ visible: true });
}

/** Opens the first restaurant from Home, and resolves once its menu is shown. */
export async function openMenuFromHome(page) {
	await page.getByTestId("restaurant-card").first().click();
	await getGyozaRow(page).waitFor();
}

function getGyozaRow(page) {
	return page.getByTestId("menu-list").getByText("Gyoza", { exact: true }).first();
}

/** Adds one item from the open menu and continues to Checkout, without a page load. */
export async function openCheckoutFromMenu(page) {
	await getGyozaRow(page).click();
	await page.getByRole("button", { name: /^Add to cart/ }).click();
	await page.getByRole("button", { name: /^View cart/ }).click();
}
