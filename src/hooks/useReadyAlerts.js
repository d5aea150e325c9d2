import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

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
	const alertedOrderIds = useRef(new Set());
	const initialReadyOrderIds = useRef(null);

	const showAlertOnce = useEffectEvent((orderId) => {
		if (alertedOrderIds.current.has(orderId)) {
			return;
		}
		alertedOrderIds.current.add(orderId);
		playSuccessHaptic();
		showToast({
			title: "Your order is ready",
			message: "Tap to see your pickup code.",
			tone: "success",
			onPress: () => onOpenOrder(orderId),
		});
	});

	useEffect(() => {
		return pushService.onReady(({ orderId }) => {
			showAlertOnce(orderId);
			invalidateQueriesForEvent(queryClient, { type: "order", id: orderId });
		});
	}, [pushService, queryClient]);

	useEffect(() => {
		if (!activeOrders) {
			return;
		}
		const readyOrderIds = activeOrders.filter(({ state }) => state === "ready").map(({ id }) => id);
		// Otherwise each start of the app would repeat the alert.
		initialReadyOrderIds.current ??= readyOrderIds;
		for (const orderId of readyOrderIds) {
			if (!initialReadyOrderIds.current.includes(orderId)) {
				showAlertOnce(orderId);
			}
		}
	}, [activeOrders]);
}
