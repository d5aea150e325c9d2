import { CONTRACT_ROUTES, findOperation, validateRequest, validateResponse } from "./contract";
import { createEventServer } from "./createEventServer";
import { HttpError, NetworkError } from "./responses";
import { createDefaultState, ROUTE_HANDLERS } from "./routeRegistry";

export const API_URL = "https://api.swingby.test";

/**
 * Creates a fake of the server. It stores and returns records, holds no business rule, and
 * validates every request and response against openapi.json. A `route` is written as it is there.
 * @param {object} [initialState] Replaces keys of the default state; see routes/.
 */
export function createInMemoryApi(initialState) {
	// A copy, so that handlers never mutate records that several tests share.
	const state = structuredClone({ ...createDefaultState(), ...initialState });
	const handlers = { ...ROUTE_HANDLERS };
	const requests = [];
	const events = createEventServer();
	let isReachable = true;

	async function handleRequest(httpRequest) {
		if (!isReachable) {
			throw new NetworkError("the server is disconnected");
		}
		const url = new URL(httpRequest.url);
		const { operation, params } = findOperation(httpRequest.method, url.pathname);
		const { route, successStatus } = operation;
		const request = {
			route,
			params,
			query: Object.fromEntries(url.searchParams),
			headers: Object.fromEntries(httpRequest.headers),
			body: await readBody(httpRequest),
		};
		validateRequest(operation, request);
		requests.push(request);
		if (!handlers[route]) {
			throw new Error(`test/support/api/routes has no handler for ${route}`);
		}
		const responseBody = await handlers[route]({ ...request, state });
		validateResponse(operation, responseBody);
		return createResponse(successStatus, responseBody);
	}

	/** Replaces the route's handler, and returns a function that restores it. */
	function overrideRoute(route, handler) {
		assertRouteExists(route);
		handlers[route] = handler;
		return () => {
			handlers[route] = ROUTE_HANDLERS[route];
		};
	}

	return {
		state,
		events,
		overrideRoute,

		fetch: (request) =>
			Promise.race([handleRequest(request).catch(handleError), rejectOnAbort(request.signal)]),

		/** Returns the route's `{params, query, headers, body}` so far, oldest first. */
		getRequests(route) {
			assertRouteExists(route);
			return requests.filter((request) => request.route === route);
		},

		/** Answers with an error until the returned function is called. */
		failRoute: (route, { status = 500, code = "internal_error", details } = {}) =>
			overrideRoute(route, () => Promise.reject(new HttpError({ status, code, details }))),

		/** Fails like a lost connection until the returned function is called. */
		disconnectRoute: (route) =>
			overrideRoute(route, () => Promise.reject(new NetworkError(`${route} is disconnected`))),

		/** Fails every route and the WebSocket until the returned function is called. */
		disconnectServer() {
			isReachable = false;
			events.stop();
			return () => {
				isReachable = true;
				events.start();
			};
		},

		/** Leaves requests unanswered until the returned function is called. */
		holdRoute(route) {
			let release;
			const released = new Promise((resolve) => {
				release = resolve;
			});
			overrideRoute(route, (request) => released.then(() => ROUTE_HANDLERS[route](request)));
			return release;
		},
	};
}

function assertRouteExists(route) {
	if (!CONTRACT_ROUTES.includes(route)) {
		throw new Error(`openapi.json has no route "${route}"`);
	}
}

/** Returns parsed JSON, or the fields of a multipart body by name. */
async function readBody(request) {
	const contentType = request.headers.get("Content-Type");
	if (contentType?.startsWith("multipart/form-data")) {
		return Object.fromEntries(await request.formData());
	}
	return contentType === "application/json" ? request.json() : undefined;
}

function createResponse(status, body) {
	const text = typeof body === "string" ? body : JSON.stringify(body);
	return new Response(status === 204 ? null : text, { status });
}

function handleError(error) {
	if (error instanceof HttpError) {
		const { status, code, message, details } = error;
		return createResponse(status, { code, message, details });
	}
	if (!(error instanceof NetworkError)) {
		// The app would treat this as a network failure. Logging it fails the test.
		console.error(error);
	}
	throw error;
}

function rejectOnAbort(signal) {
	return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
}
