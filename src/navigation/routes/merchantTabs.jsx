import { createLinkingScreens } from "../createLinkingScreens";
import TabNavigator from "../TabNavigator";

/** @type {import("../TabNavigator").TabDefinition[]} */
const TABS = [
	{
		name: "MerchantQueue",
		title: "Orders",
		icon: "receipt",
		linking: "merchant/queue",
		getComponent: () => require("../../components/screens/merchant/MerchantQueueScreen").default,
	},
];

function MerchantTabs() {
	return <TabNavigator tabs={TABS} />;
}

export const MERCHANT_TABS_ROUTE = {
	name: "MerchantTabs",
	linking: { screens: createLinkingScreens(TABS) },
	getComponent: () => MerchantTabs,
	options: { animation: "fade", gestureEnabled: false },
};
