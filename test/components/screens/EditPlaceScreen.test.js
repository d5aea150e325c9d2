import { screen } from "@testing-library/react-native";

import { buildGeocodeResult, buildSavedPlace } from "../../factories/places";
import { expectRoute, renderApp } from "../../support/renderApp";

const WORK = buildSavedPlace();
const HOME = buildSavedPlace({ kind: "home", label: "Home", address: "20 Valencia St" });
const NEW_LOCATION = { address: "1 Market St, San Francisco, CA", lat: 37.794, lng: -122.395 };

function renderEditPlaceScreen({ kind = "work", savedPlaces = [HOME, WORK] } = {}) {
	return renderApp({
		state: { savedPlaces, geocodeResults: [buildGeocodeResult(NEW_LOCATION)] },
		route: { name: "EditPlace", params: { kind } },
	});
}

async function selectNewAddress(user) {
	await user.paste(screen.getByLabelText(/^Search for/), "1 market");
	await user.press(await screen.findByRole("button", { name: /1 Market St/ }));
}

async function removePlace(user) {
	await user.press(screen.getByRole("button", { name: "Remove" }));
	await user.press(await screen.findByRole("button", { name: "Remove address" }));
}

test("Save address replaces the place and goes back", async () => {
	const { api, user } = await renderEditPlaceScreen();
	await selectNewAddress(user);

	await user.press(screen.getByRole("button", { name: "Save address" }));

	await expectRoute("Home");
	expect(api.state.savedPlaces).toMatchObject([HOME, { kind: "work", ...NEW_LOCATION }]);
});

test("the search for a new place has the other place as its origin", async () => {
	const { api, user } = await renderEditPlaceScreen({ kind: "home", savedPlaces: [WORK] });

	await selectNewAddress(user);

	expect(api.getRequests("GET /geocode")[0].query).toMatchObject({
		lat: String(WORK.lat),
		lng: String(WORK.lng),
	});
});

test("confirming Remove deletes the place and goes back", async () => {
	const { api, user } = await renderEditPlaceScreen();

	await removePlace(user);

	await expectRoute("Home");
	expect(api.state.savedPlaces).toEqual([HOME]);
});

test("removing the last place leads to PlacesSetup", async () => {
	const { user } = await renderEditPlaceScreen({ savedPlaces: [WORK] });

	await removePlace(user);

	await expectRoute("PlacesSetup");
});

test("a failed removal is shown in the dialog", async () => {
	const { api, user } = await renderEditPlaceScreen();
	api.disconnectRoute("DELETE /account/places/{kind}");

	await removePlace(user);

	expect(await screen.findByRole("alert")).toHaveTextContent(/can't reach Swingby/);
});

test("an unknown kind shows the not-found state", async () => {
	await renderEditPlaceScreen({ kind: "gym" });

	expect(screen.getByText("We couldn't find that place")).toBeOnTheScreen();
});
