import { useEffect } from "react";

import { usePushRegistration } from "../hooks/usePushRegistration";
import { useReadyAlerts } from "../hooks/useReadyAlerts";
import { useServices } from "../hooks/useServices";
import { openOrder } from "./openOrder";

/** Handles pushes and ready alerts. It is mounted only while the routes that they open exist. */
export default function PushListener() {
	const { pushService } = useServices();

	usePushRegistration();
	useReadyAlerts(openOrder);
	useEffect(() => pushService.onOpen(openPushTarget), [pushService]);

	return null;
}

/** @param {import("../services/adapters/pushService").PushData} data */
function openPushTarget({ orderId }) {
	if (orderId) {
		openOrder(orderId);
	}
}
