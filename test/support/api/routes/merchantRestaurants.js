import { buildRestaurant } from "../../../factories/restaurants";
import { createList } from "../responses";

export const createState = () => ({ merchantRestaurants: [buildRestaurant()] });

export const routes = {
	"GET /merchant/restaurants": ({ state }) => createList(state.merchantRestaurants),
};
