import { createRestaurant } from "../setup/restaurants";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test.use({ isSeeded: false });

function pressButton(page, name) {
	return page.getByRole("button", { name }).click();
}

async function closeSheet(page) {
	await pressButton(page, /^Close$/);
	await expect(page.getByRole("button", { name: /^Close$/ })).toBeHidden();
}

async function openMenu({ api, openApp }, restaurantOverrides) {
	const { owner } = await createRestaurant(api, restaurantOverrides);
	return openApp(owner, { path: "/merchant/menu" });
}

test("menu editor, with items", async ({ api, openApp }) => {
	const page = await openMenu({ api, openApp });
	await page.getByRole("radio", { name: "Gyoza: Out today" }).click();
	await pressButton(page, "4 options");
	await page.getByRole("radio", { name: "Soft egg: Out indefinitely" }).click();
	await captureScreen(page, "menu-editor-options");
	await closeSheet(page);
	await captureScreen(page, "menu-editor");

	await pressButton(page, "Rename Sides");
	await page.getByLabel("Category name").fill("Small plates");
	await captureScreen(page, "menu-editor-rename");
	await closeSheet(page);

	await pressButton(page, "Reorder categories");
	await pressButton(page, "Move Sides up");
	await captureScreen(page, "menu-editor-reorder");
});

test("item editor, basics", async ({ api, openApp }) => {
	const page = await openMenu({ api, openApp });
	await pressButton(page, "Edit Gyoza");
	await expect(page.getByLabel("Dish name")).toHaveValue("Gyoza");
	await captureScreen(page, "item-editor");

	await pressButton(page, "Change the illustration");
	await captureScreen(page, "item-editor-illustrations");
});

test("item editor, options and details", async ({ api, openApp }) => {
	const page = await openMenu({ api, openApp });
	await pressButton(page, "Edit Gyoza");
	await pressButton(page, "Copy from another dish");
	await captureScreen(page, "item-editor-copy");
	await pressButton(page, "Size · Tonkotsu ramen");
	await expect(page.getByText("Copy options")).toBeHidden();
	await page
		.getByRole("heading", { name: "Options" })
		.evaluate((heading) => heading.scrollIntoView());
	await captureScreen(page, "item-editor-options");

	await page.getByRole("switch", { name: "Only at certain times" }).click();
	await page.getByRole("button", { name: "Delete this dish" }).scrollIntoViewIfNeeded();
	await captureScreen(page, "item-editor-details");

	await pressButton(page, "Delete this dish");
	await captureScreen(page, "item-editor-delete");
});

test("menu editor, empty", async ({ api, openApp }) => {
	const page = await openMenu({ api, openApp }, { menu: [] });
	await expect(page.getByText("No dishes yet")).toBeVisible();
	await captureScreen(page, "menu-editor-empty");

	await pressButton(page, "Add a dish");
	await pressButton(page, /^Save$/);
	await expect(page.getByText("Give the dish a name")).toBeVisible();
	await captureScreen(page, "item-editor-invalid");
});
