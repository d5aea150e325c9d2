import { createCustomer } from "./setup/accounts";
import { createRestaurant } from "./setup/restaurants";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

async function openRestaurant({ api, openApp }, restaurantOverrides) {
	const { restaurant } = await createRestaurant(api, restaurantOverrides);
	return openApp(await createCustomer(api), { path: `/restaurants/${restaurant.id}` });
}

/** Mixes rows with and without a description or an image, because their heights differ. */
function buildMenu({ itemCount, categorySize }) {
	return Array.from({ length: itemCount }, (_, index) => ({
		category: `Category ${Math.floor(index / categorySize)}`,
		name: `Item ${index}`,
		description: index % 2 === 0 ? "With rice and pickles" : "",
		illustration: index % 3 === 0 ? "bento-box" : null,
		priceCents: 900,
	}));
}

async function measureGapBelowTabs(page, headingName) {
	const tabs = await page.getByTestId("menu-list").getByRole("tablist").boundingBox();
	const heading = await page
		.getByTestId("menu-heading")
		.filter({ hasText: headingName })
		.boundingBox();
	return Math.abs(heading.y - (tabs.y + tabs.height));
}

test("acceptance check 2: choosing a required option enables Add to cart and adds its price", async ({
	api,
	openApp,
}) => {
	const page = await openRestaurant({ api, openApp });
	await page.getByRole("button", { name: "Tonkotsu ramen" }).click();
	await expect(page.getByRole("button", { name: "Add to cart, $14.50" })).toBeDisabled();

	await page.getByRole("radio", { name: "Large" }).click();

	await expect(page.getByRole("button", { name: "Add to cart, $17.50" })).toBeEnabled();
});

test("an added item is still in the cart after a restart", async ({ api, openApp }) => {
	const page = await openRestaurant({ api, openApp });
	await page.getByRole("button", { name: "Gyoza" }).click();
	await page.getByRole("button", { name: "Add to cart" }).click();
	await expect(page).not.toHaveURL(/items/);

	await page.reload();

	await expect(page.getByRole("button", { name: "Gyoza, $6.50, 1 in cart" })).toBeVisible();
	await expect(page.getByRole("button", { name: "View cart · 1 item, $6.50" })).toBeInViewport();
});

test("a tab jumps exactly to its section of a 500-item menu, and mounts only nearby rows", async ({
	api,
	openApp,
}) => {
	const menu = buildMenu({ itemCount: 500, categorySize: 25 });
	const page = await openRestaurant({ api, openApp }, { menu });

	await page.getByRole("tab", { name: "Category 17" }).click();

	await expect.poll(() => measureGapBelowTabs(page, "Category 17")).toBeLessThanOrEqual(1);
	expect(await page.getByRole("button", { name: /^Item \d+/ }).count()).toBeLessThan(70);
});

test("scrolling to the end selects the tab of a short last section", async ({ api, openApp }) => {
	const menu = buildMenu({ itemCount: 11, categorySize: 5 });
	const page = await openRestaurant({ api, openApp }, { menu });
	await page.getByRole("button", { name: "Item 10" }).hover();

	await page.mouse.wheel(0, 5000);

	await expect(page.getByRole("tab", { name: "Category 2", selected: true })).toBeInViewport();
});
