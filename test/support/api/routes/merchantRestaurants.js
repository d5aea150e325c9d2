import { buildPhoto } from "../../../factories/files";
import { buildRestaurant } from "../../../factories/restaurants";
import { createList, getRecordById } from "../responses";

export const createState = () => ({ merchantRestaurants: [buildRestaurant()] });

function updateRestaurant({ state, params }, changes) {
	return Object.assign(getRecordById(state.merchantRestaurants, params.restaurant_id), changes);
}

export const routes = {
	"GET /merchant/restaurants": ({ state }) => createList(state.merchantRestaurants),
	"POST /merchant/restaurants": ({ state, body: { isDraft, ...fields } }) => {
		const restaurant = buildRestaurant({ ...fields, status: isDraft ? "draft" : "pending" });
		state.merchantRestaurants.push(restaurant);
		state.account.role = "staff";
		return restaurant;
	},
	"PATCH /merchant/restaurants/{restaurant_id}": (request) =>
		updateRestaurant(request, request.body),
	"DELETE /merchant/restaurants/{restaurant_id}": ({ state, params }) => {
		state.merchantRestaurants = state.merchantRestaurants.filter(
			({ id }) => id !== params.restaurant_id,
		);
		if (state.merchantRestaurants.length === 0) {
			state.account.role = "customer";
		}
	},
	"POST /merchant/restaurants/{restaurant_id}/submit": (request) =>
		updateRestaurant(request, { status: "pending" }),
	"PUT /merchant/restaurants/{restaurant_id}/photo": (request) =>
		updateRestaurant(request, { photo: buildPhoto() }),
	"DELETE /merchant/restaurants/{restaurant_id}/photo": (request) => {
		updateRestaurant(request, { photo: null });
	},
};
