import { createApiClient } from "../../../src/services/api/client";
import { useClockStore } from "../../../src/stores/useClockStore";
import { useSessionStore } from "../../../src/stores/useSessionStore";
import { API_URL } from "../../support/api/createInMemoryApi";

beforeEach(() => useSessionStore.getState().startSession("session-token"));

function getAccount(fetch) {
	return createApiClient({ baseUrl: API_URL, fetch }).GET("/account");
}

function createFetch(body, init) {
	return jest.fn(async () => new Response(JSON.stringify(body), init));
}

async function failToConnect() {
	throw new TypeError("Network request failed");
}

function waitForAbort({ signal }) {
	return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
}

test("returns the response body", async () => {
	expect(await getAccount(createFetch({ displayName: "Sam" }))).toEqual({ displayName: "Sam" });
});

test("sends the session token as a bearer token", async () => {
	const fetch = createFetch({});

	await getAccount(fetch);

	expect(fetch.mock.calls[0][0].headers.get("Authorization")).toBe("Bearer session-token");
});

test("throws an ApiError with the response's code, status and details", async () => {
	const body = { code: "total_changed", message: "total is 700", details: { totalCents: 700 } };

	await expect(getAccount(createFetch(body, { status: 409 }))).rejects.toMatchObject({
		name: "ApiError",
		status: 409,
		...body,
	});
});

test("throws unexpected_response for an error page from a proxy", async () => {
	const fetch = async () => new Response("<h1>Bad Gateway</h1>", { status: 502 });

	await expect(getAccount(fetch)).rejects.toMatchObject({
		code: "unexpected_response",
		status: 502,
	});
});

test("throws network_unreachable when fetch fails", async () => {
	await expect(getAccount(failToConnect)).rejects.toMatchObject({ code: "network_unreachable" });
});

test("throws timeout after 15 s without a response", async () => {
	jest.useFakeTimers();
	const result = getAccount(waitForAbort).catch((error) => error);

	await jest.advanceTimersByTimeAsync(15_000);

	expect(await result).toMatchObject({ code: "timeout", status: null });
});

test("ends the session on 401 unauthenticated", async () => {
	await expect(
		getAccount(createFetch({ code: "unauthenticated" }, { status: 401 })),
	).rejects.toThrow();

	expect(useSessionStore.getState().token).toBeNull();
});

test.each([
	["a network failure", failToConnect],
	["401 invalid_code", createFetch({ code: "invalid_code" }, { status: 401 })],
])("keeps the session on %s", async (_, fetch) => {
	await expect(getAccount(fetch)).rejects.toThrow();

	expect(useSessionStore.getState().token).toBe("session-token");
});

test("keeps a new session when a request of the previous session gets 401", async () => {
	const request = getAccount(createFetch({ code: "unauthenticated" }, { status: 401 }));
	useSessionStore.getState().startSession("new-token");

	await expect(request).rejects.toThrow();

	expect(useSessionStore.getState().token).toBe("new-token");
});

test.each([
	["Sat, 09 Jan 2027 12:05:00 GMT", 300_000],
	["Sat, 09 Jan 2027 11:59:59 GMT", 0],
])("records the Date header %s at 12:00 as an offset of %d ms", async (dateHeader, expected) => {
	jest.useFakeTimers({ now: new Date("2027-01-09T12:00:00Z") });

	await getAccount(createFetch({}, { headers: { Date: dateHeader } }));

	expect(useClockStore.getState().offsetMs).toBe(expected);
});
