import { createOwnedRestaurant, createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { chooseMenuFile, getMenuImportPath } from "../support/menuImportScreen";

const MENU_LINES = [
	"Item Name,Variation Name,Category,Description,Price",
	"Gyoza,,Sides,Five pan-fried dumplings,7.00",
	"Edamame,,Sides,With smoked sea salt,4.50",
	"Miso ramen,Regular,Ramen,Red miso broth with corn and butter,14.00",
	"Miso ramen,Large,Ramen,,17.00",
	"Iced matcha,,Drinks,,5.25",
	"Catch of the day,,Specials,,Market price",
	"Mochi,,Sweets,,3 / 5",
	",,Sweets,Black sesame,4.00",
];

test("importing a menu", async ({ api, openApp }) => {
	const { restaurant, owner } = await createRestaurant(api);
	const page = await openApp(owner, { path: getMenuImportPath(restaurant) });
	await expect(page.getByText("Skip the typing")).toBeVisible();
	await captureScreen(page, "menu-import");

	await chooseMenuFile(page, ["", ""]);
	await expect(page.getByText("That file is empty.")).toBeVisible();
	await captureScreen(page, "menu-import-empty-file");

	await chooseMenuFile(page, ["Name,Notes", "Gyoza,Pan-fried"]);
	await expect(page.getByText(/couldn't tell which column/)).toBeVisible();
	await captureScreen(page, "menu-import-missing-column");

	await chooseMenuFile(page, MENU_LINES, "Change");
	const reviewButton = page.getByRole("button", { name: "Review 4 dishes" });
	await expect(reviewButton).toBeVisible();
	await captureScreen(page, "menu-import-columns");

	await page.getByRole("button", { name: /^Category/ }).click();
	await captureScreen(page, "menu-import-column-choice");

	await page.getByRole("radio", { name: /^Category/ }).click();
	await reviewButton.click();
	await expect(page.getByText("was $6.50")).toBeVisible();
	await captureScreen(page, "menu-import-dishes");

	await page.getByRole("button", { name: "See why" }).click();
	await captureScreen(page, "menu-import-problems");

	await page.getByRole("button", { name: "Import 4 dishes" }).click();
	await expect(page.getByText("Your menu is in")).toBeVisible();
	await captureScreen(page, "menu-import-result");
});

test("copying another restaurant's menu", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { menu: [] });
	await createOwnedRestaurant(owner, { name: "Kumo Uptown" });
	const page = await openApp(owner, { path: "/merchant/menu" });
	await page.getByRole("button", { name: "Copy another menu" }).click();
	await captureScreen(page, "menu-copy");

	await page.getByRole("button", { name: "Copy menu" }).click();
	await expect(page.getByText("Menu copied")).toBeVisible();
	await expect(page.getByText("Gyoza")).toBeVisible();
	await captureScreen(page, "menu-copy-result");
});
