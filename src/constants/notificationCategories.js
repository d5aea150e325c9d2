/** One switch each on Notifications. `key` is a field of the account's `notificationSettings`. */
export const NOTIFICATION_CATEGORIES = [
	{
		key: "orderReady",
		icon: "bag-check-outline",
		title: "Ready for pickup",
		description: "The moment your order is on the counter",
	},
	{
		key: "orderUpdates",
		icon: "receipt-outline",
		title: "Order updates",
		description: "When a restaurant accepts your order, or can't take it",
	},
	{
		key: "teamRuns",
		icon: "people-outline",
		title: "Team runs",
		description: "When a colleague starts a run, or thanks you for one",
	},
	{
		key: "perks",
		icon: "briefcase-outline",
		title: "Company perks",
		description: "When your company sends you credit",
	},
	{
		key: "queueAlerts",
		icon: "storefront-outline",
		title: "Your restaurant's orders",
		description: "When an order comes in or is cancelled",
		isStaffOnly: true,
	},
];
