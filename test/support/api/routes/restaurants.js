import { createList, createPage, getRecordById } from "../responses";

export const createState = () => ({ restaurants: [], menuItems: [] });

export const routes = {
	"GET /restaurants": ({ state, query }) => {
		const hasCuisine = ({ cuisines }) => !query.cuisine || cuisines.includes(query.cuisine);
		return createPage(state.restaurants.filter(hasCuisine), query);
	},
	"GET /restaurants/{restaurant_id}": ({ state, params }) =>
		getRecordById(state.restaurants, params.restaurant_id),
	"GET /restaurants/{restaurant_id}/menu": ({ state, params }) =>
		createList(state.menuItems.filter(({ restaurantId }) => restaurantId === params.restaurant_id)),
};
