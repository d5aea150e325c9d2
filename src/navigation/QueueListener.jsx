import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useIsQueueDisconnected } from "../hooks/useIsQueueDisconnected";
import { useQueueQuery } from "../hooks/useMerchantQueue";
import { useCurrentRestaurantQuery } from "../hooks/useMerchantRestaurants";
import { useIsMerchantMode } from "../hooks/useMerchantTabs";
import { useDisconnectionAlert, useNewOrderAlarm } from "../hooks/useQueueAlarm";
import { useQueueRemovals } from "../hooks/useQueueRemovals";
import { useServices } from "../hooks/useServices";
import { navigationRef } from "../services/navigation/navigationRef";
import { openQueue } from "../services/navigation/openQueue";
import { showToast } from "../stores/useToastStore";
import { buildRemovalNotice } from "../utils/queueRemovals";

/** Plays the current restaurant's alerts on every screen, and keeps the merchant screens awake. */
export default function QueueListener() {
	const { data: restaurant } = useCurrentRestaurantQuery();

	return restaurant && restaurant.status !== "draft" ? (
		<RestaurantQueueListener key={restaurant.id} restaurantId={restaurant.id} />
	) : null;
}

function RestaurantQueueListener({ restaurantId }) {
	const { alarmService, keepAwakeService } = useServices();
	const queueQuery = useQueueQuery(restaurantId);
	const isDisconnected = useIsQueueDisconnected(queueQuery);
	const isMerchantMode = useIsMerchantMode();
	const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

	// In the background or without a connection, no refetch would arrive to stop the alarm.
	useNewOrderAlarm(queueQuery.data, isForeground && !isDisconnected);
	useDisconnectionAlert(isForeground && isMerchantMode && isDisconnected);
	useQueueRemovals(restaurantId, queueQuery.data, (removedOrders) => {
		alarmService.playCancellationAlert();
		if (navigationRef.getCurrentRoute().name !== "MerchantQueue") {
			const { title, message } = buildRemovalNotice(removedOrders);
			showToast({ tone: "danger", title, message, onPress: openQueue });
		}
	});

	useEffect(() => {
		if (!isMerchantMode) {
			return undefined;
		}
		keepAwakeService.activateKeepAwake();
		return () => {
			keepAwakeService.deactivateKeepAwake();
		};
	}, [isMerchantMode, keepAwakeService]);

	return null;
}
