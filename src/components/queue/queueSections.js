/** The title, the tone and the empty state of each order state in the queue, in display order. */
export const QUEUE_SECTIONS = {
	placed: {
		title: "New",
		tone: "accent",
		emptyState: {
			illustration: "bellhop-bell",
			title: "No new orders",
			message: "Keep this screen open. Orders appear here the moment they're placed.",
		},
	},
	accepted: {
		title: "Preparing",
		tone: "info",
		emptyState: {
			illustration: "cooking",
			title: "Nothing to prepare",
			message: "Accept a new order and it moves here.",
		},
	},
	ready: {
		title: "Ready",
		tone: "success",
		emptyState: {
			illustration: "shopping-bags",
			title: "Nothing to hand over",
			message: "Mark an order ready and it waits here for its customer.",
		},
	},
};
