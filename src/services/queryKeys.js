// The query keys that several modules use. Any other key is private to its hook module.

export const accountKeys = { all: ["account"] };

export const checkoutKeys = {
	all: ["checkout"],
	pickupSlots: (restaurantId) => ["checkout", "pickupSlots", restaurantId],
	quotes: ["checkout", "quote"],
	quote: (cart) => [...checkoutKeys.quotes, cart],
	submittedOrder: (orderId) => ["checkout", "submittedOrder", orderId],
	placeOrder: ["checkout", "placeOrder"],
};

export const companyKeys = { detail: (companyId) => ["companies", companyId] };

export const merchantRestaurantKeys = { all: ["merchantRestaurants"] };

export const orderKeys = {
	all: ["orders"],
	lists: ["orders", "list"],
	list: (status) => [...orderKeys.lists, status],
	detail: (orderId) => ["orders", "detail", orderId],
};

export const placeKeys = {
	saved: ["places", "saved"],
	search: (query) => ["places", "search", query],
};

export const queueKeys = {
	all: ["queue"],
	detail: (restaurantId) => ["queue", restaurantId],
	transition: (transitionName) => ["queue", transitionName],
};

export const restaurantKeys = {
	list: (filters) => ["restaurants", "list", filters],
	detail: (restaurantId) => ["restaurants", "detail", restaurantId],
	menu: (restaurantId) => [...restaurantKeys.detail(restaurantId), "menu"],
	popularItems: (restaurantId) => [...restaurantKeys.detail(restaurantId), "popularItems"],
};

// A run embeds the user's order, so a mutation that invalidates `orderKeys.all` must match runs too.
const RUNS_KEY = [...orderKeys.all, "runs"];

export const runKeys = {
	all: RUNS_KEY,
	active: [...RUNS_KEY, "active"],
	team: (teamId) => [...RUNS_KEY, "team", teamId],
	detail: (runId) => [...RUNS_KEY, "detail", runId],
};

export const walletKeys = { paymentMethods: ["wallet", "paymentMethods"] };
