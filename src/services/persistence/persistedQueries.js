import { hashKey } from "@tanstack/react-query";

import { isRunFinished, isUserInvolved } from "../../utils/runSummary";
import { accountKeys, orderKeys, placeKeys, restaurantKeys, runKeys } from "../queryKeys";

/** This entry also restores each active order's own query, so a finished order leaves no entry. */
export const ACTIVE_ORDERS_KEY = orderKeys.list("active");

// The app needs these to start and to show a pickup code, so they are never evicted.
const REQUIRED_KEYS = [accountKeys.all, placeKeys.saved, ACTIVE_ORDERS_KEY, runKeys.active];

/** Returns true if the query is stored on the device. */
export function isPersistedKey(queryKey) {
	return includesKey(REQUIRED_KEYS, queryKey) || isRestaurantKey(queryKey) || isRunKey(queryKey);
}

/** Returns true for the query of a run that has finished, or that doesn't involve the user. */
export function isObsoleteRunQuery({ queryKey, state }) {
	return isRunKey(queryKey) && (isRunFinished(state.data) || !isUserInvolved(state.data));
}

/** Returns true for a restaurant, its menu, its popular items, and a list without search text. */
export function isRestaurantKey(queryKey) {
	const parameter = getKeyParameter(queryKey);
	const { list, detail, menu, popularItems } = restaurantKeys;
	const keys = [list, detail, menu, popularItems].map((buildKey) => buildKey(parameter));
	return !parameter?.q && includesKey(keys, queryKey);
}

/** Returns the order's id if `queryKey` is the key of one order, and null otherwise. */
export function getOrderIdFromKey(queryKey) {
	const parameter = getKeyParameter(queryKey);
	return includesKey([orderKeys.detail(parameter)], queryKey) ? parameter : null;
}

function isRunKey(queryKey) {
	const runId = queryKey.at(-1);
	return Boolean(runId) && includesKey([runKeys.detail(runId)], queryKey);
}

// A restaurant or order key has the form [resource, kind, id or filters, ...].
function getKeyParameter(queryKey) {
	return queryKey[2];
}

function includesKey(keys, queryKey) {
	return keys.map(hashKey).includes(hashKey(queryKey));
}
