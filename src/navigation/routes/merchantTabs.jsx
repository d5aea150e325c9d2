import DraftRestaurantView from "../../components/merchantSetup/DraftRestaurantView";
import { useCurrentRestaurantQuery } from "../../hooks/useMerchantRestaurants";
import { createLinkingScreens } from "../createLinkingScreens";
import TabNavigator from "../TabNavigator";

/** @type {import("../TabNavigator").TabDefinition[]} */
const TABS = [
	{
		name: "MerchantQueue",
		title: "Orders",
		icon: "receipt",
		linking: "merchant/queue",
		// The screen sets the badge and shows the new-order toast while another tab has the focus.
		isLazy: false,
		getComponent: () => require("../../components/screens/merchant/MerchantQueueScreen").default,
	},
	{
		name: "MerchantMenu",
		title: "Menu",
		icon: "restaurant",
		linking: "merchant/menu",
		getComponent: () => require("../../components/screens/merchant/MerchantMenuScreen").default,
	},
	{
		name: "MerchantSales",
		title: "Sales",
		icon: "stats-chart",
		linking: "merchant/sales",
		getComponent: () => require("../../components/screens/merchant/MerchantSalesScreen").default,
	},
	{
		name: "MerchantSettings",
		title: "Settings",
		icon: "settings",
		linking: "merchant/settings",
		getComponent: () => require("../../components/screens/merchant/MerchantSettingsScreen").default,
	},
];

const NON_OWNER_TABS = TABS.filter(({ name }) => name !== "MerchantSales");

function MerchantTabs() {
	const { data: restaurant } = useCurrentRestaurantQuery();

	if (restaurant?.isOwner && restaurant.status === "draft") {
		return <DraftRestaurantView restaurant={restaurant} />;
	}
	// Every tab exists while the restaurant loads, so that a link to Sales is not dropped.
	return (
		<TabNavigator tabs={restaurant === undefined || restaurant?.isOwner ? TABS : NON_OWNER_TABS} />
	);
}

export const MERCHANT_TABS_ROUTE = {
	name: "MerchantTabs",
	linking: { screens: createLinkingScreens(TABS) },
	getComponent: () => MerchantTabs,
	options: { animation: "fade", gestureEnabled: false },
};
