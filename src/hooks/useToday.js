import { getCalendarDate } from "../utils/calendarDates";
import { useNow } from "./useNow";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current date in `timeZone` by the server's clock, as "YYYY-MM-DD". */
export function useToday(timeZone) {
	return getCalendarDate(useNow(UPDATE_INTERVAL_MS), timeZone);
}
