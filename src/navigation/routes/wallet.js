export const WALLET_ROUTES = [
	{
		name: "Wallet",
		linking: "wallet",
		getComponent: () => require("../../components/screens/WalletScreen").default,
	},
	{
		name: "AddCard",
		linking: "wallet/add-card",
		getComponent: () => require("../../components/screens/AddCardScreen").default,
	},
];
