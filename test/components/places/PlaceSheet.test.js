import { screen } from "@testing-library/react-native";

import { usePreferencesStore } from "../../../src/stores/usePreferencesStore";
import { renderApp } from "../../support/renderApp";

const POSITION = { lat: 37.81, lng: -122.27 };

async function selectCurrentLocation(user) {
	await user.press(screen.getByLabelText(/^Pickup near/));
	await user.press(await screen.findByRole("radio", { name: /Current location/ }));
}

test("Current location searches near the device's position", async () => {
	const { api, user } = await renderApp({ position: POSITION });

	await selectCurrentLocation(user);

	await screen.findByText("Near you");
	expect(api.getRequests("GET /restaurants").at(-1).query).toMatchObject({
		lat: "37.81",
		lng: "-122.27",
	});
});

test("a refused location falls back to the saved place, with an explanation", async () => {
	const { user } = await renderApp();

	await selectCurrentLocation(user);

	expect(await screen.findByText("Location is off for Swingby")).toBeOnTheScreen();
	expect(screen.getByText("Near work")).toBeOnTheScreen();
});

test("a permission revoked between launches resets isCurrentLocationSelected", async () => {
	await usePreferencesStore.getState().setIsCurrentLocationSelected(true);

	await renderApp();

	await screen.findByText("Location is off for Swingby");
	expect(usePreferencesStore.getState().isCurrentLocationSelected).toBe(false);
});

test("selecting a saved place deselects the current location", async () => {
	await usePreferencesStore.getState().setIsCurrentLocationSelected(true);
	const { user } = await renderApp({ position: POSITION });
	await screen.findByText("Near you");

	await user.press(screen.getByRole("tab", { name: "Work" }));

	expect(await screen.findByText("Near work")).toBeOnTheScreen();
});
