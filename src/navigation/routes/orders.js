export const ORDER_ROUTES = [
	{
		name: "OrderStatus",
		linking: "orders/:orderId",
		getComponent: () => require("../../components/screens/OrderStatusScreen").default,
	},
	{
		name: "Receipt",
		linking: "orders/:orderId/receipt",
		getComponent: () => require("../../components/screens/ReceiptScreen").default,
	},
];
