import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { usePreferencesStore } from "../../../src/stores/usePreferencesStore";
import { buildAccount } from "../../factories/account";
import { buildSavedPlace } from "../../factories/places";
import { buildRestaurant } from "../../factories/restaurants";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";
import { enableAirplaneMode } from "../../support/network";
import { expectRoute, renderApp } from "../../support/renderApp";

const SEARCH_ROUTE = "GET /restaurants";
const BOTH_PLACES = [
	buildSavedPlace(),
	buildSavedPlace({ kind: "home", address: "12 Elm St, Oakland, CA", lat: 37.81, lng: -122.27 }),
];

function expectLatestSearch(api, expectedQuery) {
	return waitFor(() =>
		expect(api.getRequests(SEARCH_ROUTE).at(-1).query).toMatchObject(expectedQuery),
	);
}

test("Home searches within 3 km of the saved place", async () => {
	const { api } = await renderApp();

	await expectLatestSearch(api, { lat: "37.7898", lng: "-122.3969", radius: "3000" });
});

test("a card shows the cuisine, the distance, the opening status and the prep time", async () => {
	await renderApp({ state: { restaurants: [buildRestaurant()] } });

	expect(await screen.findByTestId("restaurant-card")).toHaveTextContent(
		/Kumo Noodle Bar.*Noodles · 240 m · Open 24 hours.*Ready in 12 min/,
	);
});

test("a closed restaurant's card has no prep time", async () => {
	const restaurants = [buildRestaurant({ isOpen: false, unavailableReason: "closed" })];

	await renderApp({ state: { restaurants } });

	expect(await screen.findByTestId("restaurant-card")).toHaveTextContent(/Closed/);
	expect(screen.queryByText(/Ready in/)).not.toBeOnTheScreen();
});

test("pressing a card opens its restaurant", async () => {
	const restaurant = buildRestaurant();
	const { user } = await renderApp({ state: { restaurants: [restaurant] } });

	await user.press(await screen.findByRole("button", { name: /Kumo Noodle Bar/ }));

	await expectRoute("Restaurant", { restaurantId: restaurant.id });
});

test("reaching the end of the list requests the next page", async () => {
	const restaurants = Array.from({ length: 21 }, () => buildRestaurant());
	const { api } = await renderApp({ state: { restaurants } });
	await screen.findAllByTestId("restaurant-card");

	fireEvent(screen.getByTestId("home-feed"), "endReached");

	await expectLatestSearch(api, { cursor: "20" });
});

test("pull to refresh shows a new restaurant", async () => {
	const { api } = await renderApp();
	await screen.findByText(/No places match/);
	api.state.restaurants.push(buildRestaurant());

	fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

	expect(await screen.findByText("Kumo Noodle Bar")).toBeOnTheScreen();
});

