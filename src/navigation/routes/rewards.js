export const REWARD_ROUTES = [
	{
		name: "RedeemPoints",
		linking: "rewards/redeem",
		getComponent: () => require("../../components/screens/RedeemPointsScreen").default,
	},
];
