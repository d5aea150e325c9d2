import { createCustomer } from "../setup/accounts";
import { setClock } from "../setup/clock";
import { acceptOrder, markOrderCollected, markOrderReady } from "../setup/merchantQueue";
import { placeOrder } from "../setup/orders";
import { SEED_PLACE } from "../setup/places";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

test("home, among the seeded restaurants", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api, { place: SEED_PLACE }));
	const cards = page.getByTestId("restaurant-card");
	await expect(cards.first()).toBeVisible();
	await captureScreen(page, "home");

	await page.getByRole("button", { name: "Show map" }).click();
	await captureScreen(page, "home-map");
	await page.getByRole("button", { name: "Show list" }).click();

	await page.getByRole("checkbox", { name: "Noodles" }).click();
	await expect(cards).toHaveCount(2);
	await captureScreen(page, "home-cuisine");

	await page.getByRole("button", { name: "Pickup near" }).click();
	await captureScreen(page, "home-places");
	await page.getByRole("button", { name: "Close", exact: true }).click();

	await failRoute(page, "GET /restaurants");
	await page.getByRole("checkbox", { name: "Coffee" }).click();
	await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
	await captureScreen(page, "home-failed");

	await holdRoute(page, "GET /restaurants");
	await page.getByRole("checkbox", { name: "Salads" }).click();
	await captureScreen(page, "home-loading");

	await page.getByRole("button", { name: "Show map" }).click();
	await page.getByRole("checkbox", { name: "Open now" }).click();
	await captureScreen(page, "home-map-loading");
});

test("home, without a restaurant within 10 km", async ({ api, openApp }) => {
	const place = { address: "1 E 1st St, Reno, NV", lat: 39.526, lng: -119.813 };
	const page = await openApp(await createCustomer(api, { place }));
	await page.getByRole("button", { name: "Search within 10 km" }).click();
	await expect(page.getByRole("button", { name: "Change address" })).toBeVisible();

	await captureScreen(page, "home-no-coverage");
});

test("home, with only distant and unavailable restaurants", async ({ api, openApp }) => {
	// 06:00 UTC is late evening in the restaurants' time zone.
	await setClock(api, new Date().setUTCHours(6));
	const place = {
		address: "2600 North Martin Luther King Jr Blvd, Fresno, CA",
		lat: 36.74,
		lng: -119.78,
	};
	await createRestaurant(api, {
		name: "The Original Tower District Bakery and Coffee Roasting Company",
		cuisines: ["bakery"],
		hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: "07:00", close: "15:00" })),
		lat: 36.78,
		lng: place.lng,
	});
	await createRestaurant(api, { acceptingOrders: false, lat: 36.79, lng: place.lng });
	const page = await openApp(await createCustomer(api, { place }));
	const widenButton = page.getByRole("button", { name: "Search within 10 km" });
	await expect(widenButton).toBeVisible();
	await captureScreen(page, "home-empty");

	await widenButton.click();
	await expect(page.getByTestId("restaurant-card")).toHaveCount(2);
	await captureScreen(page, "home-closed");
});

test("home, for a returning customer", async ({ api, openApp }) => {
	const place = { address: "200 E Santa Clara St, San Jose, CA", lat: 37.338, lng: -121.886 };
	const merchant = await createRestaurant(api, {
		loyaltyEnabled: true,
		lat: 37.34,
		lng: place.lng,
	});
	const customer = await createCustomer(api, { place });
	const pastOrder = await placeOrder(customer, merchant);
	await acceptOrder(merchant.owner, pastOrder);
	await markOrderReady(merchant.owner, pastOrder);
	await markOrderCollected(merchant.owner, pastOrder);
	await acceptOrder(merchant.owner, await placeOrder(customer, merchant));
	const page = await openApp(customer);
	await page.getByRole("checkbox", { name: "Favourite Kumo Noodle Bar" }).click();
	await captureScreen(page, "home-returning");

	await page.getByRole("button", { name: /^Search places/ }).click();
	await page.getByRole("textbox", { name: "Search" }).fill("gyoza");
	await page.getByRole("button", { name: /Gyoza/ }).click();
	await page.getByRole("button", { name: /Add to cart/ }).click();
	await page.getByRole("button", { name: "Back" }).click();
	await captureScreen(page, "home-cart");

	await page.getByRole("button", { name: "Pickup near" }).click();
	await page.getByRole("radio", { name: /Current location/ }).click();
	await expect(page.getByText("Location is off for Swingby")).toBeVisible();
	await captureScreen(page, "home-location-refused");
});
