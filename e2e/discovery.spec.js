import { createCustomer } from "./setup/accounts";
import { savePlace, SEED_PLACE } from "./setup/places";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";
import { waitForRoute } from "./support/network";

test("a cuisine chip lists only that cuisine", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api, { place: SEED_PLACE }));

	await page.getByRole("checkbox", { name: "Mexican" }).click();

	await expect(page.getByTestId("restaurant-card")).toHaveText([/La Esquina/]);
});

test("widening the area finds a restaurant 5 km away", async ({ api, openApp }) => {
	const place = { address: "915 I St, Sacramento, CA 95814", lat: 38.582, lng: -121.493 };
	await createRestaurant(api, { name: "Delta Diner", lat: 38.627, lng: place.lng });
	const page = await openApp(await createCustomer(api, { place }));

	await page.getByRole("button", { name: "Search within 10 km" }).click();

	await expect(page.getByTestId("restaurant-card")).toHaveText([/Delta Diner.* 5 km/]);
});

test("the selected place survives a restart", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	await savePlace(customer, "home", SEED_PLACE);
	const page = await openApp(customer);
	await page.getByLabel("Saved place").getByRole("tab", { name: "Home" }).click();

	await page.reload();

	await expect(page.getByRole("button", { name: "Pickup near 415 Mission St" })).toBeVisible();
});

test("the current location lists the restaurants near the device", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { position: SEED_PLACE });
	await page.getByRole("button", { name: "Pickup near" }).click();

	await page.getByRole("radio", { name: /Current location/ }).click();

	await expect(page.getByRole("button", { name: /La Esquina/ })).toBeVisible();
});

test("Favourites lists only the restaurant whose heart was pressed", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api, { place: SEED_PLACE }));
	await Promise.all([
		waitForRoute(page, "PUT /restaurants/{id}/favorite"),
		page.getByRole("checkbox", { name: "Favourite La Esquina" }).click(),
	]);

	await page.getByRole("checkbox", { name: "Favourites" }).click();

	await expect(page.getByTestId("restaurant-card")).toHaveText([/La Esquina/]);
});
