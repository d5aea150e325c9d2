export const MENU_IMPORT_ROUTES = [
	{
		name: "MenuImport",
		linking: "merchant/import-menu/:restaurantId",
		getComponent: () => require("../../components/screens/merchant/MenuImportScreen").default,
	},
];
