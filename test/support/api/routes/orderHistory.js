import { buildTimestamp } from "../../../factories/time";
import { createPage, getRecordById } from "../responses";

export const createState = () => ({ historyOrders: [] });

export const routes = {
	"GET /merchant/restaurants/{restaurant_id}/orders": ({ state, query }) =>
		createPage(
			state.historyOrders.filter(
				({ pickupCode }) => !query.pickupCode || pickupCode === query.pickupCode,
			),
			query,
		),
	"POST /merchant/orders/{order_id}/refund"({ state, params }) {
		state.queueEntries = state.queueEntries.filter(({ id }) => id !== params.order_id);
		const order = getRecordById(state.historyOrders, params.order_id);
		return Object.assign(order, { refundedAt: buildTimestamp(0) });
	},
};
