export const ORDER_ROUTES = [
	{
		name: "OrderStatus",
		linking: "orders/:orderId",
		getComponent: () => require("../../components/screens/OrderStatusScreen").default,
	},
];
