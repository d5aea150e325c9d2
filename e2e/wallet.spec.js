import { createCustomer } from "./setup/accounts";
import { getPayButton, openCheckout } from "./setup/checkout";
import { createRestaurant } from "./setup/restaurants";
import { addCard, dragCardLeft, typeCard } from "./setup/wallet";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

test("acceptance check 11: a deleted card leaves Wallet, and checkout asks for a card", async ({
	api,
	openApp,
}) => {
	const customer = await createCustomer(api);
	const page = await openApp(customer, { path: "/account" });
	await page.getByRole("button", { name: "Wallet" }).click();

	await page.getByRole("button", { name: "Delete, Visa ···· 4242" }).click();
	await page.getByRole("button", { name: "Delete card" }).click();

	await expect(page.getByText("No cards yet")).toBeVisible();
	await openCheckout(page, customer, await createRestaurant(api));
	await expect(page.getByRole("button", { name: "Add a card" })).toBeVisible();
	await expect(getPayButton(page)).toBeHidden();
});

test("deleting the default card by swipe promotes no other card", async ({ api, openApp }) => {
	const customer = await createCustomer(api);
	await addCard(customer, { last4: "1881" });
	const page = await openApp(customer, { path: "/wallet" });

	await dragCardLeft(page, "4242");
	await page.mouse.up();
	await page.getByRole("button", { name: "Delete card" }).click();

	await expect(page.getByText("You have no default card")).toBeVisible();
	const { items } = await customer.api.get("/payment-methods");
	expect(items).toMatchObject([{ last4: "1881", isDefault: false }]);
});

test("an added card's number reaches no request, log or storage", async ({
	api,
	openApp,
	server,
}) => {
	const page = await openApp(await createCustomer(api, { hasCard: false }), { path: null });
	const outputs = [];
	page.on("request", (request) =>
		outputs.push(request.url(), request.headers(), request.postData()),
	);
	page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => outputs.push(payload)));
	page.on("console", (message) => outputs.push(message.text()));
	await page.goto("/wallet");
	await page.getByRole("button", { name: "Add card" }).click();

	await typeCard(page, "5555555555554444");
	await page.getByRole("button", { name: "Save card" }).click();

	await expect(page.getByText("•••• 4444", { exact: true })).toBeVisible();
	const recordedText = JSON.stringify([
		outputs,
		server.getLog(),
		await page.context().storageState(),
	]);
	expect(recordedText).toContain("fake_4444_");
	expect(recordedText).not.toMatch(/(5555(%20|\W)?){3}4444/);
});
