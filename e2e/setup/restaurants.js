import { signUp } from "./accounts";

const RESTAURANT = {
	name: "Kumo Noodle Bar",
	cuisines: ["noodles"],
	address: "388 14th St, Oakland, CA 94612",
	lat: 37.8037,
	lng: -122.2699,
	timeZone: "America/Los_Angeles",
	hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: "00:00", close: "23:59" })),
	prepMinutesDefault: 12,
	taxRatePercent: 10,
	pickupInstructions: "It's on the shelf by the till.",
};

const RAMEN = {
	category: "Ramen",
	name: "Tonkotsu ramen",
	description: "Pork broth, chashu and spring onion",
	priceCents: 1450,
	illustration: "steaming-bowl",
	modifierGroups: [
		{
			name: "Size",
			required: true,
			min: 1,
			max: 1,
			options: [
				{ name: "Regular", priceCents: 0 },
				{ name: "Large", priceCents: 300 },
			],
		},
		{
			name: "Toppings",
			required: false,
			min: 0,
			max: 2,
			options: [
				{ name: "Soft egg", priceCents: 150 },
				{ name: "Extra chashu", priceCents: 350 },
			],
		},
	],
};

const GYOZA = {
	category: "Sides",
	name: "Gyoza",
	description: "Five pan-fried dumplings",
	priceCents: 650,
	illustration: "dumpling",
};

/** Creates an owner, and an open restaurant near `TEST_PLACE`. Returns `{restaurant, menuItems, owner}`. */
export async function createRestaurant(api, options) {
	return createOwnedRestaurant(await signUp(api, { displayName: "Kenji Mori" }), options);
}

/** `createRestaurant` for an existing `owner`. */
export async function createOwnedRestaurant(owner, { menu = [RAMEN, GYOZA], ...overrides } = {}) {
	const restaurant = await owner.api.post("/merchant/restaurants", { ...RESTAURANT, ...overrides });
	const menuItems = [];
	for (const menuItem of menu) {
		menuItems.push(
			await owner.api.post(`/merchant/restaurants/${restaurant.id}/menu-items`, menuItem),
		);
	}
	return { restaurant, menuItems, owner };
}
