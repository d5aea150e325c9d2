import NetInfo from "@react-native-community/netinfo";

import { createApiClient } from "../../src/services/api/client";
import { REQUEST_TIMEOUT_MS } from "../../src/services/api/sendRequest";
import {
	RECOVERY_CHECK_INTERVAL_MS,
	startConnectivityMonitor,
} from "../../src/services/connectivity";
import { API_URL, createInMemoryApi } from "../support/api/createInMemoryApi";
import { emitNetInfoState, enableAirplaneMode } from "../support/network";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));

function startMonitor() {
	const api = createInMemoryApi();
	const onChange = jest.fn();
	const apiClient = createApiClient({ baseUrl: API_URL, fetch: api.fetch });
	return { api, onChange, monitor: startConnectivityMonitor(apiClient, onChange) };
}

test("points NetInfo's reachability check at GET /health", () => {
	startMonitor();

	expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
		reachabilityUrl: `${API_URL}/health`,
		reachabilityMethod: "GET",
	});
});

test.each([
	[{ isConnected: false, isInternetReachable: null }, [[true]]],
	[{ isConnected: true, isInternetReachable: false }, [[true]]],
	[{ isConnected: null, isInternetReachable: null }, []],
])("the NetInfo state %j reports %j", (state, expectedCalls) => {
	const { onChange } = startMonitor();

	emitNetInfoState(state);

	expect(onChange.mock.calls).toEqual(expectedCalls);
});

test("a failure reports offline if the health check also fails", async () => {
	const { api, monitor, onChange } = startMonitor();
	api.disconnectServer();

	monitor.reportFailure();
	await jest.advanceTimersByTimeAsync(0);

	expect(onChange.mock.calls).toEqual([[true]]);
});

test("a failure of another host, such as the card vault, reports nothing", async () => {
	const { monitor, onChange } = startMonitor();

	monitor.reportFailure();
	await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

	expect(onChange).not.toHaveBeenCalled();
});

test("simultaneous failures share one health check", async () => {
	const { api, monitor } = startMonitor();

	monitor.reportFailure();
	monitor.reportFailure();
	await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

	expect(api.getRequests("GET /health")).toHaveLength(1);
});

test("reports online within one interval of the server's return", async () => {
	const { api, monitor, onChange } = startMonitor();
	const reconnectServer = api.disconnectServer();
	monitor.reportFailure();
	await jest.advanceTimersByTimeAsync(5 * RECOVERY_CHECK_INTERVAL_MS);

	reconnectServer();
	await jest.advanceTimersByTimeAsync(RECOVERY_CHECK_INTERVAL_MS);

	expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test("stays offline on a network that doesn't reach the server", async () => {
	const { api, onChange } = startMonitor();
	enableAirplaneMode(api);

	emitNetInfoState({ isConnected: true, isInternetReachable: true });
	await jest.advanceTimersByTimeAsync(0);

	expect(onChange.mock.calls).toEqual([[true]]);
});

test("ignores the timeout of a health check that a newer one has replaced", async () => {
	const { api, monitor, onChange } = startMonitor();
	const restoreRoute = api.overrideRoute("GET /health", () => new Promise(() => {}));
	monitor.reportFailure();
	await jest.advanceTimersByTimeAsync(0);
	const disableAirplaneMode = enableAirplaneMode(api);
	restoreRoute();

	disableAirplaneMode();
	await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

	expect(onChange.mock.calls).toEqual([[true], [false]]);
});
