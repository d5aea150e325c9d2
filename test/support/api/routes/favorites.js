import { getRecordById } from "../responses";

export const routes = {
	"PUT /restaurants/{restaurant_id}/favorite": ({ state, params }) => {
		getRecordById(state.restaurants, params.restaurant_id).isFavorite = true;
	},
	"DELETE /restaurants/{restaurant_id}/favorite": ({ state, params }) => {
		getRecordById(state.restaurants, params.restaurant_id).isFavorite = false;
	},
};
