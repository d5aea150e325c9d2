import { SAMPLE_ADDRESS } from "../dev/testLogins";
import { createCustomer, generateEmail, signUp } from "./setup/accounts";
import { expect, test } from "./support/fixtures";
import { requestCode } from "./support/signInScreens";

const { lat, lng } = SAMPLE_ADDRESS;

async function listRestaurantsWithin10Km(api) {
	const user = await signUp(api);
	const { items } = await user.api.get("/restaurants", { lat, lng, radius: 10_000 });
	return items;
}

test("acceptance check 1: a new user with location refused types a work address, and Home lists restaurants within 3 km by distance", async ({
	api,
	openApp,
}) => {
	const restaurants = await listRestaurantsWithin10Km(api);
	const expectedNames = restaurants
		.filter(({ distanceMeters }) => distanceMeters <= 3000)
		.sort((first, second) => first.distanceMeters - second.distanceMeters)
		.map(({ name }) => name);
	expect(expectedNames.length).toBeGreaterThan(1);
	expect(expectedNames.length).toBeLessThan(restaurants.length);
	const page = await openApp();

	await page.keyboard.type(await requestCode(page, api, generateEmail()));
	await page.getByLabel("Your name").fill("Pat Lee");
	await page.getByRole("button", { name: "Continue" }).click();
	await page.getByRole("button", { name: "Use my current location" }).click();
	await expect(page.getByText("Type your address instead")).toBeVisible();
	await expect(page.getByLabel("Work address")).toBeFocused();
	await page.keyboard.type(SAMPLE_ADDRESS.query);
	await page.getByRole("button", { name: SAMPLE_ADDRESS.query }).first().click();
	await page.getByRole("button", { name: "Show places nearby" }).click();

	const cards = page.getByTestId("restaurant-card");
	// The list is virtualized, so its last cards render only near the viewport.
	await cards.last().scrollIntoViewIfNeeded();
	await expect(cards).toHaveCount(expectedNames.length);
	await expect(cards).toContainText(expectedNames);
});

test("places setup saves the current location under its nearest address", async ({
	api,
	openApp,
}) => {
	const user = await signUp(api);
	const page = await openApp(user, { position: { lat, lng } });

	await page.getByRole("button", { name: "Use my current location" }).click();
	await page.getByRole("button", { name: "Show places nearby" }).click();

	await expect(page).toHaveURL("/home");
	expect((await user.api.get("/account/places")).items).toMatchObject([
		{ kind: "work", lat, lng, address: expect.stringContaining("Mission St") },
	]);
});

test("Account shows a home address after it is added", async ({ api, openApp }) => {
	const page = await openApp(await createCustomer(api), { path: "/account" });

	await page.getByRole("button", { name: "Add home address" }).click();
	await page.getByLabel("Search for an address").fill(SAMPLE_ADDRESS.query);
	await page.getByRole("button", { name: SAMPLE_ADDRESS.query }).first().click();
	await page.getByRole("button", { name: "Save address" }).click();

	await expect(page.getByRole("button", { name: `Home ${SAMPLE_ADDRESS.address}` })).toBeVisible();
});
