import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";

import App from "../../src/App";
import { navigationRef } from "../../src/services/navigation/navigationRef";
import { useNetworkStore } from "../../src/stores/useNetworkStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { SESSION_TOKEN } from "../factories/account";
import { createInMemoryApi } from "./api/createInMemoryApi";
import { START_TIMEOUT_MS } from "./asyncEnvironment";
import { createTestServices } from "./createTestServices";

/**
 * Mounts the real app on test services, and resolves once it is past its loading screen.
 * @param {object} [options]
 * @param {object} [options.state] The in-memory API's records.
 * @param {object} [options.api] Instead of `state`, to override a route before the app starts.
 * @param {{name: string, params?: object}} [options.route] A root-stack route to open.
 * @param {boolean} [options.isSignedIn]
 * @param {{lat: number, lng: number}} [options.position] Without it, location is refused.
 * @param {"undetermined" | "granted" | "refused"} [options.pushPermission]
 * @param {object} [options.launchPush] The data of a push whose tap started the app.
 * @param {boolean} [options.shouldWaitForAccount] Pass false to test the loading screen.
 */
export async function renderApp({
	state,
	api = createInMemoryApi(state),
	route,
	isSignedIn = true,
	position,
	pushPermission = "granted",
	launchPush,
	shouldWaitForAccount = true,
} = {}) {
	const storedToken = isSignedIn ? SESSION_TOKEN : null;
	const services = createTestServices({ api, storedToken, position, pushPermission, launchPush });
	render(<App services={services} />);

	const pendingRouteNames = shouldWaitForAccount ? [undefined, "Launch"] : [undefined];
	await waitFor(() => expect(pendingRouteNames).not.toContain(getCurrentRoute()?.name), {
		interval: 5,
		timeout: START_TIMEOUT_MS,
	});
	if (route) {
		await act(async () => navigationRef.navigate(route.name, route.params));
	}
	return { api, services, user: userEvent.setup() };
}

/** Mounts the app again with an empty query cache and the same AsyncStorage, like a cold start. */
export function restartApp(options) {
	screen.unmount();
	useSessionStore.setState(useSessionStore.getInitialState());
	useNetworkStore.setState(useNetworkStore.getInitialState());
	return renderApp(options);
}

/** Mounts the app again in the same JavaScript runtime, as when Android recreates its activity. */
export function remountApp(options) {
	screen.unmount();
	return renderApp(options);
}

/** Returns the focused `{name, params}`. */
function getCurrentRoute() {
	return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

/** Asserts that the route `name` gets the focus, with `params` if they are given. */
export function expectRoute(name, params) {
	const expectedRoute = params ? { name, params } : { name };
	return waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
}
