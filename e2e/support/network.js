import { PAGE_LOAD_TIMEOUT_MS, PREVIEW_URL } from "./preview";

// A `route` is a method and a path, in which `{name}` matches one segment: "GET /orders/{id}".

/** Leaves requests unanswered until the returned function is called. */
export async function holdRoute(page, route) {
	let release;
	const released = new Promise((resolve) => {
		release = resolve;
	});
	await interceptRoute(page, route, (interception) => released.then(() => interception.fallback()));
	return release;
}

/** Answers with an error until the returned function is called. */
export function failRoute(
	page,
	route,
	{ status = 500, code = "internal_error", details = {} } = {},
) {
	return interceptRoute(page, route, (interception) =>
		interception.fulfill({ status, json: { code, message: `${route} was intercepted`, details } }),
	);
}

/** Fails like a lost connection until the returned function is called. */
export function disconnectRoute(page, route) {
	return interceptRoute(page, route, (interception) => interception.abort());
}

/** Fails every API request, also after a reload, until the returned function is called. */
export async function disconnectServer(page) {
	const isApiUrl = (url) => url.origin !== PREVIEW_URL;
	await page.route(isApiUrl, (interception) => interception.abort());
	return () => page.unroute(isApiUrl);
}

/**
 * Disconnects the server and reports "no network" to NetInfo, also after a reload, until the returned
 * function is called. `context.setOffline` would also block the bundle and assets that a phone has.
 */
export async function enableAirplaneMode(page) {
	const reconnectServer = await disconnectServer(page);
	const initScript = await page.addInitScript(setNavigatorOnline, false);
	await page.evaluate(setNavigatorOnline, false);

	return async () => {
		await reconnectServer();
		await initScript.dispose();
		await page.evaluate(setNavigatorOnline, true);
	};
}

function setNavigatorOnline(isOnline) {
	Object.defineProperty(navigator, "onLine", { value: isOnline, configurable: true });
	navigator.connection.dispatchEvent(new Event("change"));
}

/** Refuses the live-events WebSocket. It takes effect at the next page load. */
export function blockLiveEvents(page) {
	return page.routeWebSocket(/\/events$/, (socket) => socket.close());
}

/** Passes the route's requests to a Playwright route handler until the returned function is called. */
export async function interceptRoute(page, route, handler) {
	const { method, matchesUrl } = parseRoute(route);
	const handleInterception = (interception) =>
		interception.request().method() === method ? handler(interception) : interception.fallback();

	await page.route(matchesUrl, handleInterception);
	return () => page.unroute(matchesUrl, handleInterception);
}

/** Resolves with the next response of the route. Call it before the action that sends the request. */
export function waitForRoute(page, route) {
	const { method, matchesUrl } = parseRoute(route);
	return page.waitForResponse(
		(response) => response.request().method() === method && matchesUrl(new URL(response.url())),
		{ timeout: PAGE_LOAD_TIMEOUT_MS },
	);
}

function parseRoute(route) {
	const [method, path] = route.split(" ");
	const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, "[^/]+")}$`);
	// A deep link into the preview can have the same path as an API route.
	const matchesUrl = (url) => url.origin !== PREVIEW_URL && pathPattern.test(url.pathname);
	return { method, matchesUrl };
}
