import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";
import { chooseMenuFile, confirmMenuImport, getMenuImportPath } from "./support/menuImportScreen";

test.use({ isSeeded: false });

async function listMenuPrices({ owner, restaurant }) {
	const { items } = await owner.api.get(`/restaurants/${restaurant.id}/menu`);
	return items.map(({ name, priceCents }) => [name, priceCents]);
}

test("importing a file again updates its dishes and duplicates none", async ({ api, openApp }) => {
	const { restaurant, owner } = await createRestaurant(api, { menu: [] });
	const page = await openApp(owner, { path: getMenuImportPath(restaurant) });
	await chooseMenuFile(page, ["Name;Price", "Cortado;3,80", "Scone;4"]);
	await confirmMenuImport(page);

	await page.reload();
	await chooseMenuFile(page, ["Name;Price", "Cortado;4,20", "Scone;4"]);
	await confirmMenuImport(page);

	expect(await listMenuPrices({ owner, restaurant })).toEqual([
		["Cortado", 420],
		["Scone", 400],
	]);
});

test("a reassigned price column sets the imported prices", async ({ api, openApp }) => {
	const { restaurant, owner } = await createRestaurant(api, { menu: [] });
	const page = await openApp(owner, { path: getMenuImportPath(restaurant) });
	await chooseMenuFile(page, ["Name,Price,Takeaway", "Cortado,3.80,3.50"]);

	await page.getByRole("button", { name: /^Price/ }).click();
	await page.getByRole("radio", { name: /^Takeaway/ }).click();
	await page.getByText("From “Takeaway”").waitFor();
	await confirmMenuImport(page);

	expect(await listMenuPrices({ owner, restaurant })).toEqual([["Cortado", 350]]);
});
