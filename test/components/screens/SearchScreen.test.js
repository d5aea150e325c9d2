import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { buildMenuItem } from "../../factories/menus";
import { buildRestaurant } from "../../factories/restaurants";
import { expectRoute, renderApp } from "../../support/renderApp";

const SEARCH_ROUTE = "GET /restaurants";
const GYOZA = buildMenuItem({ name: "Gyoza", priceCents: 650 });
const KUMO = buildRestaurant({ id: GYOZA.restaurantId, matchingItem: GYOZA, isFavorite: true });
const TIDE = buildRestaurant({
	name: "Tide",
	cuisines: ["sushi"],
	isOpen: false,
	unavailableReason: "closed",
});
const FORNO = buildRestaurant({ name: "Forno", distanceMeters: 5000 });

function renderSearch() {
	return renderApp({
		state: { restaurants: [KUMO, TIDE, FORNO], menuItems: [GYOZA] },
		route: { name: "Search" },
	});
}

function enterText(text) {
	fireEvent.changeText(screen.getByLabelText("Search"), text);
}

function expectOnlyResult(pattern) {
	return waitFor(() => expect(screen.getByTestId("search-result")).toHaveTextContent(pattern));
}

test("consecutive keystrokes send one request, with normalized whitespace", async () => {
	const { api } = await renderSearch();

	["k", "kumo", " kumo\tnoodle "].forEach(enterText);

	await expectOnlyResult(/Kumo/);
	const searchTexts = api.getRequests(SEARCH_ROUTE).map(({ query }) => query.q);
	expect(searchTexts.filter(Boolean)).toEqual(["kumo noodle"]);
});

test("pressing the matching menu item opens Item", async () => {
	const { user } = await renderSearch();
	enterText("gyoza");
	await expectOnlyResult(/Gyoza\$6.50/);

	await user.press(screen.getByText("Gyoza"));

	await expectRoute("Item", { restaurantId: KUMO.id, menuItemId: GYOZA.id });
});

test("pressing a result opens Restaurant", async () => {
	const { user } = await renderSearch();

	await user.press(await screen.findByText("Tide"));

	await expectRoute("Restaurant", { restaurantId: TIDE.id });
});

test.each([
	[0, 0],
	[3, 1],
])("a result with %i stamps has %i stamp badges", async (stamps, expectedCount) => {
	const restaurants = [buildRestaurant({ loyaltyEnabled: true, stamps })];

	await renderApp({ state: { restaurants }, route: { name: "Search" } });

	const result = within(await screen.findByTestId("search-result"));
	expect(result.queryAllByLabelText(/stamps/)).toHaveLength(expectedCount);
});

test.each(["Open now", "Favourites"])("the %p chip filters the results", async (label) => {
	const { user } = await renderSearch();

	await user.press(screen.getByLabelText(label));

	await expectOnlyResult(/Kumo/);
});

test("a suggested cuisine filters the results", async () => {
	const { user } = await renderSearch();

	await user.press(screen.getByRole("radio", { name: "Sushi" }));

	await expectOnlyResult(/Tide/);
});

test("Any cuisine clears the cuisine filter", async () => {
	const { user } = await renderSearch();
	await user.press(screen.getByRole("radio", { name: "Sushi" }));
	await user.press(screen.getByRole("button", { name: "Sushi" }));

	await user.press(await screen.findByText("Any cuisine"));

	expect(await screen.findByText("Kumo Noodle Bar")).toBeOnTheScreen();
});

test("the empty result widens the search to 10 km", async () => {
	const { user } = await renderSearch();
	enterText("forno");
	await screen.findByText("No places match — widen the area");

	await user.press(screen.getByText("Search within 10 km"));

	await expectOnlyResult(/Forno/);
});

test("the empty result within 10 km offers to clear the text", async () => {
	const { user } = await renderSearch();
	await user.press(screen.getByText("Within 3 km"));
	enterText("pierogi");

	await user.press(await screen.findByText("Start a new search"));

	expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
});

test("Try again repeats a failed search with the typed text", async () => {
	const { api, user } = await renderSearch();
	await screen.findByText("Tide");
	const restoreRoute = api.failRoute(SEARCH_ROUTE);
	enterText("tide");
	const retryButton = await screen.findByText("Try again");
	restoreRoute();

	await user.press(retryButton);

	await expectOnlyResult(/Tide/);
});
