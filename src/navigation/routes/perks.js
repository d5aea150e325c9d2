export const PERK_ROUTES = [
	{
		name: "Perks",
		linking: "perks",
		getComponent: () => require("../../components/screens/PerksScreen").default,
	},
];
