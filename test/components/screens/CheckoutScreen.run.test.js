import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../src/constants/errorMessages";
import { useCartStore } from "../../../src/stores/useCartStore";
import { buildRun } from "../../factories/runs";
import { findButton } from "../../support/findButton";
import { expectRoute } from "../../support/renderApp";
import { renderCheckout, RESTAURANT } from "../../support/renderCheckout";

const PAY_LABEL = "Pay $15.75";
const RUN_CLOSED_ERROR = { status: 409, code: "run_closed" };

async function renderRunCheckout(overrides) {
	const run = buildRun({ restaurant: RESTAURANT, ...overrides });
	useCartStore.getState().attachRun(run);
	const app = await renderCheckout({ state: { runs: [run] } });
	await findButton(PAY_LABEL);
	return { ...app, run };
}

function cancelRun(api, run) {
	api.state.runs[0].state = "cancelled";
	api.failRoute("POST /orders/quote", RUN_CLOSED_ERROR);
	api.events.publish({ type: "run", id: run.id });
}

test("acceptance check 6: a member pays their own total with their own card and returns to the run", async () => {
	const { api, run, user } = await renderRunCheckout();

	await user.press(await findButton(PAY_LABEL));

	await expectRoute("RunDetail", { runId: run.id });
	expect(api.getRequests("POST /orders")).toMatchObject([
		{
			body: {
				runId: run.id,
				expectedTotalCents: 1575,
				paymentMethodId: api.state.paymentMethods[0].id,
			},
		},
	]);
});

test("the quote request carries the cart's order id and run id", async () => {
	const { api, run } = await renderRunCheckout();

	const [{ body }] = api.getRequests("POST /orders/quote");
	expect(body).toMatchObject({ id: useCartStore.getState().orderId, runId: run.id });
});

test("a member sees the runner and the drop-off instead of a pickup time", async () => {
	await renderRunCheckout({ dropOffNote: "Lobby" });

	expect(screen.getByText("Maya collects from Kumo Noodle Bar")).toBeOnTheScreen();
	expect(screen.getByText("Lobby")).toBeOnTheScreen();
	expect(screen.queryByText("Choose a time")).not.toBeOnTheScreen();
});

test("the runner is told what happens if nobody else orders", async () => {
	await renderRunCheckout({ isRunner: true });

	expect(screen.getByText("Your order goes ahead on its own, with no points.")).toBeOnTheScreen();
});

test("Order alone, once confirmed, restores the pickup time", async () => {
	const { user } = await renderRunCheckout();
	await user.press(await findButton("Order alone"));

	await user.press(await findButton("Order on my own"));

	expect(await screen.findByText("Choose a time")).toBeOnTheScreen();
});

test.each([RUN_CLOSED_ERROR, { status: 422, code: "run_full" }])(
	"after Pay fails with $code, the same cart can be ordered alone",
	async (error) => {
		const { api, user } = await renderRunCheckout();
		const restoreRoute = api.failRoute("POST /orders", error);
		await user.press(await findButton(PAY_LABEL));
		await screen.findByText(ERROR_MESSAGES[error.code]);
		restoreRoute();

		await user.press(await findButton("Order on my own"));
		await user.press(await findButton(PAY_LABEL));

		await expectRoute("OrderStatus");
		const [refusedRequest, request] = api.getRequests("POST /orders");
		expect(request.body).toEqual({ ...refusedRequest.body, runId: undefined });
	},
);

test("a run that is cancelled during checkout disables Pay", async () => {
	const { api, run } = await renderRunCheckout();

	cancelRun(api, run);

	await screen.findByText(ERROR_MESSAGES.run_closed);
	expect(await findButton("Pay")).toBeDisabled();
});

test("a closed run offers a single action for ordering alone", async () => {
	const { api, run } = await renderRunCheckout();

	cancelRun(api, run);

	expect(await findButton("Order on my own")).toBeOnTheScreen();
	expect(screen.queryByText("Order alone")).not.toBeOnTheScreen();
});
