export const ACCOUNT_ROUTES = [
	{
		name: "EditPlace",
		linking: "account/places/:kind",
		getComponent: () => require("../../components/screens/EditPlaceScreen").default,
	},
];
