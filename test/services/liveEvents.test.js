import { subscribeToLiveEvents } from "../../src/services/liveEvents";
import { createEventServer } from "../support/api/createEventServer";

beforeEach(() => {
	jest.useFakeTimers();
	// Selects the upper bound of the jitter.
	jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => Math.random.mockRestore());

async function openSubscription({ createWebSocket }) {
	const handlers = { onConnect: jest.fn(), onDisconnect: jest.fn(), onEvent: jest.fn() };
	const unsubscribe = subscribeToLiveEvents({
		url: "wss://api.swingby.test/events",
		token: "session-token",
		createWebSocket,
		...handlers,
	});
	await jest.advanceTimersByTimeAsync(0);
	return { ...handlers, unsubscribe };
}

test("sends the token as the first message", async () => {
	const server = createEventServer();

	await openSubscription(server);

	expect(server.receivedMessages).toEqual([{ token: "session-token" }]);
});

test("forwards events, but not the ready message", async () => {
	const server = createEventServer();
	const { onEvent } = await openSubscription(server);

	server.publish({ type: "order", id: "order-id" });

	expect(onEvent.mock.calls).toEqual([[{ type: "order", id: "order-id" }]]);
});

test.each([
	[999, 1],
	[1_000, 2],
	[3_000, 3],
	[14_999, 4],
	[45_000, 7],
])("backs off exponentially up to 15 s: after %d ms, %d attempts", async (elapsedMs, expected) => {
	const server = createEventServer();
	server.stop();
	await openSubscription(server);

	await jest.advanceTimersByTimeAsync(elapsedMs);

	expect(server.connectionUrls).toHaveLength(expected);
});

test("reports a disconnect when the handshake takes 15 s", async () => {
	const { onDisconnect } = await openSubscription({ createWebSocket: () => ({ close() {} }) });

	await jest.advanceTimersByTimeAsync(15_000);

	expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("stops reconnecting after unsubscribing", async () => {
	const server = createEventServer();
	const { unsubscribe } = await openSubscription(server);
	server.stop();

	unsubscribe();
	await jest.advanceTimersByTimeAsync(60_000);

	expect(server.connectionUrls).toHaveLength(1);
});
