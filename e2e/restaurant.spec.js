import { createCustomer } from "./setup/accounts";
import { createRestaurant } from "./setup/restaurants";
import { createReadyOrder } from "./setup/stampCards";
import { expect, test } from "./support/fixtures";
import { waitForRoute } from "./support/network";

test.use({ isSeeded: false });

test("the Popular section repeats only the items that were ordered", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const merchant = await createRestaurant(api);
	await createReadyOrder(customer, merchant);

	const page = await openApp(customer, { path: `/restaurants/${merchant.restaurant.id}` });

	await expect(page.getByRole("tab", { name: "Popular" })).toBeVisible();
	await expect(page.getByRole("button", { name: "Tonkotsu ramen" })).toHaveCount(2);
	await expect(page.getByRole("button", { name: "Gyoza" })).toHaveCount(1);
});

test("the favorite button saves the favorite on the server", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const { restaurant } = await createRestaurant(api);
	const page = await openApp(customer, { path: `/restaurants/${restaurant.id}` });
	const response = waitForRoute(page, "PUT /restaurants/{id}/favorite");

	await page.getByRole("checkbox", { name: `Favourite ${restaurant.name}` }).click();

	await response;
	expect(await customer.api.get(`/restaurants/${restaurant.id}`)).toMatchObject({
		isFavorite: true,
	});
});
