import { completeRun } from "./runs";
import { createTeam } from "./teams";

/** Completes `runCount` runs of 12 points with one order of `colleague`, and returns the last run. */
export async function earnPoints(runner, colleague, merchant, runCount) {
	const team = await createTeam(runner, [colleague]);
	let run;
	for (let index = 0; index < runCount; index += 1) {
		run = await completeRun(runner, team, merchant, colleague);
	}
	return run;
}

export function givePoints(member, run, amount) {
	return member.api.post(`/runs/${run.id}/points`, { amount });
}
