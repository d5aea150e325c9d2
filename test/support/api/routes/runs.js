import { buildRun } from "../../../factories/runs";
import { buildTimestamp } from "../../../factories/time";
import { createPage, getRecordById } from "../responses";

export const createState = () => ({ runs: [] });

function updateRun({ state, params }, changes) {
	return Object.assign(getRecordById(state.runs, params.run_id), changes);
}

export const routes = {
	"GET /runs": ({ state, query }) => {
		const hasTeam = (run) => !query.teamId || run.teamId === query.teamId;
		const hasStatus = (run) => !query.status || ["open", "sent", "ready"].includes(run.state);
		return createPage(state.runs.filter(hasTeam).filter(hasStatus), query);
	},
	"POST /runs": ({ state, body }) => {
		const run = buildRun({
			teamId: body.teamId,
			restaurant: state.restaurants.find(({ id }) => id === body.restaurantId),
			runnerId: state.account.id,
			runnerName: state.account.displayName,
			isRunner: true,
			dropOffNote: body.dropOffNote ?? "",
			cutoffAt: buildTimestamp(body.cutoffMinutes),
		});
		state.runs.unshift(run);
		return run;
	},
	"GET /runs/{run_id}": ({ state, params }) => getRecordById(state.runs, params.run_id),
	"POST /runs/{run_id}/join": (request) => updateRun(request, { hasJoined: true }),
	"POST /runs/{run_id}/send": (request) =>
		updateRun(request, {
			state: "sent",
			sentAt: buildTimestamp(0),
			promisedAt: buildTimestamp(10),
		}),
	"POST /runs/{run_id}/cancel": (request) =>
		updateRun(request, { state: "cancelled", cancellationCause: "runner" }),
	"POST /runs/{run_id}/points": (request) =>
		updateRun(request, { canGivePoints: false, givenPoints: request.body.amount }),
};
