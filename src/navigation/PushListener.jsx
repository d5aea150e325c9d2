import { useEffect } from "react";

import { QUEUE_PUSH_TYPES } from "../constants/pushTypes";
import { hasMerchantTabs } from "../hooks/useMerchantTabs";
import { usePushRegistration } from "../hooks/usePushRegistration";
import { useReadyAlerts } from "../hooks/useReadyAlerts";
import { useRunAlerts } from "../hooks/useRunAlerts";
import { useServices } from "../hooks/useServices";
import { navigationRef } from "../services/navigation/navigationRef";
import { openOrder } from "../services/navigation/openOrder";
import { openQueue } from "../services/navigation/openQueue";
import { openRun } from "../services/navigation/openRun";
import { selectRestaurant } from "../stores/useRestaurantSelectionStore";
import QueueListener from "./QueueListener";
import { useNavigationStage } from "./useNavigationStage";

/** Handles pushes and in-app alerts. It is mounted only while the routes that they open exist. */
export default function PushListener() {
	const { pushService } = useServices();
	const stage = useNavigationStage();

	usePushRegistration();
	useReadyAlerts(openOrder);
	useRunAlerts(openRun);
	useEffect(() => pushService.onOpen(openPushTarget), [pushService]);

	return stage === "staff" ? <QueueListener /> : null;
}

/** @param {import("../services/adapters/pushService").PushData} data */
function openPushTarget({ type, orderId, runId, restaurantId }) {
	if (QUEUE_PUSH_TYPES.includes(type)) {
		openRestaurantQueue(restaurantId);
	} else if (type === "credit_granted") {
		navigationRef.navigate("Perks");
	} else if (runId) {
		openRun(runId);
	} else if (orderId) {
		openOrder(orderId);
	}
}

function openRestaurantQueue(restaurantId) {
	// The route is missing if the user has been removed from the staff since the push.
	if (hasMerchantTabs()) {
		selectRestaurant(restaurantId);
		openQueue();
	}
}
