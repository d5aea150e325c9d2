import { createPage, getRecordById } from "../responses";

export const createState = () => ({
	orders: [],
	receipt: { title: "Your receipt from Kumo Noodle Bar", text: "Total: $15.75\n" },
});

export const routes = {
	"GET /orders": ({ state, query }) => {
		const hasStatus = ({ isActive }) => !query.status || isActive === (query.status === "active");
		return createPage(state.orders.filter(hasStatus), query);
	},
	"GET /orders/{order_id}": ({ state, params }) => getRecordById(state.orders, params.order_id),
	"GET /orders/{order_id}/receipt": ({ state }) => state.receipt,
	"POST /orders/{order_id}/receipt/email": () => undefined,
	"POST /orders/{order_id}/cancel": ({ state, params }) =>
		Object.assign(getRecordById(state.orders, params.order_id), {
			state: "cancelled",
			isActive: false,
		}),
};
