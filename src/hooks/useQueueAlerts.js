import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useState } from "react";

import { useClockStore } from "../stores/useClockStore";
import { showToast } from "../stores/useToastStore";
import { getErrorMessage } from "../utils/getErrorMessage";
import { playErrorHaptic, playSuccessHaptic } from "../utils/haptics";
import { getConflictMessage, getRemovalMessage } from "../utils/queueMessages";
import { hasLocalTransition } from "./useMerchantQueue";
import { useQueueChanges } from "./useQueueChanges";

/**
 * Alerts staff to what they didn't do themselves: a new order, a removed one, a refused transition.
 * Notices stay until dismissed, because a missed one means food that nobody pays for.
 * @param {import("@tanstack/react-query").UseQueryResult} queueQuery
 * @param {(entry: object) => void} onNewOrder
 */
export function useQueueAlerts(queueQuery, onNewOrder) {
	const queryClient = useQueryClient();
	const clockOffsetMs = useClockStore((state) => state.offsetMs);
	const [notices, setNotices] = useState([]);

	// An order keeps its first notice: a refusal is more specific than the removal that follows it.
	const addNotice = useCallback((orderId, message) => {
		setNotices((current) =>
			current.some((notice) => notice.orderId === orderId)
				? current
				: [{ orderId, message }, ...current],
		);
	}, []);

	const reportTransitionError = useCallback(
		(entry, error) => {
			playErrorHaptic();
			const conflictMessage = getConflictMessage(entry, error);
			if (conflictMessage) {
				addNotice(entry.id, conflictMessage);
			} else {
				const title = `Couldn't update order ${entry.pickupCode}`;
				showToast({ tone: "danger", title, message: getErrorMessage(error) });
			}
		},
		[addNotice],
	);

	useQueueChanges(queueQuery, {
		onAdd(entry) {
			playSuccessHaptic();
			onNewOrder(entry);
		},
		onRemove(entry) {
			if (!hasLocalTransition(queryClient, entry.id)) {
				addNotice(entry.id, getRemovalMessage(entry, queueQuery.dataUpdatedAt + clockOffsetMs));
			}
		},
	});

	return {
		noticeMessage: notices[0]?.message,
		dismissNotice: () => setNotices((current) => current.slice(1)),
		reportTransitionError,
	};
}
