import { createCustomer } from "./setup/accounts";
import { getPayButton, openCheckout } from "./setup/checkout";
import { createRestaurant } from "./setup/restaurants";
import { listPayments } from "./setup/wallet";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/getButton";
import { interceptRoute, waitForRoute } from "./support/network";

test.use({ isSeeded: false });

test("an item created in the editor can be ordered with its option", async ({ api, openApp }) => {
	const { owner, restaurant } = await createRestaurant(api, { menu: [] });
	const ownerPage = await openApp(owner, { path: "/merchant/menu" });
	await ownerPage.getByRole("button", { name: "Add a dish" }).click();
	await ownerPage.getByLabel("Dish name").fill("Flat white");
	await ownerPage.getByLabel("Price").fill("4.50");
	await ownerPage.getByLabel("Category").fill("Coffee");
	await ownerPage.getByRole("button", { name: "Add a group of options" }).click();
	await ownerPage.getByLabel("Group name").fill("Milk");
	await ownerPage.getByLabel("Option 1", { exact: true }).fill("Oat");
	await ownerPage.getByLabel("Extra charge for option 1").fill("0.50");
	await ownerPage.getByRole("button", { name: "Save", exact: true }).click();
	await ownerPage.getByRole("button", { name: "Edit Flat white" }).waitFor();

	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: `/restaurants/${restaurant.id}` });
	await page.getByRole("button", { name: "Flat white" }).click();
	await page.getByRole("checkbox", { name: "Oat" }).click();
	await page.getByRole("button", { name: "Add to cart" }).click();
	await page.getByRole("button", { name: "View cart" }).click();
	await getPayButton(page).click();

	await expect(page.getByRole("heading", { name: "Order placed" })).toBeVisible();
	const { items } = await customer.api.get("/orders");
	expect(items).toMatchObject([
		{ totalCents: 550, lines: [{ name: "Flat white", optionNames: ["Oat"] }] },
	]);
});

test("a sold-out option refuses checkout with its own message and no authorization", async ({
	api,
	openApp,
}) => {
	const merchant = await createRestaurant(api);
	const ownerPage = await openApp(merchant.owner, { path: "/merchant/menu" });
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: null });
	await openCheckout(page, customer, merchant);
	await getPayButton(page).waitFor();
	const earlierPaymentCount = (await listPayments(api)).length;
	await ownerPage.getByRole("button", { name: "More stock choices for Tonkotsu ramen" }).click();
	const stockResponse = waitForRoute(
		ownerPage,
		"PUT /merchant/restaurants/{id}/menu-items/{id}/stock",
	);
	await ownerPage.getByRole("radio", { name: "Regular: Out today" }).click();
	await stockResponse;

	await getPayButton(page).click();

	await expect(page.getByText("One of your choices is sold out")).toBeVisible();
	expect(await listPayments(api)).toHaveLength(earlierPaymentCount);
});

test("a deleted category leaves the menu with its items", async ({ api, openApp }) => {
	const { owner, restaurant } = await createRestaurant(api);
	const page = await openApp(owner, { path: "/merchant/menu" });
	await page.getByRole("button", { name: "Edit category Ramen" }).click();
	await page.getByRole("button", { name: "Delete this category" }).click();

	await page.getByRole("button", { name: "Delete category" }).click();

	await expect(page.getByText("Ramen deleted")).toBeVisible();
	const { items } = await owner.api.get(`/restaurants/${restaurant.id}/menu`);
	expect(items).toMatchObject([{ name: "Gyoza" }]);
});

test("a save repeated after a lost response creates one item", async ({ api, openApp }) => {
	const { owner, restaurant } = await createRestaurant(api, { menu: [] });
	const page = await openApp(owner, { path: "/merchant/menu" });
	await getButton(page, "Add a dish").click();
	await page.getByLabel("Dish name").fill("Flat white");
	await page.getByLabel("Price").fill("4.50");
	await page.getByLabel("Category").fill("Coffee");
	const restoreRoute = await interceptRoute(
		page,
		"POST /merchant/restaurants/{id}/menu-items",
		(interception) => interception.fetch().then(() => interception.abort()),
	);
	await getButton(page, "Save").click();
	await page.getByText("We can't reach Swingby").waitFor();
	await restoreRoute();
	await page.getByLabel("Price").fill("4.75");

	await getButton(page, "Save").click();

	await page.getByText("Flat white added").waitFor();
	const { items } = await owner.api.get(`/restaurants/${restaurant.id}/menu`);
	expect(items).toMatchObject([{ name: "Flat white", priceCents: 475 }]);
});
