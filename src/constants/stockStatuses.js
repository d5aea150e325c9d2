/** The user's text and the tone of each StockStatus, in display order. */
export const STOCK_STATUSES = {
	available: { label: "In stock", tone: "success", description: "Customers can order it" },
	sold_out_today: {
		label: "Out today",
		tone: "accent",
		description: "Back for your next business day",
	},
	sold_out: { label: "Sold out", tone: "danger", description: "Stays out until you restock it" },
};
