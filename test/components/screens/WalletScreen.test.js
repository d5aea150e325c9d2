import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "../../../src/services/navigation/navigationRef";
import { useNetworkStore } from "../../../src/stores/useNetworkStore";
import { buildPaymentMethod } from "../../factories/wallet";
import { findButton } from "../../support/findButton";
import { renderApp } from "../../support/renderApp";
import { renderCheckout } from "../../support/renderCheckout";

// Jest loads Swipeable's CommonJS build, whose gesture callbacks Babel doesn't compile to worklets.
// e2e/wallet.spec.js covers the swipe.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => (props) => props.children);

const UPDATE_ROUTE = "PATCH /payment-methods/{payment_method_id}";
const DELETE_ROUTE = "DELETE /payment-methods/{payment_method_id}";
const VISA = buildPaymentMethod();
const MASTERCARD = buildPaymentMethod({ brand: "Mastercard", last4: "4444", isDefault: false });

function renderWallet(paymentMethods = [VISA, MASTERCARD]) {
	return renderApp({ state: { paymentMethods }, route: { name: "Wallet" } });
}

async function deleteVisa(user) {
	await user.press(await findButton("Delete, Visa ···· 4242"));
	await user.press(await findButton("Delete card"));
}

test("acceptance check 11: a deleted card leaves Wallet, and Checkout asks for a card", async () => {
	const { user } = await renderCheckout();
	await act(async () => navigationRef.navigate("Wallet"));

	await deleteVisa(user);

	expect(await screen.findByText("No cards yet")).toBeOnTheScreen();
	await act(async () => navigationRef.goBack());
	expect(await findButton("Add a card")).toBeOnTheScreen();
});

test("Delete names the consequence before any request", async () => {
	const { api, user } = await renderWallet();

	await user.press(await findButton("Delete, Visa ···· 4242"));

	expect(await screen.findByText(/It's your default card/)).toBeOnTheScreen();
	expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
});

test("a failed deletion shows the error and keeps the card", async () => {
	const { api, user } = await renderWallet();
	api.failRoute(DELETE_ROUTE);

	await deleteVisa(user);

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
	expect(screen.getByText("•••• 4242", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("deleting a card that the server no longer has removes it", async () => {
	const { api, user } = await renderWallet([VISA]);
	api.failRoute(DELETE_ROUTE, { status: 404, code: "not_found" });

	await deleteVisa(user);

	expect(await screen.findByText("No cards yet")).toBeOnTheScreen();
});

test("Set default moves the default to that card", async () => {
	const { user } = await renderWallet();

	await user.press(await findButton(/Set default, Mastercard/));

	expect(await findButton(/Set default, Visa/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Set default, Mastercard/ })).toBeNull();
});

test("Mark as company changes the label", async () => {
	const { user } = await renderWallet([VISA]);

	await user.press(await findButton(/Mark as company/));

	expect(await screen.findByText("Company card")).toBeOnTheScreen();
});

test("a failed label change shows the error and keeps the label", async () => {
	const { api, user } = await renderWallet([VISA]);
	api.failRoute(UPDATE_ROUTE);

	await user.press(await findButton(/Mark as company/));

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
	expect(screen.getByText("Personal card")).toBeOnTheScreen();
});

test("an expired card says so instead of offering Set default", async () => {
	await renderWallet([{ ...MASTERCARD, expMonth: 4, expYear: 2024 }]);

	expect(await screen.findByText("Expired 04/24")).toBeOnTheScreen();
	expect(screen.queryByText("Set default")).toBeNull();
});

test.each(["Add card", "Set default", "Mark as company", "Delete"])(
	"%s is disabled offline",
	async (label) => {
		await renderWallet([MASTERCARD]);
		await findButton(/Set default/);

		await act(async () => useNetworkStore.getState().setIsOffline(true));

		expect(screen.getByRole("button", { name: new RegExp(`^${label}`) })).toBeDisabled();
	},
);
