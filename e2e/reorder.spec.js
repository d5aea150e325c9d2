import { createCustomer } from "./setup/accounts";
import { getPayButton, updateMenuItem } from "./setup/checkout";
import { buildCartLine, placeCollectedOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend({
	async history({ api }, provide) {
		const merchant = await createRestaurant(api);
		const customer = await createCustomer(api);
		const [ramen, gyoza] = merchant.menuItems;
		const order = await placeCollectedOrder(customer, merchant, {
			lines: [buildCartLine(ramen, { note: "No onion" }), buildCartLine(gyoza, { quantity: 2 })],
		});
		await provide({ customer, merchant, order });
	},
});

test.use({ isSeeded: false });

test("the usual order takes two taps from Home", async ({ history, openApp }) => {
	const { customer, order } = history;
	const page = await openApp(customer);

	await page.getByRole("button", { name: /^Reorder/ }).click();
	await getPayButton(page).click();

	await expect(page.getByRole("heading", { name: "Order placed" })).toBeVisible();
	const { items } = await customer.api.get("/orders", { status: "active" });
	expect(items).toMatchObject([{ lines: order.lines, totalCents: order.totalCents }]);
});

test("acceptance check 5: Reorder flags the unavailable item and puts the rest in the cart at today's price", async ({
	history,
	openApp,
}) => {
	const { customer, merchant } = history;
	const [ramen, gyoza] = merchant.menuItems;
	await updateMenuItem(merchant, ramen, { priceCents: 1600 });
	await updateMenuItem(merchant, gyoza, { available: false });
	const page = await openApp(customer, { path: "/orders" });

	await page.getByRole("button", { name: "Reorder", exact: true }).click();

	await expect(page.getByText("Gyoza is sold out.")).toBeVisible();
	await expect(getPayButton(page)).toHaveAccessibleName("Pay $17.60");
});
