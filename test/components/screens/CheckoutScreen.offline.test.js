import { screen, waitFor } from "@testing-library/react-native";

import { findButton } from "../../support/findButton";
import { enableAirplaneMode } from "../../support/network";
import { restartApp } from "../../support/renderApp";
import { renderCheckout } from "../../support/renderCheckout";

const PAY_LABEL = "Pay $15.75";
const OFFLINE_MESSAGE = "You're offline. Your cart is saved.";

async function renderOfflineCheckout() {
	const app = await renderCheckout();
	await findButton(PAY_LABEL);
	const disableAirplaneMode = enableAirplaneMode(app.api);
	await screen.findByText(OFFLINE_MESSAGE);
	return { ...app, disableAirplaneMode };
}

test("offline, an unchanged cart shows its last quote and disables Pay", async () => {
	await renderOfflineCheckout();

	expect(screen.getByText("$15.75")).toBeOnTheScreen();
	expect(await findButton(PAY_LABEL)).toBeDisabled();
});

test("offline, a changed cart shows only its subtotal", async () => {
	const { user } = await renderOfflineCheckout();

	await user.press(await findButton("Increase Tonkotsu ramen"));

	expect(screen.root).toHaveTextContent(/Subtotal\$29\.00/);
	expect(screen.queryByText("Total")).toBeNull();
	expect(await findButton("Pay")).toBeDisabled();
});

test("offline, the last quote is shown after a cold start", async () => {
	const { api } = await renderOfflineCheckout();

	await restartApp({ api, route: { name: "Checkout" } });

	await screen.findByText(OFFLINE_MESSAGE);
	expect(await findButton(PAY_LABEL)).toBeDisabled();
});

test("Pay is enabled with a new quote when the connection returns", async () => {
	const { api, disableAirplaneMode } = await renderOfflineCheckout();
	api.state.quote.totalCents = 1775;

	disableAirplaneMode();

	await waitFor(() => expect(screen.getByRole("button", { name: "Pay $17.75" })).toBeEnabled());
});
