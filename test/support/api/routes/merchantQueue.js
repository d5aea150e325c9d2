import { buildTimestamp } from "../../../factories/time";
import { createList, getRecordById } from "../responses";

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
	"POST /merchant/orders/{order_id}/reject": (request) =>
		removeEntry(request, { state: "rejected" }),
	"POST /merchant/orders/{order_id}/collect": (request) =>
		removeEntry(request, { state: "collected" }),
};

function updateEntry({ state, params }, changes) {
	return Object.assign(getRecordById(state.queueEntries, params.order_id), changes);
}

function removeEntry({ state, params }, changes) {
	const entry = updateEntry({ state, params }, changes);
	state.queueEntries = state.queueEntries.filter(({ id }) => id !== entry.id);
	return entry;
}
