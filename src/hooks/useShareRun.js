import { createURL } from "expo-linking";

import { showErrorToast } from "../services/showErrorToast";
import { formatRunTitle } from "../utils/runSummary";
import { formatTime } from "../utils/time";
import { useServices } from "./useServices";

/**
 * Returns a function that opens the share sheet with a link to `run`.
 * @param {import("../services/api/schema").RunSummary} run
 */
export function useShareRun(run) {
	const { sharingService } = useServices();

	return async function shareRun() {
		const title = formatRunTitle({ ...run, isRunner: false });
		const time = formatTime(run.cutoffAt, run.restaurant.timeZone);
		const text = `${title}. Add your order on Swingby by ${time}: ${createURL(`runs/${run.id}`)}`;
		try {
			await sharingService.shareText({ title, text });
		} catch (error) {
			showErrorToast("Couldn't share the run", error);
		}
	};
}
