import { createLinkingScreens } from "../createLinkingScreens";
import TabNavigator from "../TabNavigator";

/** @type {import("../TabNavigator").TabDefinition[]} */
const TABS = [
	{
		name: "Home",
		title: "Home",
		icon: "home",
		linking: "home",
		getComponent: () => require("../../components/screens/HomeScreen").default,
	},
	{
		name: "Orders",
		title: "Orders",
		icon: "receipt",
		linking: "orders",
		getComponent: () => require("../../components/screens/OrdersScreen").default,
	},
	{
		name: "Teams",
		title: "Teams",
		icon: "people",
		linking: "teams",
		getComponent: () => require("../../components/screens/TeamsScreen").default,
	},
	{
		name: "Rewards",
		title: "Rewards",
		icon: "gift",
		linking: "rewards",
		getComponent: () => require("../../components/screens/RewardsScreen").default,
	},
	{
		name: "Account",
		title: "Account",
		icon: "person-circle",
		linking: "account",
		getComponent: () => require("../../components/screens/AccountScreen").default,
	},
];

function CustomerTabs() {
	return <TabNavigator tabs={TABS} />;
}

export const CUSTOMER_TABS_ROUTE = {
	name: "CustomerTabs",
	linking: { screens: createLinkingScreens(TABS) },
	getComponent: () => CustomerTabs,
	options: { animation: "fade", gestureEnabled: false },
};
