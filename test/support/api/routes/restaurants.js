import { createList, createPage, getRecordById } from "../responses";

export const createState = () => ({ restaurants: [], menuItems: [] });

export const routes = {
	"GET /restaurants": ({ state, query }) => {
		const matches = state.restaurants.filter((restaurant) => matchesQuery(restaurant, query));
		return createPage(matches, query);
	},
	"GET /restaurants/{restaurant_id}": ({ state, params }) =>
		getRecordById(state.restaurants, params.restaurant_id),
	"GET /restaurants/{restaurant_id}/menu": ({ state, params }) =>
		createList(state.menuItems.filter(({ restaurantId }) => restaurantId === params.restaurant_id)),
};

function matchesQuery(
	restaurant,
	{ q = "", radius, cuisine, openNow, favoritesOnly, acceptsPoints },
) {
	const names = [restaurant.name, restaurant.matchingItem?.name];
	return (
		names.some((name) => name?.toLowerCase().includes(q.toLowerCase())) &&
		(!radius || restaurant.distanceMeters <= Number(radius)) &&
		(!cuisine || restaurant.cuisines.includes(cuisine)) &&
		(!openNow || restaurant.isOpen) &&
		(!favoritesOnly || restaurant.isFavorite) &&
		(!acceptsPoints || restaurant.acceptsPoints)
	);
}
