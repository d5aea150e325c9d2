import { readFileSync } from "node:fs";

import openApiDocument from "../server/openapi.json";
import { createCustomer, generateEmail } from "./setup/accounts";
import { placeOrder } from "./setup/orders";
import { createSentRun } from "./setup/queuedRuns";
import { createRestaurant } from "./setup/restaurants";
import { addStaffMember, inviteStaffMember } from "./setup/staff";
import { expect, test } from "./support/fixtures";

test.use({ isSeeded: false });

const REPORT_QUERY = "?from=2026-01-01&to=2026-01-31";
const MENU_FILE = {
	name: "menu.csv",
	mimeType: "text/csv",
	buffer: Buffer.from("Name,Price\nRice,3\n"),
};
const IMAGE_FILE = {
	name: "dumpling.webp",
	mimeType: "image/webp",
	buffer: readFileSync(require.resolve("../assets/illustrations/dumpling.webp")),
};

// Read from the contract, so that a new route is covered without a change here.
const OPERATIONS = Object.entries(openApiDocument.paths)
	.filter(([path]) => /^\/merchant\/.*\{/.test(path))
	.flatMap(([path, operations]) =>
		Object.entries(operations).map(([method, { requestBody }]) => ({
			method: method.toUpperCase(),
			path,
			contentType: Object.keys(requestBody?.content ?? {})[0],
		})),
	);

/** Returns a restaurant with `ids`, one existing record for each path parameter. */
async function createPopulatedRestaurant(api) {
	const merchant = await createRestaurant(api);
	const customer = await createCustomer(api);
	const { run } = await createSentRun(await createCustomer(api), [customer], merchant);
	const ids = {
		restaurant_id: merchant.restaurant.id,
		menu_item_id: merchant.menuItems[0].id,
		order_id: (await placeOrder(customer, merchant)).id,
		run_id: run.id,
		user_id: (await addStaffMember(merchant)).id,
		invitation_id: (await inviteStaffMember(merchant, generateEmail())).id,
	};
	return { ...merchant, ids };
}

/** Returns a valid JSON body, so that validation is never the cause of a refusal. */
function buildJsonBody(path, { restaurant, menuItems }) {
	const menuItem = { category: "Sides", name: "Rice", priceCents: 300 };
	const bodiesByLastSegment = {
		accept: { prepMinutes: 10 },
		reject: { reason: "Too busy" },
		delay: { minutes: 5 },
		pause: { minutes: 15 },
		"{restaurant_id}": { name: "Renamed" },
		"menu-items": menuItem,
		"{menu_item_id}": { priceCents: 1 },
		stock: { status: "sold_out" },
		order: { menuItemIds: menuItems.map(({ id }) => id).reverse() },
		"category-renames": { name: "Ramen", newName: "Soups" },
		import: { items: [menuItem] },
		copy: { sourceRestaurantId: restaurant.id },
		staff: { email: generateEmail() },
	};
	return bodiesByLastSegment[path.split("/").at(-1)];
}

/** Sends each operation as `user`, and returns the routes whose status is not 404. */
async function listUnrefusedRoutes(request, user, operations, target) {
	const unrefusedRoutes = [];
	for (const { method, path, contentType } of operations) {
		const resolvedPath = path.replace(/\{(\w+)\}/g, (_, name) => target.ids[name]);
		const query = path.includes("/sales") ? REPORT_QUERY : "";
		const file = path.endsWith("/photo") ? IMAGE_FILE : MENU_FILE;
		const response = await request.fetch(`${user.api.baseUrl}${resolvedPath}${query}`, {
			method,
			headers: { Authorization: `Bearer ${user.token}` },
			...(contentType === "application/json" && { data: buildJsonBody(path, target) }),
			...(contentType === "multipart/form-data" && { multipart: { file } }),
		});
		if (response.status() !== 404) {
			unrefusedRoutes.push(`${method} ${path} returned ${response.status()}`);
		}
	}
	return unrefusedRoutes;
}

function readRestaurantState({ restaurant, owner }) {
	const paths = [
		"/merchant/restaurants",
		`/restaurants/${restaurant.id}/menu`,
		`/merchant/restaurants/${restaurant.id}/orders`,
		`/merchant/restaurants/${restaurant.id}/staff`,
	];
	return Promise.all(paths.map((path) => owner.api.get(path)));
}

test("staff of one restaurant can read and change nothing of another", async ({ api, request }) => {
	const target = await createPopulatedRestaurant(api);
	const otherMerchant = await createRestaurant(api);
	const initialState = await readRestaurantState(target);
	expect(OPERATIONS).not.toHaveLength(0);

	for (const user of [otherMerchant.owner, await addStaffMember(otherMerchant)]) {
		expect(await listUnrefusedRoutes(request, user, OPERATIONS, target)).toEqual([]);
	}

	expect(await readRestaurantState(target)).toEqual(initialState);
});

test("an owner can't reach another restaurant's records under their own restaurant's path", async ({
	api,
	request,
}) => {
	const target = await createPopulatedRestaurant(api);
	const { restaurant, owner } = await createRestaurant(api);
	const nestedOperations = OPERATIONS.filter(({ path }) => /\{restaurant_id\}.*\{/.test(path));
	const ids = { ...target.ids, restaurant_id: restaurant.id };
	expect(nestedOperations).not.toHaveLength(0);

	expect(await listUnrefusedRoutes(request, owner, nestedOperations, { ...target, ids })).toEqual(
		[],
	);
});

test("an owner can't copy another restaurant's menu", async ({ api }) => {
	const source = await createRestaurant(api);
	const { restaurant, owner } = await createRestaurant(api);

	const copyRequest = owner.api.post(`/merchant/restaurants/${restaurant.id}/menu/copy`, {
		sourceRestaurantId: source.restaurant.id,
	});

	await expect(copyRequest).rejects.toThrow("returned 404");
});

test("an owner's restaurant list omits other restaurants", async ({ api }) => {
	await createRestaurant(api);
	const { restaurant, owner } = await createRestaurant(api);

	const { items } = await owner.api.get("/merchant/restaurants");

	expect(items.map(({ id }) => id)).toEqual([restaurant.id]);
});
