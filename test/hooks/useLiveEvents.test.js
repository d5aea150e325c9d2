import { waitFor } from "@testing-library/react-native";

import { useNetworkStore } from "../../src/stores/useNetworkStore";
import { emitAppState } from "../support/appState";
import { expectRoute, renderApp } from "../support/renderApp";

/** Deletes the saved places behind the app's cache, so that a refetch leads to PlacesSetup. */
async function renderWithStaleCache() {
	const { api } = await renderApp();
	api.state.savedPlaces = [];
	return api;
}

test("opens one WebSocket at the API's address", async () => {
	const { api } = await renderApp();

	expect(api.events.connectionUrls).toEqual(["wss://api.swingby.test/events"]);
});

test("opens no WebSocket while signed out", async () => {
	const { api } = await renderApp({ isSignedIn: false });

	expect(api.events.connectionUrls).toEqual([]);
});

test("an event refetches the queries that subscribe to its type", async () => {
	const api = await renderWithStaleCache();

	api.events.publish({ type: "account", id: api.state.account.id });

	await expectRoute("PlacesSetup");
});

test("a reconnect refetches the queries that subscribe to events", async () => {
	const api = await renderWithStaleCache();

	api.events.stop();
	api.events.start();

	await expectRoute("PlacesSetup");
});

test("a return to the foreground refetches the active queries", async () => {
	const api = await renderWithStaleCache();
	api.events.stop();
	emitAppState("background");

	emitAppState("active");

	await expectRoute("PlacesSetup");
});

test("a lost connection sets connectionState to disconnected", async () => {
	const { api } = await renderApp();

	api.events.stop();

	await waitFor(() => expect(useNetworkStore.getState().connectionState).toBe("disconnected"));
});
