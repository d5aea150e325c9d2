import { buildPickupSlot } from "../../../factories/checkout";
import { buildOrder, buildQuote } from "../../../factories/orders";
import { createList, getRecordById } from "../responses";

export const createState = () => ({ pickupSlots: [buildPickupSlot()], quote: buildQuote() });

export const routes = {
	"GET /restaurants/{restaurant_id}/pickup-slots": ({ state }) => createList(state.pickupSlots),
	"POST /orders/quote": ({ state }) => state.quote,
	"POST /orders": ({ state, body: { id, restaurantId, pickupCode, pickupAt = null } }) => {
		const restaurant = getRecordById(state.restaurants, restaurantId);
		const order = buildOrder({ ...state.quote, id, restaurant, pickupCode, pickupAt });
		state.orders.unshift(order);
		return order;
	},
};
