import { buildPickupSlot } from "../../../factories/checkout";
import { buildOrder, buildOrderLine, buildQuote } from "../../../factories/orders";
import { createList, getRecordById } from "../responses";

export const createState = () => ({
	pickupSlots: [buildPickupSlot()],
	quote: buildQuote(),
	/** The response to a reorder. Null returns all of the order's lines as available. */
	reorder: null,
});

export const routes = {
	"GET /restaurants/{restaurant_id}/pickup-slots": ({ state }) => createList(state.pickupSlots),
	"GET /orders/{order_id}/reorder": ({ state, params }) =>
		state.reorder ?? {
			lines: getRecordById(state.orders, params.order_id).lines,
			unavailableLines: [],
		},
	"POST /orders/quote": ({ state }) => state.quote,
	"POST /orders": ({ state, body }) => {
		const order = buildOrder({
			...state.quote,
			id: body.id,
			runId: body.runId ?? null,
			restaurant: getRecordById(state.restaurants, body.restaurantId),
			lines: body.lines.map((line) => buildOrderLine(line)),
			card: state.paymentMethods.find(({ id }) => id === body.paymentMethodId) ?? null,
			pickupCode: body.pickupCode,
			pickupAt: body.pickupAt,
		});
		state.orders.unshift(order);
		return order;
	},
};
