import { buildTimestamp } from "../../../factories/time";
import { createList, getRecordById } from "../responses";

const REST_OF_DAY_MINUTES = 600;

export const createState = () => ({ queueEntries: [] });

export const routes = {
	"GET /merchant/restaurants/{restaurant_id}/queue": ({ state }) => createList(state.queueEntries),
	"POST /merchant/orders/{order_id}/accept": (request) =>
		updateEntry(request, {
			state: "accepted",
			promisedAt: buildTimestamp(request.body.prepMinutes),
		}),
	"POST /merchant/orders/{order_id}/ready": (request) =>
		updateEntry(request, { state: "ready", readyAt: buildTimestamp(0) }),
	"POST /merchant/orders/{order_id}/reject": rejectOrder,
	"POST /merchant/orders/{order_id}/collect": (request) =>
		removeEntry(request, { state: "collected" }),
	"POST /merchant/runs/{run_id}/accept": (request) =>
		listRunOrders(updateEntry(request, { state: "accepted" })),
	"POST /merchant/runs/{run_id}/ready": (request) =>
		listRunOrders(updateEntry(request, { state: "ready", readyAt: buildTimestamp(0) })),
	"POST /merchant/runs/{run_id}/reject": (request) =>
		listRunOrders(removeEntry(request, { state: "rejected" })),
	"POST /merchant/runs/{run_id}/collect": (request) =>
		listRunOrders(removeEntry(request, { state: "collected" })),
	"POST /merchant/orders/{order_id}/delay": delayEntry,
	"POST /merchant/runs/{run_id}/delay": (request) => listRunOrders(delayEntry(request)),
	"PUT /merchant/restaurants/{restaurant_id}/pause": (request) =>
		setPause(request, buildTimestamp(request.body.minutes ?? REST_OF_DAY_MINUTES)),
	"DELETE /merchant/restaurants/{restaurant_id}/pause": (request) => setPause(request, null),
};

function delayEntry({ state, params, body }) {
	const entry = getRecordById(state.queueEntries, params.run_id ?? params.order_id);
	const { minutes, expectedPromisedAt = entry.promisedAt } = body;
	if (expectedPromisedAt === entry.promisedAt) {
		entry.promisedAt = new Date(Date.parse(entry.promisedAt) + minutes * 60_000).toISOString();
	}
	return entry;
}

function setPause({ state, params }, pausedUntil) {
	const restaurant = getRecordById(state.merchantRestaurants, params.restaurant_id);
	return Object.assign(restaurant, { pausedUntil, unavailableReason: pausedUntil && "paused" });
}

function rejectOrder(request) {
	const orderId = request.params.order_id;
	const runEntry = request.state.queueEntries.find(({ runOrders }) =>
		runOrders.some(({ id }) => id === orderId),
	);
	if (!runEntry) {
		return removeEntry(request, { state: "rejected" });
	}
	runEntry.runOrders = runEntry.runOrders.filter(({ id }) => id !== orderId);
	return { ...runEntry, id: orderId, state: "rejected" };
}

function listRunOrders(entry) {
	return createList(entry.runOrders.map((runOrder) => ({ ...entry, ...runOrder })));
}

function updateEntry({ state, params }, changes) {
	const entry = getRecordById(state.queueEntries, params.run_id ?? params.order_id);
	const runOrders = entry.runOrders.map((runOrder) => ({ ...runOrder, state: changes.state }));
	return Object.assign(entry, changes, { runOrders });
}

function removeEntry({ state, params }, changes) {
	const entry = updateEntry({ state, params }, changes);
	state.queueEntries = state.queueEntries.filter(({ id }) => id !== entry.id);
	return entry;
}
