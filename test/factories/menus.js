import { randomUUID } from "node:crypto";

export function buildMenuItem(overrides) {
	return {
		id: randomUUID(),
		restaurantId: randomUUID(),
		category: "Ramen",
		name: "Tonkotsu ramen",
		description: "Pork broth, chashu and spring onion",
		priceCents: 1450,
		available: true,
		soldOutUntil: null,
		photo: null,
		illustration: "steaming-bowl",
		dietaryTags: [],
		allergens: [],
		timeWindow: null,
		modifierGroups: [],
		...overrides,
	};
}

export function buildModifierGroup(overrides) {
	return {
		name: "Size",
		required: true,
		min: 1,
		max: 1,
		options: [buildModifierOption(), buildModifierOption({ name: "Large", priceCents: 300 })],
		...overrides,
	};
}

export function buildModifierOption(overrides) {
	return { id: randomUUID(), name: "Regular", priceCents: 0, available: true, ...overrides };
}
