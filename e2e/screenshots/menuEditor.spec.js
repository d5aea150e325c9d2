import { createRestaurant } from "../setup/restaurants";
import { addStaffMember } from "../setup/staff";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getButton } from "../support/getButton";
import { enableAirplaneMode, failRoute, holdRoute } from "../support/network";

const MENU_PATH = "/merchant/menu";
const MENU_ROUTE = "GET /restaurants/{id}/menu";
const EXTRA_ITEMS = [
	{ category: "Ramen", name: "Spicy miso", priceCents: 1500, illustration: "hot-pepper" },
	{ category: "Ramen", name: "Shoyu ramen", priceCents: 1350, illustration: "pot-of-food" },
	{ category: "Sides", name: "Edamame", priceCents: 550, illustration: "beans" },
	{ category: "Rice", name: "Katsu curry", priceCents: 1400, illustration: "curry-rice" },
	{ category: "Rice", name: "Salmon bento", priceCents: 1650, illustration: "bento-box" },
	{ category: "Drinks", name: "Milk tea", priceCents: 525, illustration: "bubble-tea" },
];
const LONG_NAMED_ITEMS = [null, "shortcake"].map((illustration, index) => ({
	category: "Celebration cakes and party trays to go",
	name: `${index + 2}-tier chocolate hazelnut praline cake with salted caramel and seasonal berries`,
	priceCents: 124900,
	illustration,
}));

test.use({ isSeeded: false });

function pressRow(page, title) {
	return page.getByRole("button", { name: title }).click();
}

async function closeSheet(page) {
	await getButton(page, "Close").click();
	await expect(getButton(page, "Close")).toBeHidden();
}

function scrollToHeading(page, name) {
	return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

async function openFullMenu({ api, openApp }) {
	const { owner, restaurant } = await createRestaurant(api);
	for (const menuItem of EXTRA_ITEMS) {
		await owner.api.post(`/merchant/restaurants/${restaurant.id}/menu-items`, menuItem);
	}
	return openApp(owner, { path: MENU_PATH });
}

test("menu editor, stock", async ({ api, openApp }) => {
	const page = await openFullMenu({ api, openApp });
	await page.getByRole("tab", { name: "Sold out" }).click();
	await captureScreen(page, "menu-editor-nothing-sold-out");

	await page.getByRole("tab", { name: "All" }).click();
	await getButton(page, "More stock choices for Spicy miso").click();
	await captureScreen(page, "menu-editor-stock");

	await page.getByRole("radio", { name: /^Out today/ }).click();
	await getButton(page, "More stock choices for Tonkotsu ramen").click();
	await page.getByRole("radio", { name: "Large: Sold out" }).click();
	await captureScreen(page, "menu-editor-options");

	await closeSheet(page);
	await captureScreen(page, "menu-editor");

	await page.getByLabel("Search the menu").fill("pierogi");
	await expect(page.getByText("No dishes match")).toBeVisible();
	await captureScreen(page, "menu-editor-no-matches");
});

test("menu editor, categories", async ({ api, openApp }) => {
	const page = await openFullMenu({ api, openApp });
	await getButton(page, "Edit category Ramen").click();
	await page.getByLabel("Category name").fill("Noodles");
	await captureScreen(page, "menu-editor-rename");

	await getButton(page, "Delete this category").click();
	await expect(page.getByText("Delete Ramen?")).toBeVisible();
	await captureScreen(page, "menu-editor-delete-category");

	await getButton(page, "Delete category").click();
	await getButton(page, "Menu tools").click();
	await captureScreen(page, "menu-editor-tools");

	await pressRow(page, "Sort categories");
	await getButton(page, "Move Rice up").click();
	await captureScreen(page, "menu-editor-sort");
});

test("menu editor, long names for staff", async ({ api, openApp }) => {
	const merchant = await createRestaurant(api, { menu: LONG_NAMED_ITEMS });
	const page = await openApp(await addStaffMember(merchant), { path: MENU_PATH });
	await expect(page.getByText(LONG_NAMED_ITEMS[0].name)).toBeVisible();
	await captureScreen(page, "menu-editor-staff");
});

test("menu editor, long names while offline", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { menu: LONG_NAMED_ITEMS });
	const page = await openApp(owner, { path: MENU_PATH });
	await expect(page.getByText(LONG_NAMED_ITEMS[0].name)).toBeVisible();
	await enableAirplaneMode(page);
	await captureScreen(page, "menu-editor-offline");
});

test("menu editor, loading and failed", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api);
	const page = await openApp(owner, { path: null });
	await failRoute(page, MENU_ROUTE);
	const releaseRoute = await holdRoute(page, MENU_ROUTE);
	await page.goto(MENU_PATH);
	await expect(page.getByRole("heading", { name: "Menu" })).toBeVisible();
	await captureScreen(page, "menu-editor-loading");

	releaseRoute();
	await expect(getButton(page, "Try again")).toBeVisible();
	await captureScreen(page, "menu-editor-failed");
});

test("menu editor, empty", async ({ api, openApp }) => {
	const { owner } = await createRestaurant(api, { menu: [] });
	const page = await openApp(owner, { path: MENU_PATH });
	await expect(page.getByText("No dishes yet")).toBeVisible();
	await captureScreen(page, "menu-editor-empty");

	await getButton(page, "Add a dish").click();
	await getButton(page, "Save").click();
	await expect(page.getByText("Give the dish a name")).toBeVisible();
	await captureScreen(page, "item-editor-invalid");
});

test("item editor, basics", async ({ api, openApp }) => {
	const page = await openFullMenu({ api, openApp });
	await pressRow(page, "Edit Spicy miso");
	await expect(page.getByLabel("Dish name")).toHaveValue("Spicy miso");
	await captureScreen(page, "item-editor");

	await getButton(page, "Change illustration").click();
	await captureScreen(page, "item-editor-illustrations");

	await closeSheet(page);
	await pressRow(page, "Copy from another dish");
	await captureScreen(page, "item-editor-copy");
});

test("item editor, options and details", async ({ api, openApp }) => {
	const page = await openFullMenu({ api, openApp });
	await pressRow(page, "Edit Tonkotsu ramen");
	await scrollToHeading(page, "Options");
	await captureScreen(page, "item-editor-groups");

	await pressRow(page, "Size · choose 1");
	await scrollToHeading(page, "Options");
	await captureScreen(page, "item-editor-options");

	await page.getByRole("checkbox", { name: "Wheat" }).click();
	await page.getByRole("switch", { name: "Only at certain times" }).click();
	await scrollToHeading(page, "Serving times");
	await captureScreen(page, "item-editor-details");

	await getButton(page, "Delete this dish").click();
	await captureScreen(page, "item-editor-delete");
});
