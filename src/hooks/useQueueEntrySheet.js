import { useCallback, useState } from "react";

/** The state of QueueEntrySheet. `sheet` keeps its target after closing, for the exit animation. */
export function useQueueEntrySheet() {
	const [sheet, setSheet] = useState(null);

	return {
		sheet,
		openRejectSheet: useCallback(
			(target) => setSheet({ action: "reject", target, isVisible: true }),
			[],
		),
		openDelaySheet: useCallback(
			(target) => setSheet({ action: "delay", target, isVisible: true }),
			[],
		),
		closeSheet: () => setSheet((current) => ({ ...current, isVisible: false })),
	};
}
