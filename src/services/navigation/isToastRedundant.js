import { useNetworkStore } from "../../stores/useNetworkStore";
import { orderKeys } from "../queryKeys";
import { navigationRef } from "./navigationRef";

/** Returns whether the focused screen makes a toast about the order or run `targetId` unnecessary. */
export function isToastRedundant(queryClient, targetId) {
	const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
	if (route?.name === "RunDetail") {
		return route.params.runId === targetId;
	}
	// Without push, the toast on OrderStatus substitutes for the notification.
	if (route?.name === "OrderStatus" && useNetworkStore.getState().isPushRegistered) {
		const { orderId } = route.params;
		const order = queryClient.getQueryData(orderKeys.detail(orderId));
		return orderId === targetId || order?.runId === targetId;
	}
	return false;
}
