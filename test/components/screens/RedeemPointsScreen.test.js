import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { expectRoute, renderApp } from "../../support/renderApp";

const REDEEM_ROUTE = "POST /rewards/redemptions";
const restaurant = buildRestaurant({ acceptsPoints: true });

function renderRedeemPointsScreen(state) {
	return renderApp({
		state: { pointsBalance: 100, restaurants: [restaurant], ...state },
		route: { name: "RedeemPoints" },
	});
}

async function pressButton(user, name) {
	await user.press(await screen.findByRole("button", { name }));
}

async function redeemReward(user) {
	await pressButton(user, /\$8 of free food/);
	await pressButton(user, /Get this reward/);
}

test("confirming redeems points at the selected restaurant", async () => {
	const { api, user } = await renderRedeemPointsScreen();

	await redeemReward(user);

	await screen.findByText("It's yours!");
	expect(api.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { restaurantId: restaurant.id } }]);
});

test.each([
	["Order now", "Restaurant"],
	["Save it for later", "Rewards"],
])("%s after a redemption opens %s", async (label, routeName) => {
	const { user } = await renderRedeemPointsScreen();
	await redeemReward(user);

	await pressButton(user, label);

	await expectRoute(routeName);
});

test("a refused redemption shows its cause", async () => {
	const { api, user } = await renderRedeemPointsScreen();
	api.failRoute(REDEEM_ROUTE, { status: 409, code: "points_not_accepted" });

	await redeemReward(user);

	expect(await screen.findByRole("alert")).toHaveTextContent("This place doesn't take points.");
});

test("rewards can't be selected with 99 points", async () => {
	await renderRedeemPointsScreen({ pointsBalance: 99 });

	await screen.findByText("$8 of free food");
	expect(screen.queryByRole("button", { name: /\$8 of free food/ })).not.toBeOnTheScreen();
});

test("the empty state appears if no nearby restaurant accepts points", async () => {
	await renderRedeemPointsScreen({ restaurants: [buildRestaurant()] });

	expect(await screen.findByText("No place nearby takes points")).toBeOnTheScreen();
});
