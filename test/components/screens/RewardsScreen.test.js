import { screen } from "@testing-library/react-native";

import * as haptics from "../../../src/utils/haptics";
import { buildRestaurant } from "../../factories/restaurants";
import { buildStampCard } from "../../factories/rewards";
import { expectRoute, renderApp } from "../../support/renderApp";

function renderRewardsScreen(stampCards) {
	return renderApp({
		state: { stampCards },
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

test("the empty state leads to Home", async () => {
	const { user } = await renderRewardsScreen([]);

	await user.press(await screen.findByRole("button", { name: "Find a place" }));

	await expectRoute("Home");
});
