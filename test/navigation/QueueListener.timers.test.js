import { act, screen } from "@testing-library/react-native";

import { DISCONNECTION_THRESHOLD_MS } from "../../src/hooks/useIsQueueDisconnected";
import {
	ARRIVAL_ALARM_DURATION_MS,
	DISCONNECTION_ALERT_INTERVAL_MS,
} from "../../src/hooks/useQueueAlarm";
import { buildQueueEntry } from "../factories/merchantQueue";
import { buildTimestamp } from "../factories/time";
import { enableAirplaneMode } from "../support/network";
import { publishQueue, renderQueue } from "../support/renderQueue";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
	return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function receiveScheduledOrder() {
	const { api, services } = await renderQueue([]);
	publishQueue(api, [buildQueueEntry({ pickupAt: buildTimestamp(13), dueAt: buildTimestamp(1) })]);
	await screen.findByTestId("queue-entry");
	await advanceTime(ARRIVAL_ALARM_DURATION_MS + 1_000);
	return services.alarmService;
}

test("an order for later runs the alarm briefly when it arrives", async () => {
	const alarmService = await receiveScheduledOrder();

	expect(alarmService.startAlarm).toHaveBeenCalledTimes(1);
	expect(alarmService.stopAlarm).toHaveBeenCalledTimes(1);
});

test("an order for later restarts the alarm when it is due", async () => {
	const alarmService = await receiveScheduledOrder();

	await advanceTime(60_000);

	expect(alarmService.startAlarm).toHaveBeenCalledTimes(2);
});

test("a lasting disconnection shows an alert and repeats a sound", async () => {
	const { api, services } = await renderQueue([]);

	enableAirplaneMode(api);
	await advanceTime(DISCONNECTION_THRESHOLD_MS);
	await advanceTime(DISCONNECTION_ALERT_INTERVAL_MS);

	expect(screen.getByRole("alert")).toHaveTextContent(/Connection lost/);
	expect(services.alarmService.playCancellationAlert).toHaveBeenCalledTimes(2);
});

test("reconnecting removes the alert", async () => {
	const { api } = await renderQueue([]);
	const disableAirplaneMode = enableAirplaneMode(api);
	await advanceTime(DISCONNECTION_THRESHOLD_MS);

	disableAirplaneMode();
	await advanceTime(1_000);

	expect(screen.queryByText("Connection lost")).not.toBeOnTheScreen();
});

test("a single failed refetch plays no sound", async () => {
	const { api, services } = await renderQueue([]);
	const restoreRoute = api.failRoute("GET /merchant/restaurants/{restaurant_id}/queue");
	publishQueue(api, []);
	await screen.findByText(/can't check for new orders/);

	restoreRoute();
	await advanceTime(DISCONNECTION_THRESHOLD_MS / 2);
	await advanceTime(DISCONNECTION_THRESHOLD_MS);

	expect(services.alarmService.playCancellationAlert).not.toHaveBeenCalled();
});
