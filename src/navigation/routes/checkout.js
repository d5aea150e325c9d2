export const CHECKOUT_ROUTES = [
	{
		name: "Checkout",
		linking: "checkout",
		getComponent: () => require("../../components/screens/CheckoutScreen").default,
	},
];
