import { act, screen } from "@testing-library/react-native";

import { useCartStore } from "../../../src/stores/useCartStore";
import { buildCompany } from "../../factories/companies";
import { buildQuote } from "../../factories/orders";
import { buildQuotePerk } from "../../factories/perks";
import { buildRun } from "../../factories/runs";
import { findButton } from "../../support/findButton";
import { expectRoute } from "../../support/renderApp";
import { RAMEN_LINE, renderCheckout, RESTAURANT } from "../../support/renderCheckout";

const LINES = [{ ...RAMEN_LINE, unitPriceCents: 1250 }];
const PAUSED_FIELDS = {
	perkCreditCents: 0,
	totalCents: 1250,
	perk: buildQuotePerk({ unavailableReason: "paused" }),
};

function renderMemberCheckout(quoteOverrides, state) {
	const quote = buildQuote({
		lines: LINES,
		subtotalCents: 1250,
		taxCents: 0,
		perkCreditCents: 1000,
		totalCents: 250,
		perk: buildQuotePerk(),
		...quoteOverrides,
	});
	return renderCheckout({ lines: LINES, state: { quote, ...state } });
}

test("acceptance check 9: a 1,000-cent plan leaves 250 cents to pay on a 1,250-cent order", async () => {
	const { api, user } = await renderMemberCheckout();

	await user.press(await findButton("Pay $2.50"));

	await expectRoute("OrderStatus");
	expect(api.getRequests("POST /orders")).toMatchObject([{ body: { expectedTotalCents: 250 } }]);
});

test("Checkout in a run shows the credit under the plan's name", async () => {
	const run = buildRun({ restaurant: RESTAURANT });
	useCartStore.getState().attachRun(run);

	await renderMemberCheckout({}, { runs: [run] });

	expect(await screen.findByText("Weekday lunch credit")).toBeOnTheScreen();
	expect(screen.getByText("−$10.00")).toBeOnTheScreen();
});

test("an order that the credit covers is placed without a card", async () => {
	const { api, user } = await renderMemberCheckout(
		{ perkCreditCents: 1250, totalCents: 0 },
		{ paymentMethods: [] },
	);

	await user.press(await findButton("Place order"));

	await expectRoute("OrderStatus");
	expect(api.getRequests("POST /orders")).toMatchObject([{ body: { paymentMethodId: null } }]);
});

test("a plan paused during Checkout shows the reason and the new total", async () => {
	const { api } = await renderMemberCheckout();
	await findButton("Pay $2.50");
	Object.assign(api.state.quote, PAUSED_FIELDS);

	await act(async () => api.events.publish({ type: "company", id: buildCompany().id }));

	expect(await findButton("Pay $12.50")).toBeEnabled();
	expect(screen.getByText("Northwind has paused your meal plan.")).toBeOnTheScreen();
});
