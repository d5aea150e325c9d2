import { randomUUID } from "node:crypto";

/** Has the fields of every restaurant schema: the list item, the detail and the merchant's view. */
export function buildRestaurant(overrides) {
	return {
		id: randomUUID(),
		name: "Kumo Noodle Bar",
		cuisines: ["noodles"],
		photo: null,
		address: "88 1st St, San Francisco, CA 94105",
		lat: 37.7903,
		lng: -122.3995,
		distanceMeters: 240,
		timeZone: "America/Los_Angeles",
		hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: "00:00", close: "23:59" })),
		isOpen: true,
		unavailableReason: null,
		opensAt: null,
		closesAt: null,
		acceptingOrders: true,
		prepMinutesDefault: 12,
		pickupInstructions: "",
		loyaltyEnabled: false,
		stampsForReward: 8,
		rewardValueCents: 800,
		stamps: 0,
		rewardsAvailable: 0,
		isNew: false,
		isFavorite: false,
		matchingItem: null,
		status: "approved",
		closedDates: [],
		pausedUntil: null,
		slotCapacity: null,
		taxRatePercent: 8.625,
		isOwner: true,
		...overrides,
	};
}
