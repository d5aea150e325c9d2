import { navigationRef } from "./navigationRef";

/** Opens Run detail from outside a screen. */
export function openRun(runId) {
	navigationRef.navigate("RunDetail", { runId });
}
