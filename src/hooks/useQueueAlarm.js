import { useEffect, useState } from "react";

import { isScheduledForLater } from "../utils/queueTiming";
import { useNow } from "./useNow";
import { useQueueChanges } from "./useQueueChanges";
import { useServices } from "./useServices";

const TICK_INTERVAL_MS = 1_000;
export const ARRIVAL_ALARM_DURATION_MS = 10_000;
export const DISCONNECTION_ALERT_INTERVAL_MS = 30_000;

/**
 * Runs the alarm while a placed entry is due, and for ARRIVAL_ALARM_DURATION_MS after the arrival of
 * one that is scheduled for later.
 * @param {import("../services/api/schema").QueueEntry[] | undefined} entries
 * @param {boolean} isEnabled
 */
export function useNewOrderAlarm(entries, isEnabled) {
	const { alarmService } = useServices();
	const nowMs = useNow(TICK_INTERVAL_MS);
	const [latestArrival, setLatestArrival] = useState(null);
	useQueueChanges(entries, { onEntryAdd: ({ id }) => setLatestArrival({ id, timeMs: nowMs }) });

	function requiresAlarm(entry) {
		const isRecentArrival =
			entry.id === latestArrival?.id && nowMs < latestArrival.timeMs + ARRIVAL_ALARM_DURATION_MS;
		return entry.state === "placed" && (isRecentArrival || !isScheduledForLater(entry, nowMs));
	}

	const isAlarmActive = isEnabled && Boolean(entries?.some(requiresAlarm));

	useEffect(() => {
		if (!isAlarmActive) {
			return undefined;
		}
		alarmService.startAlarm();
		return () => {
			alarmService.stopAlarm();
		};
	}, [alarmService, isAlarmActive]);
}

/** Repeats the short alert while `isActive`. The alarm would be mistaken for a new order. */
export function useDisconnectionAlert(isActive) {
	const { alarmService } = useServices();

	useEffect(() => {
		if (!isActive) {
			return undefined;
		}
		const playAlert = () => alarmService.playCancellationAlert();
		playAlert();
		const timer = setInterval(playAlert, DISCONNECTION_ALERT_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [alarmService, isActive]);
}
