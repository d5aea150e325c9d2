import { toZonedMoment } from "../utils/time";
import { useNow } from "./useNow";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time in `timeZone` as "HH:mm", the format of hours and time windows. */
export function useTimeOfDay(timeZone) {
	return toZonedMoment(useNow(UPDATE_INTERVAL_MS), timeZone).format("HH:mm");
}
