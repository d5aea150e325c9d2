export const MERCHANT_QUEUE_ROUTES = [
	{
		name: "FindOrder",
		linking: "merchant/find-order",
		getComponent: () => require("../../components/screens/merchant/FindOrderScreen").default,
	},
];
