import { createPage, getRecordById } from "../responses";

export const createState = () => ({ orders: [] });

export const routes = {
	"GET /orders": ({ state, query }) => {
		const hasStatus = ({ isActive }) => !query.status || isActive === (query.status === "active");
		return createPage(state.orders.filter(hasStatus), query);
	},
	"GET /orders/{order_id}": ({ state, params }) => getRecordById(state.orders, params.order_id),
	"POST /orders/{order_id}/cancel": ({ state, params }) =>
		Object.assign(getRecordById(state.orders, params.order_id), {
			state: "cancelled",
			isActive: false,
		}),
};
