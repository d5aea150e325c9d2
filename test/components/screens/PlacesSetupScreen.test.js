import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildAccount } from "../../factories/account";
import { buildGeocodeResult } from "../../factories/places";
import { buildRestaurant } from "../../factories/restaurants";
import { expectRoute, renderApp } from "../../support/renderApp";

const { address, lat, lng } = buildGeocodeResult();
const POSITION = { lat: 37.76, lng: -122.42 };

function renderPlacesSetupScreen({ position } = {}) {
	return renderApp({ state: { savedPlaces: [] }, position });
}

async function pressButton(user, name) {
	await user.press(await screen.findByRole("button", { name }));
}

async function selectAddress(user, fieldLabel) {
	await user.paste(await screen.findByLabelText(fieldLabel), "415 mission");
	await pressButton(user, /415 Mission St/);
}

test("acceptance check 1: a new user with location refused types a work address and sees restaurants by distance", async () => {
	const restaurants = [
		buildRestaurant({ name: "Kumo Noodle Bar", distanceMeters: 240 }),
		buildRestaurant({ name: "Forno", distanceMeters: 2900 }),
	];
	const state = { account: buildAccount({ displayName: "" }), savedPlaces: [], restaurants };
	const { api, user } = await renderApp({ state, isSignedIn: false });

	await user.paste(screen.getByLabelText("Your e-mail"), "pat@example.com");
	await pressButton(user, "Send me a code");
	fireEvent.changeText((await screen.findAllByLabelText("Code digit"))[0], "004217");
	await user.paste(await screen.findByLabelText("Your name"), "Pat");
	await pressButton(user, "Continue");
	await pressButton(user, /Use my current location/);
	await screen.findByText(/Type your address instead/);
	await selectAddress(user, "Work address");
	await pressButton(user, "Show places nearby");

	const [firstCard, secondCard] = await screen.findAllByTestId("restaurant-card");
	expect(firstCard).toHaveTextContent(/Kumo Noodle Bar.*240 m/);
	expect(secondCard).toHaveTextContent(/Forno.*2\.9 km/);
	expect(api.getRequests("GET /restaurants")[0].query).toMatchObject({
		lat: String(lat),
		lng: String(lng),
		radius: "3000",
	});
});

test("saves only a home address after switching to Home", async () => {
	const { api, user } = await renderPlacesSetupScreen();
	await user.press(screen.getByRole("tab", { name: "Home" }));
	await selectAddress(user, "Home address");

	await pressButton(user, "Show places nearby");

	await expectRoute("Home");
	expect(api.state.savedPlaces).toMatchObject([{ kind: "home", address, lat, lng }]);
});

test("saves a typed work address together with the current location as home", async () => {
	const { api, user } = await renderPlacesSetupScreen({ position: POSITION });
	await selectAddress(user, "Work address");
	await pressButton(user, "Add home address");
	await pressButton(user, /Use my current location/);
	await screen.findByText("Pinned location");

	await pressButton(user, "Show places nearby");

	await expectRoute("Home");
	expect(api.state.savedPlaces).toMatchObject([
		{ kind: "home", ...POSITION },
		{ kind: "work", address },
	]);
});

test("the current location is saved with the nearest address and the device's coordinates", async () => {
	const { api, user } = await renderPlacesSetupScreen({ position: POSITION });
	api.state.reverseGeocodeResults = [buildGeocodeResult()];
	await pressButton(user, /Use my current location/);

	await pressButton(user, "Show places nearby");

	await expectRoute("Home");
	expect(api.state.savedPlaces).toMatchObject([{ address, ...POSITION }]);
});

test("the current location gets a fallback name if reverse geocoding fails", async () => {
	const { api, user } = await renderPlacesSetupScreen({ position: POSITION });
	api.failRoute("GET /geocode/reverse");

	await pressButton(user, /Use my current location/);

	expect(await screen.findByText("Pinned location")).toBeOnTheScreen();
});

test("Use another e-mail returns to SignIn", async () => {
	const { user } = await renderPlacesSetupScreen();

	await pressButton(user, "Use another e-mail");

	await expectRoute("SignIn");
});

test("Change discards the chosen address", async () => {
	const { user } = await renderPlacesSetupScreen();
	await selectAddress(user, "Work address");

	await pressButton(user, "Change");

	expect(screen.getByLabelText("Work address")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Show places nearby" })).toBeNull();
});

test("shows a failed save and keeps the chosen address", async () => {
	const { api, user } = await renderPlacesSetupScreen();
	api.disconnectRoute("PUT /account/places/{kind}");
	await selectAddress(user, "Work address");

	await pressButton(user, "Show places nearby");

	expect(await screen.findByRole("alert")).toHaveTextContent(/can't reach Swingby/);
	expect(screen.getByText("415 Mission St")).toBeOnTheScreen();
});

test("a refused location offers the system settings", async () => {
	const { user } = await renderPlacesSetupScreen();
	await pressButton(user, /Use my current location/);

	await pressButton(user, "Open Settings");

	expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
