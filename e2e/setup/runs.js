import { placeOrder } from "./orders";

export function startRun(runner, team, { restaurant }, overrides) {
	return runner.api.post("/runs", {
		teamId: team.id,
		restaurantId: restaurant.id,
		cutoffMinutes: 10,
		...overrides,
	});
}

export function joinRun(member, run) {
	return member.api.post(`/runs/${run.id}/join`);
}

/** Places an order in `run`, as `placeOrder` does. */
export function placeRunOrder(member, merchant, run, cartOverrides) {
	return placeOrder(member, merchant, { runId: run.id, ...cartOverrides });
}

export function sendRun(runner, run) {
	return runner.api.post(`/runs/${run.id}/send`);
}

export function cancelRun(runner, run) {
	return runner.api.post(`/runs/${run.id}/cancel`);
}

export function acceptRun(staff, run, prepMinutes = 12) {
	return staff.api.post(`/merchant/runs/${run.id}/accept`, { prepMinutes });
}

export function rejectRun(staff, run, reason = "Too busy right now") {
	return staff.api.post(`/merchant/runs/${run.id}/reject`, { reason });
}

export function markRunReady(staff, run) {
	return staff.api.post(`/merchant/runs/${run.id}/ready`);
}

export function markRunCollected(staff, run) {
	return staff.api.post(`/merchant/runs/${run.id}/collect`);
}

/** Starts a run with one order of `colleague`, takes it to "collected", and returns it. */
export async function completeRun(runner, team, merchant, colleague) {
	const run = await startRun(runner, team, merchant);
	await placeRunOrder(colleague, merchant, run);
	await sendRun(runner, run);
	await acceptRun(merchant.owner, run);
	await markRunReady(merchant.owner, run);
	await markRunCollected(merchant.owner, run);
	return run;
}
