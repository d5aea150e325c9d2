import {
	acceptRun,
	markRunCollected,
	markRunReady,
	placeRunOrder,
	sendRun,
	startRun,
} from "./runs";
import { createTeam } from "./teams";

/** Completes `runCount` runs of 12 points with one order of `colleague`, and returns the last run. */
export async function earnPoints(runner, colleague, merchant, runCount) {
	const team = await createTeam(runner, [colleague]);
	let run;
	for (let index = 0; index < runCount; index += 1) {
		run = await startRun(runner, team, merchant);
		await placeRunOrder(colleague, merchant, run);
		await sendRun(runner, run);
		await acceptRun(merchant.owner, run);
		await markRunReady(merchant.owner, run);
		await markRunCollected(merchant.owner, run);
	}
	return run;
}

export function givePoints(member, run, amount) {
	return member.api.post(`/runs/${run.id}/points`, { amount });
}
