import { act, screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

export function buildRunRoute(run) {
	return { name: "RunDetail", params: { runId: run.id } };
}

/**
 * Opens RunDetail and resolves once `run` is shown. `updateRun(changes)` changes the server's record
 * and publishes its event.
 */
export async function renderRunDetail(run, state) {
	const app = await renderApp({ state: { runs: [run], ...state }, route: buildRunRoute(run) });
	await screen.findByRole("heading", { name: `${run.teamName} run` });

	function updateRun(changes) {
		Object.assign(app.api.state.runs[0], changes);
		return act(async () => app.api.events.publish({ type: "run", id: run.id }));
	}

	return { ...app, updateRun };
}
