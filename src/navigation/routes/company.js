export const COMPANY_ROUTES = [
	{
		name: "CreateCompany",
		linking: "create-company",
		getComponent: () => require("../../components/screens/company/CreateCompanyScreen").default,
	},
	{
		name: "CompanyPortal",
		linking: "company",
		getComponent: () => require("../../components/screens/company/CompanyPortalScreen").default,
	},
	{
		name: "CompanySettings",
		getComponent: () => require("../../components/screens/company/CompanySettingsScreen").default,
	},
	{
		name: "SpendBreakdown",
		linking: "company/spend/:breakdown/:from/:to",
		getComponent: () => require("../../components/screens/company/SpendBreakdownScreen").default,
	},
];
