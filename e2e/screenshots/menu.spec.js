import { createCustomer } from "../setup/accounts";
import { SEED_PLACE } from "../setup/places";
import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { failRoute, holdRoute } from "../support/network";

const MENU_ROUTE = "GET /restaurants/{id}/menu";

const LONG_CONTENT_MENU = [
	{
		category: "Weekend brunch plates for the whole table",
		name: "Slow-braised short rib hash with two poached eggs and green chilli hollandaise",
		description:
			"Crisp potatoes, sweet peppers, pickled shallots and a thick slice of toasted sourdough",
		priceCents: 12450,
		illustration: "cooking",
		dietaryTags: ["spicy", "halal", "gluten_free"],
		allergens: ["milk", "eggs", "tree_nuts"],
		timeWindow: { start: "07:00", end: "11:00" },
	},
	{
		category: "Sides",
		name: "Hash brown",
		description: "Fried to order",
		priceCents: 350,
		available: false,
	},
	{ category: "Sides", name: "Toast", priceCents: 250, dietaryTags: ["vegan"] },
];

async function findSeededRestaurantPath(customer, name) {
	const { items } = await customer.api.get("/restaurants", {
		lat: SEED_PLACE.lat,
		lng: SEED_PLACE.lng,
	});
	return `/restaurants/${items.find((restaurant) => restaurant.name.startsWith(name)).id}`;
}

test("restaurant and item", async ({ api, openApp }) => {
	const customer = await createCustomer(api, { place: SEED_PLACE });
	const page = await openApp(customer, { path: await findSeededRestaurantPath(customer, "Kumo") });
	await expect(page.getByRole("tab", { name: "Rice" })).toBeVisible();

	await page.getByRole("button", { name: "Tonkotsu ramen" }).first().click();
	await captureScreen(page, "item-incomplete");

	await page.getByRole("radio", { name: "Large" }).click();
	await page.getByRole("checkbox").first().click();
	await page.getByLabel("Note for the kitchen").fill("No spring onion, please");
	await captureScreen(page, "item");

	await page.getByRole("button", { name: "Close" }).click();
	await captureScreen(page, "item-discard-note");

	await page.getByRole("button", { name: "Keep editing" }).click();
	await page.getByRole("button", { name: "Add to cart" }).click();
	await captureScreen(page, "restaurant");

	await page.getByRole("tab", { name: "Rice" }).click();
	await captureScreen(page, "restaurant-scrolled");

	await page.getByRole("button", { name: "Search the menu" }).click();
	await page.getByRole("checkbox", { name: "Vegetarian" }).click();
	await captureScreen(page, "menu-search");

	await page.getByRole("textbox", { name: "Search the menu" }).fill("pizza");
	await expect(page.getByText("No dishes match")).toBeVisible();
	await captureScreen(page, "menu-search-empty");

	await page.goto(await findSeededRestaurantPath(customer, "Early Bird"));
	await page.getByRole("button", { name: "Butter croissant" }).first().click();
	await page.getByRole("button", { name: "Add to cart" }).click();
	await captureScreen(page, "item-new-cart");
});

test("restaurant and item, unavailable and with long content", async ({ api, openApp }) => {
	const { restaurant } = await createRestaurant(api, {
		name: "The Old Ferry Building Breakfast and Supper Club",
		cuisines: ["breakfast"],
		acceptingOrders: false,
		hours: [2, 3, 4, 5, 6].flatMap((day) => [
			{ day, open: "07:00", close: "14:30" },
			{ day, open: "18:00", close: "02:00" },
		]),
		menu: LONG_CONTENT_MENU,
	});
	const page = await openApp(await createCustomer(api), { path: `/restaurants/${restaurant.id}` });
	await expect(page.getByText("This place isn't taking orders right now")).toBeVisible();
	await captureScreen(page, "restaurant-unavailable");

	await page.getByRole("button", { name: "Slow-braised" }).click();
	await captureScreen(page, "item-long-content");

	await page.getByRole("button", { name: "Close" }).click();
	await page.getByRole("button", { name: "Hash brown" }).click();
	await captureScreen(page, "item-sold-out");

	await page.getByRole("button", { name: "Close" }).click();
	await page.getByRole("button", { name: "Hours and map" }).click();
	await captureScreen(page, "restaurant-hours");
});

for (const { name, pathSuffix, emptyTitle } of [
	{ name: "restaurant", pathSuffix: "", emptyTitle: "No menu yet" },
	{ name: "item", pathSuffix: "/items/deleted", emptyTitle: "No longer on the menu" },
]) {
	test(`${name}, loading, failed and empty`, async ({ api, openApp }) => {
		const { restaurant } = await createRestaurant(api, { menu: [] });
		const page = await openApp(await createCustomer(api), { path: null });
		const restoreRoute = await failRoute(page, MENU_ROUTE);
		const releaseRoute = await holdRoute(page, MENU_ROUTE);
		await page.goto(`/restaurants/${restaurant.id}${pathSuffix}`);
		await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
		await captureScreen(page, `${name}-loading`);

		releaseRoute();
		await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
		await captureScreen(page, `${name}-failed`);

		await restoreRoute();
		await page.getByRole("button", { name: "Try again" }).click();
		await expect(page.getByText(emptyTitle)).toBeVisible();
		await captureScreen(page, `${name}-empty`);
	});
}
