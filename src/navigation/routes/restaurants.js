export const RESTAURANT_ROUTES = [
	{
		name: "Search",
		linking: "search",
		getComponent: () => require("../../components/screens/SearchScreen").default,
	},
	{
		name: "Restaurant",
		linking: "restaurants/:restaurantId",
		getComponent: () => require("../../components/screens/RestaurantScreen").default,
	},
	{
		name: "MenuSearch",
		linking: "restaurants/:restaurantId/search",
		getComponent: () => require("../../components/screens/MenuSearchScreen").default,
		options: { animation: "fade" },
	},
	{
		name: "Item",
		linking: "restaurants/:restaurantId/items/:menuItemId",
		getComponent: () => require("../../components/screens/ItemScreen").default,
		options: { animation: "slide_from_bottom" },
	},
];
