export const ORDER_HISTORY_ROUTES = [
	{
		name: "OrderHistory",
		linking: "merchant/history",
		getComponent: () => require("../../components/screens/merchant/OrderHistoryScreen").default,
	},
];
