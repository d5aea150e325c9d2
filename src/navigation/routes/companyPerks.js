export const COMPANY_PERK_ROUTES = [
	{
		name: "MealPlanEditor",
		getComponent: () => require("../../components/screens/company/MealPlanEditorScreen").default,
	},
	{
		name: "CreateIncentive",
		getComponent: () => require("../../components/screens/company/CreateIncentiveScreen").default,
	},
];
