import { createCustomer } from "./setup/accounts";
import { expect, test } from "./support/fixtures";
import { waitForRoute } from "./support/network";

test.use({ isSeeded: false });

test("acceptance check 12: a confirmed data deletion request signs the user out", async ({
	api,
	openApp,
}) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: "/account" });
	await page.getByRole("button", { name: "Request data deletion" }).click();
	await page.getByRole("button", { name: "Delete my data" }).click();

	await page.getByRole("button", { name: "Yes, delete my account" }).click();
	await page.getByRole("button", { name: "Done" }).click();

	await expect(page.getByLabel("Your e-mail")).toBeVisible();
	await expect(customer.api.get("/account")).rejects.toThrow("returned 401");
	const storedText = JSON.stringify(await page.context().storageState());
	expect(storedText).not.toContain(customer.token);
	expect(storedText).not.toContain(customer.email);
});

test("a notification switch is saved on the server", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: "/account/notifications" });
	const response = waitForRoute(page, "PATCH /account");

	await page.getByRole("switch", { name: "Order updates" }).click();

	await response;
	const { notificationSettings } = await customer.api.get("/account");
	expect(notificationSettings).toMatchObject({ orderReady: true, orderUpdates: false });
});
