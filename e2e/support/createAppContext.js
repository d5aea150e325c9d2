import { TOKEN_STORAGE_KEY } from "../../dev/preview/tokenStorage";
import { PREVIEW_PORT, PREVIEW_URL } from "./preview";

const IGNORED_CONSOLE_MESSAGES = [
	// Chromium logs each failed request, including those that the app handles.
	/^Failed to load resource/,
	/^WebSocket connection to .* failed/,
	// playwright.config.js enables this setting on purpose.
	/^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Creates a browser context that acts as one phone. Its errors and warnings go to `onProblem`. */
export async function createAppContext(browser, { token, settings, position, onProblem }) {
	const localStorage = token ? [{ name: TOKEN_STORAGE_KEY, value: token }] : [];
	const context = await browser.newContext({
		storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
		permissions: position ? ["geolocation"] : [],
		geolocation: position && { latitude: position.lat, longitude: position.lng },
	});

	await context.addInitScript((swingbySettings) => {
		globalThis.swingbySettings = swingbySettings;
	}, settings);
	await context.addInitScript(preserveMediaChangeEvents);
	// Metro's sockets are left unconnected, so that saving a file doesn't reload the page.
	await context.routeWebSocket(new RegExp(`:${PREVIEW_PORT}/`), () => {});

	context.on("weberror", (webError) =>
		onProblem(webError.error().stack || String(webError.error())),
	);
	context.on("console", (message) => {
		const isIgnored = IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
		if (["warning", "error"].includes(message.type()) && !isIgnored) {
			onProblem(`console.${message.type()}: ${message.text()}`);
		}
	});
	return context;
}

/**
 * Chromium omits a MediaQueryList's change event if its `matches` is read between the change and the
 * next frame, and react-native-web reads it on every render. Reads therefore go to a new list.
 */
function preserveMediaChangeEvents() {
	const createList = window.matchMedia.bind(window);
	window.matchMedia = (query) =>
		Object.defineProperty(createList(query), "matches", { get: () => createList(query).matches });
}