test("a skeleton shows while the restaurants load", async () => {
	const api = createInMemoryApi();
	api.holdRoute(SEARCH_ROUTE);

	await renderApp({ api });

	expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("Try again loads the restaurants after a failure", async () => {
	const api = createInMemoryApi({ restaurants: [buildRestaurant()] });
	const restoreRoute = api.disconnectRoute(SEARCH_ROUTE);
	const { user } = await renderApp({ api });
	const retryButton = await screen.findByRole("button", { name: "Try again" });
	restoreRoute();

	await user.press(retryButton);

	expect(await screen.findByText("Kumo Noodle Bar")).toBeOnTheScreen();
});

describe("filters", () => {
	test("a cuisine chip filters the search", async () => {
		const { api, user } = await renderApp();

		await user.press(screen.getByRole("checkbox", { name: "Sushi" }));

		await expectLatestSearch(api, { cuisine: "sushi" });
	});

	test("the heading names the selected cuisine and the place", async () => {
		const { user } = await renderApp();

		await user.press(screen.getByRole("checkbox", { name: "Sushi" }));

		expect(screen.getByRole("heading", { name: "Sushi near work" })).toBeOnTheScreen();
	});

	test("pressing the selected cuisine clears the filter", async () => {
		const { user } = await renderApp({ state: { restaurants: [buildRestaurant()] } });
		await user.press(screen.getByRole("checkbox", { name: "Sushi" }));

		await user.press(await screen.findByRole("checkbox", { name: "Sushi", checked: true }));

		expect(await screen.findByText("Kumo Noodle Bar")).toBeOnTheScreen();
	});

	test("Favourites lists only the favorite restaurants", async () => {
		const restaurants = [buildRestaurant(), buildRestaurant({ name: "Tide", isFavorite: true })];
		const { user } = await renderApp({ state: { restaurants } });

		await user.press(screen.getByRole("checkbox", { name: "Favourites" }));

		expect(await screen.findByTestId("restaurant-card")).toHaveTextContent(/Tide/);
	});

	test.each(["Sushi", "Open now", "Favourites"])(
		"offline, %p filters the cached list",
		async (name) => {
			const restaurants = [
				buildRestaurant({ isOpen: false, unavailableReason: "closed" }),
				buildRestaurant({ name: "Tide", cuisines: ["sushi"], isFavorite: true }),
			];
			const { api, user } = await renderApp({ state: { restaurants } });
			await screen.findByText("Tide");
			enableAirplaneMode(api);

			await user.press(screen.getByRole("checkbox", { name }));

			expect(await screen.findByTestId("restaurant-card")).toHaveTextContent(/Tide/);
		},
	);

	test.each(["Search within 10 km", "Within 3 km"])("%p widens the radius", async (name) => {
		const { api, user } = await renderApp();

		await user.press(await screen.findByRole("button", { name }));

		await expectLatestSearch(api, { radius: "10000" });
	});

	test("an empty cuisine within 10 km offers to clear the filters", async () => {
		const { user } = await renderApp({ state: { restaurants: [buildRestaurant()] } });
		await user.press(screen.getByRole("checkbox", { name: "Sushi" }));
		await user.press(screen.getByRole("button", { name: "Within 3 km" }));

		await user.press(await screen.findByRole("button", { name: "Clear filters" }));

		expect(await screen.findByText("Kumo Noodle Bar")).toBeOnTheScreen();
	});

	test("an empty area of 10 km offers another address", async () => {
		const { user } = await renderApp();
		await user.press(screen.getByRole("button", { name: "Within 3 km" }));

		await user.press(await screen.findByRole("button", { name: "Change address" }));

		expect(await screen.findByRole("button", { name: "Edit work address" })).toBeOnTheScreen();
	});
});

describe("saved places", () => {
	test("the toggle searches near the other place", async () => {
		const { api, user } = await renderApp({ state: { savedPlaces: BOTH_PLACES } });

		await user.press(screen.getByRole("tab", { name: "Home", selected: false }));

		await expectLatestSearch(api, { lat: "37.81", lng: "-122.27" });
	});

	test("the toggle opens EditPlace for an unset place", async () => {
		const { user } = await renderApp();

		await user.press(screen.getByRole("tab", { name: "Home", selected: false }));

		await expectRoute("EditPlace", { kind: "home" });
	});

	test.each([
		["the remembered place", BOTH_PLACES, "Pickup near 12 Elm St"],
		[
			"the other place if the remembered one is unset",
			[buildSavedPlace()],
			"Pickup near 415 Mission St",
		],
	])("Home starts at %s", async (_, savedPlaces, name) => {
		await usePreferencesStore.getState().setSelectedPlaceKind("home");

		await renderApp({ state: { savedPlaces } });

		expect(screen.getByRole("button", { name })).toBeOnTheScreen();
	});

	test("the sheet selects a place", async () => {
		const { user } = await renderApp({ state: { savedPlaces: BOTH_PLACES } });
		await user.press(screen.getByRole("button", { name: /^Pickup near/ }));

		await user.press(await screen.findByRole("radio", { name: /12 Elm St/ }));

		expect(await screen.findByText("Near home")).toBeOnTheScreen();
	});

	test.each([
		[/Edit work address/, "work"],
		[/Add home address/, "home"],
	])("the sheet's %p button opens EditPlace", async (name, kind) => {
		const { user } = await renderApp();
		await user.press(screen.getByRole("button", { name: /^Pickup near/ }));

		await user.press(await screen.findByRole("button", { name }));

		await expectRoute("EditPlace", { kind });
	});

	test("staff without a saved place are asked for an address", async () => {
		await renderApp({
			state: { account: buildAccount({ role: "staff" }), savedPlaces: [] },
			route: { name: "CustomerTabs" },
		});

		expect(await screen.findByRole("button", { name: "Add an address" })).toBeOnTheScreen();
	});
});
