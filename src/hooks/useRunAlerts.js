import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

import { getRun } from "../services/api/runs";
import { isToastRedundant } from "../services/navigation/isToastRedundant";
import { orderKeys } from "../services/queryKeys";
import { showAlertOnce } from "../stores/useReadyAlertStore";
import { getRunAlert } from "../utils/runOrdering";
import { invalidateQueriesForEvent } from "./useLiveEvents";
import { useActiveRunsQuery } from "./useRuns";
import { useServices } from "./useServices";

/**
 * Alerts once when one of the user's runs is ready, and a member once more when it is collected,
 * whether a push, the WebSocket or a poll reports it first.
 * @param {(runId: string) => void} onOpenRun Called when the user taps the toast.
 */
export function useRunAlerts(onOpenRun) {
	const { apiClient, pushService } = useServices();
	const queryClient = useQueryClient();
	const { data: activeRuns } = useActiveRunsQuery();
	const previousRunsRef = useRef([]);

	const showRunAlert = useEffectEvent((run) => {
		const alert = getRunAlert(run);
		const onPress = () => onOpenRun(run.id);
		const toast = isToastRedundant(queryClient, run.id) ? null : { ...alert, onPress };
		if (alert && showAlertOnce(`${run.id}:${run.state}`, toast)) {
			// No screen may lag behind the toast.
			invalidateQueriesForEvent(queryClient, { type: "run", id: run.id });
			queryClient.invalidateQueries({ queryKey: orderKeys.all });
		}
	});

	const checkRun = useEffectEvent((runId) => {
		getRun(apiClient, runId).then(showRunAlert, () =>
			invalidateQueriesForEvent(queryClient, { type: "run", id: runId }),
		);
	});

	// A push doesn't carry the user's role in the run.
	useEffect(() => pushService.onReady(({ runId }) => runId && checkRun(runId)), [pushService]);

	useEffect(() => {
		if (!activeRuns) {
			return;
		}
		activeRuns.forEach((run) => showRunAlert(run));
		// A run leaves the list when it is either collected or cancelled.
		previousRunsRef.current
			.filter((run) => run.hasOrdered && !activeRuns.some(({ id }) => id === run.id))
			.forEach((run) => checkRun(run.id));
		previousRunsRef.current = activeRuns;
	}, [activeRuns]);
}
