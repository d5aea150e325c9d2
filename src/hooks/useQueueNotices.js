import { useCallback, useState } from "react";

import { showErrorToast } from "../services/showErrorToast";
import { playErrorHaptic } from "../utils/haptics";
import {
	formatTargetName,
	getCaptureFailureMessage,
	getConflictMessage,
} from "../utils/queueMessages";
import { labelRunOrders } from "../utils/queueRuns";

/**
 * Holds the notices about removed entries and refused transitions. They stay until dismissed,
 * because a missed one means food that nobody pays for.
 */
export function useQueueNotices() {
	const [notices, setNotices] = useState([]);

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
				showErrorToast(`Couldn't update ${formatTargetName(target)}`, error);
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

	return {
		noticeMessage: notices[0]?.message,
		dismissNotice: () => setNotices((current) => current.slice(1)),
		addRemovalNotice,
		reportTransitionError,
		reportFailedCaptures,
	};
}

function buildNoticeKey(targets) {
	return targets.map(({ id }) => id).join();
}
