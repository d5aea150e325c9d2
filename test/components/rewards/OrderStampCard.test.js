import { screen } from "@testing-library/react-native";

import * as haptics from "../../../src/utils/haptics";
import { buildOrder } from "../../factories/orders";
import { buildRestaurant } from "../../factories/restaurants";
import { buildStampCard } from "../../factories/rewards";
import { buildTimestamp } from "../../factories/time";
import { renderOrderStatus } from "../../support/renderOrderStatus";

function renderOrderWithStamps(stamps, orderOverrides) {
	const stampCard = buildStampCard({ stamps });
	const order = buildOrder({ restaurant: stampCard.restaurant, ...orderOverrides });
	return renderOrderStatus(order, { state: { orders: [order], stampCards: [stampCard] } });
}

afterEach(() => jest.restoreAllMocks());

test("an active order with 7 of 8 stamps says that it fills the card", async () => {
	await renderOrderWithStamps(7, { state: "accepted" });

	expect(await screen.findByText("This order fills your stamp card")).toBeOnTheScreen();
});

test("a recently collected order shows the card with its new stamp", async () => {
	await renderOrderWithStamps(4, { state: "collected", stampOutcome: "stamp_added" });

	expect(await screen.findByLabelText("4 of 8 stamps")).toBeOnTheScreen();
});

test("an order that has just filled the card celebrates with a haptic", async () => {
	const hapticSpy = jest.spyOn(haptics, "playSuccessHaptic");

	await renderOrderWithStamps(0, { state: "collected", stampOutcome: "reward_earned" });

	expect(screen.getByText("You filled your stamp card!")).toBeOnTheScreen();
	expect(hapticSpy).toHaveBeenCalledTimes(1);
});

test.each([
	["stamp_added", "This order earned a stamp"],
	["reward_earned", "This order filled a stamp card"],
])("an old order with %s shows no stamp count", async (stampOutcome, expectedTitle) => {
	await renderOrderWithStamps(4, {
		state: "collected",
		stampOutcome,
		collectedAt: buildTimestamp(-120),
	});

	expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
	expect(screen.queryByLabelText(/of 8 stamps/)).not.toBeOnTheScreen();
});

test.each([
	["without loyalty", { restaurant: buildRestaurant() }],
	["that was cancelled", { state: "cancelled" }],
])("an order %s mentions no stamp", async (_, orderOverrides) => {
	await renderOrderWithStamps(4, orderOverrides);

	expect(screen.queryByText(/stamp/)).not.toBeOnTheScreen();
});
