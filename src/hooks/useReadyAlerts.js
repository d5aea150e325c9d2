import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { isToastRedundant } from "../services/navigation/isToastRedundant";
import { showAlertOnce } from "../stores/useReadyAlertStore";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useActiveOrdersQuery } from "./useOrders";
import { useServices } from "./useServices";

/**
 * Shows one toast and plays one haptic for each order that becomes ready, whether a push, the
 * WebSocket or a poll reports it first. `useRunAlerts` covers the orders in a run.
 * @param {(orderId: string) => void} onOpenOrder Called when the user taps the toast.
 */
export function useReadyAlerts(onOpenOrder) {
	const { pushService } = useServices();
	const queryClient = useQueryClient();
	const { data: activeOrders } = useActiveOrdersQuery();

	const showOrderAlert = useEffectEvent((orderId) => {
		const toast = {
			title: "Your order is ready",
			message: "Tap to see your pickup code.",
			onPress: () => onOpenOrder(orderId),
		};
		if (showAlertOnce(orderId, isToastRedundant(queryClient, orderId) ? null : toast)) {
			// The list and the detail are polled separately, and neither may lag behind the toast.
			invalidateQueriesForEvent(queryClient, { type: "order", id: orderId });
		}
	});

	useEffect(
		() => pushService.onReady(({ orderId, runId }) => !runId && showOrderAlert(orderId)),
		[pushService],
	);

	useEffect(() => {
		for (const order of activeOrders ?? []) {
			if (order.state === "ready" && !order.runId) {
				showOrderAlert(order.id);
			}
		}
	}, [activeOrders]);
}
