export const MENU_EDITOR_ROUTES = [
	{
		name: "MenuItemEditor",
		getComponent: () => require("../../components/screens/merchant/MenuItemEditorScreen").default,
	},
	{
		name: "MenuSort",
		getComponent: () => require("../../components/screens/merchant/MenuSortScreen").default,
	},
];
