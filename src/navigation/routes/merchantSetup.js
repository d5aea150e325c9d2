export const RESTAURANT_SETUP_ROUTE = {
	name: "RestaurantSetup",
	getComponent: () => require("../../components/screens/merchant/RestaurantSetupScreen").default,
	// The iOS back gesture would leave the wizard instead of returning to its previous step.
	options: { gestureEnabled: false },
};

export const MERCHANT_SETUP_ROUTES = [
	RESTAURANT_SETUP_ROUTE,
	{
		name: "EditRestaurant",
		getComponent: () => require("../../components/screens/merchant/EditRestaurantScreen").default,
	},
	{
		name: "CoverPhoto",
		getComponent: () => require("../../components/screens/merchant/CoverPhotoScreen").default,
	},
	{
		name: "ClosedDates",
		getComponent: () => require("../../components/screens/merchant/ClosedDatesScreen").default,
	},
];
