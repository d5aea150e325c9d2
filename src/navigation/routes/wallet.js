export const WALLET_ROUTES = [
	{
		name: "AddCard",
		linking: "wallet/add-card",
		getComponent: () => require("../../components/screens/AddCardScreen").default,
	},
];
