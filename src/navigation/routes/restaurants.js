export const RESTAURANT_ROUTES = [
	{
		name: "Restaurant",
		linking: "restaurants/:restaurantId",
		getComponent: () => require("../../components/screens/RestaurantScreen").default,
	},
	{
		name: "Item",
		linking: "restaurants/:restaurantId/items/:menuItemId",
		getComponent: () => require("../../components/screens/ItemScreen").default,
		options: { animation: "slide_from_bottom" },
	},
];
