import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import * as haptics from "../../../src/utils/haptics";
import { buildRestaurant } from "../../factories/restaurants";
import { buildPointsEntry, buildStampCard } from "../../factories/rewards";
import { expectRoute, renderApp } from "../../support/renderApp";

function renderRewardsScreen(stampCards, state) {
	return renderApp({
		state: { stampCards, ...state },
		route: { name: "CustomerTabs", params: { screen: "Rewards" } },
	});
}

async function renderAndFillCard() {
	const { api } = await renderRewardsScreen([buildStampCard({ stamps: 7 })]);
	await screen.findByLabelText("7 of 8 stamps");
	Object.assign(api.state.stampCards[0], { stamps: 0, rewardsAvailable: 1 });
	api.events.publish({ type: "rewards", id: api.state.account.id });
}

afterEach(() => jest.restoreAllMocks());

test("acceptance check 8: the eighth of 8 stamps shows 0 stamps and 1 reward", async () => {
	await renderAndFillCard();

	expect(await screen.findByText("1 reward ready")).toBeOnTheScreen();
	expect(screen.getByLabelText("0 of 8 stamps")).toBeOnTheScreen();
});

test("a card that fills plays one haptic", async () => {
	const hapticSpy = jest.spyOn(haptics, "playSuccessHaptic");

	await renderAndFillCard();

	await screen.findByText("1 reward ready");
	expect(hapticSpy).toHaveBeenCalledTimes(1);
});

test("pressing a card opens its restaurant", async () => {
	const stampCard = buildStampCard();
	const { user } = await renderRewardsScreen([stampCard]);

	await user.press(await screen.findByRole("button", { name: /Kumo Noodle Bar/ }));

	await expectRoute("Restaurant", { restaurantId: stampCard.restaurantId });
});

test("a restaurant that disabled loyalty shows its reward without stamps", async () => {
	await renderRewardsScreen([
		buildStampCard({ restaurant: buildRestaurant(), rewardsAvailable: 2 }),
	]);

	expect(await screen.findByText("2 rewards ready")).toBeOnTheScreen();
	expect(screen.queryByLabelText(/of 8 stamps/)).not.toBeOnTheScreen();
});

test("a card with a reward shows the reward's value", async () => {
	await renderRewardsScreen([buildStampCard({ rewardsAvailable: 1 })]);

	expect(await screen.findByText("$8 of free food")).toBeOnTheScreen();
});

test("the empty state leads to Home", async () => {
	const { user } = await renderRewardsScreen([]);

	await user.press(await screen.findByRole("button", { name: "Find a place" }));

	await expectRoute("Home");
});

test("acceptance check 7: a collected run's points appear in the balance and the history", async () => {
	const { api } = await renderRewardsScreen([]);
	await screen.findByRole("button", { name: "Go to Teams" });

	Object.assign(api.state, { pointsBalance: 14, pointsEntries: [buildPointsEntry()] });
	api.events.publish({ type: "rewards", id: api.state.account.id });

	expect(await screen.findByText("+14")).toBeOnTheScreen();
	expect(await screen.findByText("86 more for a free reward")).toBeOnTheScreen();
});

test("the empty points history leads to Teams", async () => {
	const { user } = await renderRewardsScreen([]);

	await user.press(await screen.findByRole("button", { name: "Go to Teams" }));

	await expectRoute("Teams");
});

test("the end of the points history requests the next page", async () => {
	const pointsEntries = Array.from({ length: 21 }, () => buildPointsEntry());
	const { api } = await renderRewardsScreen([], { pointsEntries });
	await screen.findAllByText("Run to La Esquina");

	fireEvent(screen.getByTestId("rewards-list"), "endReached");

	await waitFor(() =>
		expect(api.getRequests("GET /rewards/points").at(-1).query).toEqual({ cursor: "20" }),
	);
});

test.each([
	[99, "See what points buy"],
	[100, "Redeem 100 points"],
])("at %i points, %s opens RedeemPoints", async (pointsBalance, name) => {
	const { user } = await renderRewardsScreen([], { pointsBalance });

	await user.press(await screen.findByRole("button", { name }));

	await expectRoute("RedeemPoints");
});
