import { useEffect } from "react";

import { usePushRegistration } from "../hooks/usePushRegistration";
import { useReadyAlerts } from "../hooks/useReadyAlerts";
import { useRunAlerts } from "../hooks/useRunAlerts";
import { useServices } from "../hooks/useServices";
import { navigationRef } from "./navigationRef";
import { openOrder } from "./openOrder";
import { openRun } from "./openRun";

/** Handles pushes and ready alerts. It is mounted only while the routes that they open exist. */
export default function PushListener() {
	const { pushService } = useServices();

	usePushRegistration();
	useReadyAlerts(openOrder);
	useRunAlerts(openRun);
	useEffect(() => pushService.onOpen(openPushTarget), [pushService]);

	return null;
}

/** @param {import("../services/adapters/pushService").PushData} data */
function openPushTarget({ type, orderId, runId }) {
	if (type === "credit_granted") {
		navigationRef.navigate("Perks");
	} else if (runId) {
		openRun(runId);
	} else if (orderId) {
		openOrder(orderId);
	}
}
