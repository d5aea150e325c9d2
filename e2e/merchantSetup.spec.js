import { createCustomer, signUp } from "./setup/accounts";
import { placeCollectedOrder } from "./setup/orders";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";
import { chooseMenuFile, confirmMenuImport } from "./support/menuImportScreen";
import {
	continueToStep,
	enterAddress,
	enterIdentity,
	RESTAURANT_POSITION,
} from "./support/setupWizard";

test.use({ isSeeded: false });

async function enterAlwaysOpenHours(page) {
	await page.getByRole("button", { name: "Monday" }).click();
	await page.getByRole("tab", { name: "All day" }).click();
	for (const dayCheckbox of await page.getByRole("checkbox").all()) {
		await dayCheckbox.check();
	}
	await page.getByRole("button", { name: "Done" }).click();
}

async function getOwnedRestaurant(owner) {
	const { items } = await owner.api.get("/merchant/restaurants");
	return items[0];
}

test("a new user goes through the wizard and a menu import to a collected order", async ({
	api,
	openApp,
}) => {
	const owner = await signUp(api);
	const page = await openApp(owner, { position: RESTAURANT_POSITION });
	await page.getByRole("button", { name: "Add your restaurant" }).click();
	await enterIdentity(page);
	await continueToStep(page, 2);
	await enterAddress(page);
	await continueToStep(page, 3);
	await enterAlwaysOpenHours(page);
	await continueToStep(page, 4);
	await page.getByLabel("Sales tax rate").fill("8,625");
	await continueToStep(page, 5);
	await continueToStep(page, 6);
	await continueToStep(page, 7);
	await page.getByRole("button", { name: "Import a file" }).click();
	await chooseMenuFile(page, ["Name,Price", "Brunch plate,20.00"]);
	await confirmMenuImport(page);
	await page.getByRole("button", { name: "Done" }).click();
	await continueToStep(page, 8);
	await page.getByRole("button", { name: "Submit my restaurant" }).click();
	await page.getByRole("button", { name: "Go to your orders" }).click();
	await expect(page.getByText("No new orders")).toBeVisible();

	const restaurant = await getOwnedRestaurant(owner);
	const customer = await createCustomer(api);
	const { items: menuItems } = await customer.api.get(`/restaurants/${restaurant.id}/menu`);
	const order = await placeCollectedOrder(customer, { restaurant, menuItems, owner });

	expect(await customer.api.get(`/orders/${order.id}`)).toMatchObject({
		state: "collected",
		totalCents: 2173,
	});
});

test("a range of closed dates is saved as each of its days", async ({ api, openApp }) => {
	const month = `${new Date().getFullYear() + 1}-12`;
	const { owner } = await createRestaurant(api);
	const page = await openApp(owner, { path: "/merchant/settings" });
	await page.getByRole("button", { name: "Closed dates" }).click();
	await page.getByRole("button", { name: "Add closed dates" }).click();
	await page.getByLabel("First day").fill(`${month}-24`);
	await page.getByLabel("Last day").fill(`${month}-26`);

	await page.getByRole("button", { name: "Save" }).click();

	await expect(page.getByRole("button", { name: "Reopen" })).toBeVisible();
	expect((await getOwnedRestaurant(owner)).closedDates).toEqual(
		[24, 25, 26].map((day) => `${month}-${day}`),
	);
});
