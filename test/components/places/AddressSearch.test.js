import { fireEvent, screen } from "@testing-library/react-native";

import { buildGeocodeResult } from "../../factories/places";
import { renderApp } from "../../support/renderApp";

function renderAddressSearch(state) {
	return renderApp({ state: { savedPlaces: [], ...state } });
}

function enterSearchText(user, searchText) {
	return user.paste(screen.getByLabelText("Work address"), searchText);
}

const findSuggestion = () => screen.findByRole("button", { name: /415 Mission St/ });

test("searches only for the last of several rapid changes", async () => {
	const { api } = await renderAddressSearch();

	for (const searchText of ["41", "415", "415 m"]) {
		fireEvent.changeText(screen.getByLabelText("Work address"), searchText);
	}

	await findSuggestion();
	expect(api.getRequests("GET /geocode")).toMatchObject([{ query: { q: "415 m" } }]);
});

test("shows a skeleton while the first suggestions load", async () => {
	const { api, user } = await renderAddressSearch();
	api.holdRoute("GET /geocode");

	await enterSearchText(user, "415 mission");

	expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test.each([
	["address", 0],
	["street", 1],
	["postcode", 1],
	["town", 1],
])("a result with precision %s has %i Approximate badges", async (precision, expectedCount) => {
	const { user } = await renderAddressSearch({
		geocodeResults: [buildGeocodeResult({ precision })],
	});

	await enterSearchText(user, "415 mission");

	await findSuggestion();
	expect(screen.queryAllByText("Approximate")).toHaveLength(expectedCount);
});

test.each([
	["address", 0],
	["postcode", 1],
	["town", 1],
])("a result with precision %s has %i GeoNames attributions", async (precision, expectedCount) => {
	const { user } = await renderAddressSearch({
		geocodeResults: [buildGeocodeResult({ precision })],
	});

	await enterSearchText(user, "415 mission");

	await findSuggestion();
	expect(screen.queryAllByText(/GeoNames \(CC BY 4\.0\)/)).toHaveLength(expectedCount);
});

test("choosing an approximate result explains what was matched", async () => {
	const geocodeResults = [buildGeocodeResult({ precision: "postcode" })];
	const { user } = await renderAddressSearch({ geocodeResults });
	await enterSearchText(user, "415 mission 94105");

	await user.press(await findSuggestion());

	expect(screen.getByText(/only match the postcode/)).toBeOnTheScreen();
});

test("shows the no-match state for an empty result", async () => {
	const { user } = await renderAddressSearch({ geocodeResults: [] });

	await enterSearchText(user, "zzqx");

	expect(await screen.findByText("We can't find that address")).toBeOnTheScreen();
});

test("Try again repeats a failed search", async () => {
	const { api, user } = await renderAddressSearch();
	const restoreRoute = api.disconnectRoute("GET /geocode");
	await enterSearchText(user, "415 mission");
	const retryButton = await screen.findByRole("button", { name: "Try again" });
	restoreRoute();

	await user.press(retryButton);

	expect(await findSuggestion()).toBeOnTheScreen();
});
