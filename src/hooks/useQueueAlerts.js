import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useState } from "react";

import { useClockStore } from "../stores/useClockStore";
import { showToast } from "../stores/useToastStore";
import { getErrorMessage } from "../utils/getErrorMessage";
import { playErrorHaptic, playSuccessHaptic } from "../utils/haptics";
import {
	formatTargetName,
	getCaptureFailureMessage,
	getConflictMessage,
	getRemovalMessage,
	getRunOrderRemovalMessage,
} from "../utils/queueMessages";
import { labelRunOrders } from "../utils/queueRuns";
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
	const updatedAtMs = queueQuery.dataUpdatedAt + clockOffsetMs;

	// A response is more specific than a removal, so its notice wins whichever arrives first.
	const addResponseNotice = useCallback((targets, message) => {
		const key = buildNoticeKey(targets);
		setNotices((current) => [{ key, message }, ...current.filter((notice) => notice.key !== key)]);
	}, []);

	function addRemovalNotice(targets, message) {
		const key = buildNoticeKey(targets);
		setNotices((current) =>
			current.some((notice) => notice.key === key) ? current : [{ key, message }, ...current],
		);
	}

	const reportTransitionError = useCallback(
		(target, error) => {
			playErrorHaptic();
			const conflictMessage = getConflictMessage(target, error);
			if (conflictMessage) {
				addResponseNotice([target], conflictMessage);
			} else {
				const title = `Couldn't update ${formatTargetName(target)}`;
				showToast({ tone: "danger", title, message: getErrorMessage(error) });
			}
		},
		[addResponseNotice],
	);

	const reportFailedCaptures = useCallback(
		(entry, updatedOrders) => {
			const failedOrders = labelRunOrders(entry).filter(({ id }) =>
				updatedOrders.some((order) => order.id === id && order.rejectionCause === "capture_failed"),
			);
			if (failedOrders.length > 0) {
				playErrorHaptic();
				addResponseNotice(failedOrders, getCaptureFailureMessage(entry, failedOrders));
			}
		},
		[addResponseNotice],
	);

	useQueueChanges(queueQuery, {
		onAdd(entry) {
			playSuccessHaptic();
			onNewOrder(entry);
		},
		onRemove(entry) {
			if (!hasLocalTransition(queryClient, entry.id)) {
				addRemovalNotice([entry], getRemovalMessage(entry, updatedAtMs));
			}
		},
		onRunOrdersRemove(entry, runOrders) {
			// A local acceptance doesn't suppress this notice: its response may be lost or an error.
			const unexpectedOrders = runOrders.filter(
				(runOrder) =>
					!hasLocalTransition(queryClient, runOrder.id, "reject") &&
					!hasLocalTransition(queryClient, entry.id, "reject"),
			);
			if (unexpectedOrders.length > 0) {
				const message = getRunOrderRemovalMessage(entry, unexpectedOrders, updatedAtMs);
				addRemovalNotice(unexpectedOrders, message);
			}
		},
	});

	return {
		noticeMessage: notices[0]?.message,
		dismissNotice: () => setNotices((current) => current.slice(1)),
		reportTransitionError,
		reportFailedCaptures,
	};
}

function buildNoticeKey(targets) {
	return targets.map(({ id }) => id).join();
}
