import { createCustomer } from "./setup/accounts";
import { placeCollectedOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend({
	async receipt({ api, openApp }, provide) {
		const customer = await createCustomer(api);
		const order = await placeCollectedOrder(customer, await createRestaurant(api));
		const page = await openApp(customer, { path: `/orders/${order.id}/receipt` });
		await provide({ customer, page });
	},
});

test.use({ isSeeded: false });

test("Send by e-mail mails the receipt to the customer", async ({ api, receipt }) => {
	const { customer, page } = receipt;

	await page.getByRole("button", { name: "Send by e-mail" }).click();

	await expect(async () => {
		const { items } = await api.get("/dev/mail", { to: customer.email });
		expect(items[0].text).toContain("Total: $15.95");
	}).toPass();
});

test("Share passes on the receipt's text", async ({ receipt: { page } }) => {
	await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);

	await page.getByRole("button", { name: "Share" }).click();

	await page.getByText("Copied to the clipboard").waitFor();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("Total: $15.95");
});
