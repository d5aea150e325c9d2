import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { renderApp } from "../../support/renderApp";

const RESTAURANTS = [
	buildRestaurant(),
	buildRestaurant({ name: "Tide", address: "5 Pier St", isFavorite: true }),
	buildRestaurant({ name: "Forno", address: "9 Oak St" }),
];

async function renderMap(restaurants = RESTAURANTS) {
	const { user } = await renderApp({ state: { restaurants } });
	await user.press(screen.getByLabelText("Show map"));
	return user;
}

test("the map starts with the nearest restaurant's name, walking time and address", async () => {
	await renderMap();

	expect(await screen.findByTestId("selected-restaurant")).toHaveTextContent(
		/Kumo Noodle Bar.*3 min.*88 1st St/,
	);
});

test.each([
	["Forno", "9 Oak St"],
	["Next place", "5 Pier St"],
	["Previous place", "9 Oak St"],
])("pressing %p selects the restaurant at %s", async (label, expectedAddress) => {
	const user = await renderMap();

	await user.press(await screen.findByLabelText(label));

	expect(screen.getByText(expectedAddress)).toBeOnTheScreen();
});

test("Show more places adds the pins of the next page", async () => {
	const user = await renderMap(
		Array.from({ length: 21 }, (_, index) => buildRestaurant({ name: `Diner ${index}` })),
	);

	await user.press(await screen.findByText("Show more places"));

	expect(await screen.findByLabelText("Diner 20")).toBeOnTheScreen();
});

test("a filter set on the map also applies to the list", async () => {
	const user = await renderMap();
	await user.press(screen.getByLabelText("Favourites"));

	await user.press(screen.getByLabelText("Show list"));

	expect(await screen.findByTestId("restaurant-card")).toHaveTextContent(/Tide/);
});

test("the map shows the empty result without restaurants", async () => {
	await renderMap([]);

	expect(await screen.findByText("No places match — widen the area")).toBeOnTheScreen();
});
