import { screen } from "@testing-library/react-native";

import { useCartStore } from "../../../src/stores/useCartStore";
import { buildPickupSlot } from "../../factories/checkout";
import { buildQuote } from "../../factories/orders";
import { findButton } from "../../support/findButton";
import { expectRoute } from "../../support/renderApp";
import {
	createCheckoutApi,
	GYOZA_LINE,
	RAMEN_LINE,
	renderCheckout,
	RESTAURANT,
} from "../../support/renderCheckout";

const SLOT_TIME = "2040-03-01T20:30:00Z";

async function renderRefusedQuote(refusal, lines) {
	const api = createCheckoutApi();
	const restoreRoute = api.failRoute("POST /orders/quote", { status: 409, ...refusal });
	return { ...(await renderCheckout({ api, lines })), restoreRoute };
}

function buildLineRefusal(index, reason) {
	return { code: "item_unavailable", details: { lines: [{ index, reason }] } };
}

test("Checkout with an empty cart leads to Home", async () => {
	const { user } = await renderCheckout({ lines: [] });

	await user.press(await findButton("Browse places"));

	await expectRoute("Home");
});

test("Checkout shows the address and the walking time", async () => {
	await renderCheckout();

	expect(await screen.findByText("88 1st St · 3 min walk from Work")).toBeOnTheScreen();
});

test("Checkout shows the ASAP time in the restaurant's time zone", async () => {
	await renderCheckout({ state: { quote: buildQuote({ promisedAt: SLOT_TIME }) } });

	expect(await screen.findByRole("tab", { name: /^ASAP · .*12:30 pm/ })).toBeSelected();
});

test("Checkout shows a line's earlier price beside a changed one", async () => {
	const quote = buildQuote({ lines: [{ ...RAMEN_LINE, unitPriceCents: 1600 }] });

	await renderCheckout({ state: { quote } });

	expect(await screen.findByText("$16.00 · was $14.50")).toBeOnTheScreen();
});

test("Pay is disabled while a changed cart is quoted", async () => {
	const { api, user } = await renderCheckout();
	await findButton("Pay $15.75");
	api.holdRoute("POST /orders/quote");

	await user.press(await findButton("Increase Tonkotsu ramen"));

	expect(screen.getByRole("button", { name: /^Pay/ })).toBeDisabled();
});

test("Pay shows the new total after a quantity changes", async () => {
	const { api, user } = await renderCheckout();
	await findButton("Pay $15.75");
	api.state.quote.totalCents = 3150;

	await user.press(await findButton("Increase Tonkotsu ramen"));

	expect(await findButton("Pay $31.50")).toBeEnabled();
});

test("a line is removed after confirmation", async () => {
	const { user } = await renderCheckout({ lines: [RAMEN_LINE, GYOZA_LINE] });
	await user.press(await findButton("Remove Gyoza"));

	await user.press(await findButton("Remove"));

	expect(useCartStore.getState().lines).toMatchObject([RAMEN_LINE]);
});

test("pressing a line opens Item with its key", async () => {
	const { user } = await renderCheckout();

	await user.press(await screen.findByText("Tonkotsu ramen"));

	await expectRoute("Item", { lineKey: useCartStore.getState().lines[0].key });
});

test("Add more opens the restaurant", async () => {
	const { user } = await renderCheckout();

	await user.press(await findButton("Add more"));

	await expectRoute("Restaurant", { restaurantId: RESTAURANT.id });
});

test("Pay sends the chosen slot", async () => {
	const pickupSlots = [buildPickupSlot({ pickupAt: SLOT_TIME })];
	const { api, user } = await renderCheckout({ state: { pickupSlots } });
	await user.press(await screen.findByRole("tab", { name: "Choose a time" }));
	await user.press(await screen.findByRole("radio", { name: "12:30 pm" }));

	await user.press(await findButton("Pay $15.75"));

	await expectRoute("OrderStatus");
	expect(api.getRequests("POST /orders")[0].body.pickupAt).toBe(SLOT_TIME);
});

test("a full slot is disabled", async () => {
	const pickupSlots = [buildPickupSlot({ pickupAt: SLOT_TIME, available: false })];
	const { user } = await renderCheckout({ state: { pickupSlots } });

	await user.press(await screen.findByRole("tab", { name: "Choose a time" }));

	expect(await screen.findByRole("radio", { name: "12:30 pm, full" })).toBeDisabled();
});

test.each([
	["This place isn't taking orders right now", { code: "restaurant_unavailable" }],
	["The kitchen is fully booked for now.", { code: "slot_unavailable" }],
	["Sold out", buildLineRefusal(0, "sold_out")],
])("a refused quote disables Pay and shows “%s”", async (expectedMessage, refusal) => {
	await renderRefusedQuote(refusal);

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Pay" })).toBeDisabled();
});

test("Remove on a sold-out line keeps the other lines", async () => {
	const { user } = await renderRefusedQuote(buildLineRefusal(1, "sold_out"), [
		RAMEN_LINE,
		GYOZA_LINE,
	]);

	await user.press(await findButton("Remove"));

	expect(useCartStore.getState().lines).toMatchObject([RAMEN_LINE]);
});

test("Edit on a line with a sold-out option opens Item", async () => {
	const { user } = await renderRefusedQuote(buildLineRefusal(0, "option_sold_out"));

	await user.press(await findButton("Edit"));

	await expectRoute("Item", { menuItemId: RAMEN_LINE.menuItemId });
});

test("Try again after a failed quote enables Pay", async () => {
	const { user, restoreRoute } = await renderRefusedQuote({ status: 500 });
	const retryButton = await findButton("Try again");
	restoreRoute();

	await user.press(retryButton);

	expect(await findButton("Pay $15.75")).toBeEnabled();
});

test("Try again after the cards fail to load enables Pay", async () => {
	const api = createCheckoutApi();
	const restoreRoute = api.failRoute("GET /payment-methods");
	const { user } = await renderCheckout({ api });
	const retryButton = await findButton("Try again");
	restoreRoute();

	await user.press(retryButton);

	expect(await findButton("Pay $15.75")).toBeEnabled();
});

describe("Use stamp reward", () => {
	const findSwitch = () => screen.findByRole("switch", { name: /Use stamp reward/ });
	const renderWithReward = () =>
		renderCheckout({ state: { quote: buildQuote({ rewardsAvailable: 1 }) } });

	test("is absent without a reward", async () => {
		await renderCheckout();

		await findButton("Pay $15.75");
		expect(screen.queryByRole("switch")).toBeNull();
	});

	test("is off by default", async () => {
		await renderWithReward();

		expect(await findSwitch()).not.toBeChecked();
	});

	test("is sent with the discounted total when it is on", async () => {
		const { api, user } = await renderWithReward();
		const rewardSwitch = await findSwitch();
		Object.assign(api.state.quote, { stampRewardCents: 800, totalCents: 775 });
		await user.press(rewardSwitch);

		await user.press(await findButton("Pay $7.75"));

		await expectRoute("OrderStatus");
		expect(api.getRequests("POST /orders")[0].body).toMatchObject({
			useStampReward: true,
			expectedTotalCents: 775,
		});
	});
});
