import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useReadyAlertStore } from "../stores/useReadyAlertStore";
import { showToast } from "../stores/useToastStore";
import { playSuccessHaptic } from "../utils/haptics";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useActiveOrdersQuery } from "./useOrders";
import { useServices } from "./useServices";

/**
 * Shows one toast and plays one haptic for each order that becomes ready, whether a push, the
 * WebSocket or a poll reports it first.
 * @param {(orderId: string) => void} onOpenOrder Called when the user taps the toast.
 */
export function useReadyAlerts(onOpenOrder) {
	const { pushService } = useServices();
	const queryClient = useQueryClient();
	const { data: activeOrders } = useActiveOrdersQuery();

	const showAlertOnce = useEffectEvent((orderId) => {
		const { alertedOrderIds, addAlertedOrder } = useReadyAlertStore.getState();
		if (alertedOrderIds.includes(orderId)) {
			return;
		}
		addAlertedOrder(orderId);
		// The list and the detail are polled separately, and neither may lag behind the toast.
		invalidateQueriesForEvent(queryClient, { type: "order", id: orderId });
		playSuccessHaptic();
		showToast({
			title: "Your order is ready",
			message: "Tap to see your pickup code.",
			tone: "success",
			onPress: () => onOpenOrder(orderId),
		});
	});

	useEffect(() => pushService.onReady(({ orderId }) => showAlertOnce(orderId)), [pushService]);

	useEffect(() => {
		for (const order of activeOrders ?? []) {
			if (order.state === "ready") {
				showAlertOnce(order.id);
			}
		}
	}, [activeOrders]);
}
