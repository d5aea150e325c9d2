import { placeRunOrder, sendRun, startRun } from "./runs";
import { createTeam } from "./teams";

/**
 * Creates a team and sends a run with one order per member. `buildCart(memberIndex)` returns that
 * order's cart overrides. Returns `{run, orders}`.
 */
export async function createSentRun(runner, members, merchant, buildCart) {
	const run = await startRun(runner, await createTeam(runner, members), merchant);
	const orders = [];
	for (const [index, member] of members.entries()) {
		orders.push(await placeRunOrder(member, merchant, run, buildCart?.(index)));
	}
	await sendRun(runner, run);
	return { run, orders };
}
