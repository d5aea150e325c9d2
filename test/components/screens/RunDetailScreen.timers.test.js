import { screen } from "@testing-library/react-native";

import { buildRun } from "../../factories/runs";
import { buildTimestamp } from "../../factories/time";
import { renderRunDetail } from "../../support/renderRunDetail";

beforeEach(() => jest.useFakeTimers());

test("acceptance check 6: at the cutoff the countdown ends and a member can no longer order", async () => {
	await renderRunDetail(buildRun({ cutoffAt: buildTimestamp(0.25) }));
	expect(screen.getByRole("button", { name: "Choose my food" })).toBeEnabled();

	await jest.advanceTimersByTimeAsync(16_000);

	expect(await screen.findByRole("timer", { name: "0:00 left" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Choose my food" })).toBeNull();
});

test("with the WebSocket closed, a poll updates the screen within 30 s", async () => {
	const { api } = await renderRunDetail(buildRun());
	await jest.advanceTimersByTimeAsync(100);
	api.events.stop();
	api.state.runs[0].state = "cancelled";

	await jest.advanceTimersByTimeAsync(30_000);

	expect(await screen.findByRole("heading", { name: "Run cancelled" })).toBeOnTheScreen();
});
