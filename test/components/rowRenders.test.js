import { act, screen } from "@testing-library/react-native";

import { useCartStore } from "../../src/stores/useCartStore";
import * as stampBadge from "../../src/utils/getStampBadge";
import * as menuItemLabels from "../../src/utils/menuItemLabels";
import * as runSummary from "../../src/utils/runSummary";
import { buildMenuItem } from "../factories/menus";
import { buildRestaurant } from "../factories/restaurants";
import { buildRun } from "../factories/runs";
import { buildTeam } from "../factories/teams";
import { addToCart, renderRestaurantScreen } from "../support/menuScreens";
import { renderApp } from "../support/renderApp";

const TICK_INTERVAL_MS = 1_000;
const COUNTDOWN_PATTERN = /\d:\d\d left$/;

// Each render of a row calls the spied function once.
const runCardSpy = jest.spyOn(runSummary, "formatRunTitle");
const restaurantCardSpy = jest.spyOn(stampBadge, "getStampBadge");
const menuRowSpy = jest.spyOn(menuItemLabels, "listMenuItemBadges");

function advanceOneTick() {
	return act(() => jest.advanceTimersByTimeAsync(TICK_INTERVAL_MS));
}

function getCountdownText() {
	return [screen.getByText(COUNTDOWN_PATTERN).props.children].flat().join("");
}

/** Lets the initial requests settle, checks that each spy observes its row, and clears it. */
async function resetRenderSpies(spies) {
	await screen.findByText(COUNTDOWN_PATTERN);
	await advanceOneTick();
	for (const spy of spies) {
		expect(spy).toHaveBeenCalled();
		spy.mockClear();
	}
}

function renderTab(tabName) {
	return renderApp({
		state: { restaurants: [buildRestaurant()], teams: [buildTeam()], runs: [buildRun()] },
		route: { name: "CustomerTabs", params: { screen: tabName } },
	});
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
});

test("on Home, a countdown tick re-renders no run card and no restaurant card", async () => {
	await renderTab("Home");
	await resetRenderSpies([runCardSpy, restaurantCardSpy]);
	const initialCountdown = getCountdownText();

	await advanceOneTick();

	expect(getCountdownText()).not.toBe(initialCountdown);
	expect(runCardSpy).not.toHaveBeenCalled();
	expect(restaurantCardSpy).not.toHaveBeenCalled();
});

test("on Home, a cart change re-renders no run card and no restaurant card", async () => {
	await renderTab("Home");
	await resetRenderSpies([runCardSpy, restaurantCardSpy]);

	addToCart(buildRestaurant(), buildMenuItem());

	expect(screen.getByText("Your cart · 1 item")).toBeOnTheScreen();
	expect(runCardSpy).not.toHaveBeenCalled();
	expect(restaurantCardSpy).not.toHaveBeenCalled();
});

test("on Teams, a countdown tick re-renders no run card", async () => {
	await renderTab("Teams");
	await resetRenderSpies([runCardSpy]);
	const initialCountdown = getCountdownText();

	await advanceOneTick();

	expect(getCountdownText()).not.toBe(initialCountdown);
	expect(runCardSpy).not.toHaveBeenCalled();
});

test("on Restaurant, a countdown tick of the cart's run re-renders no menu row", async () => {
	const run = buildRun();
	const { api } = await renderRestaurantScreen({
		restaurant: run.restaurant,
		menuItems: [buildMenuItem()],
	});
	api.state.runs = [run];
	act(() => useCartStore.getState().attachRun(run));
	await resetRenderSpies([menuRowSpy]);
	const initialCountdown = getCountdownText();

	await advanceOneTick();

	expect(getCountdownText()).not.toBe(initialCountdown);
	expect(menuRowSpy).not.toHaveBeenCalled();
});
