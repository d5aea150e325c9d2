import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { useCartStore } from "../../../src/stores/useCartStore";
import { useReadyAlertStore } from "../../../src/stores/useReadyAlertStore";
import { useRunChecklistStore } from "../../../src/stores/useRunChecklistStore";
import { SESSION_TOKEN } from "../../factories/account";
import { buildAdminState } from "../../factories/companies";
import { buildOrder } from "../../factories/orders";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";
import { RAMEN_LINE, RESTAURANT } from "../../support/renderCheckout";

const DELETION_ROUTE = "POST /account/deletion";

async function renderConfirmation() {
	const app = await renderApp({ route: { name: "DataDeletion" } });
	await app.user.press(await findButton("Delete my data"));
	return app;
}

test("acceptance check 12: data deletion asks for confirmation before any request", async () => {
	const { api } = await renderConfirmation();

	expect(await screen.findByText("Delete your account and data?")).toBeOnTheScreen();
	expect(api.getRequests(DELETION_ROUTE)).toEqual([]);
});

test("acceptance check 12: confirming signs the user out and says what follows", async () => {
	const { api, user } = await renderConfirmation();

	await user.press(await findButton("Yes, delete my account"));

	await expectRoute("SignIn");
	expect(screen.getByText(/We'll send one last e-mail/)).toBeOnTheScreen();
	expect(api.getRequests(DELETION_ROUTE)).toHaveLength(1);
});

test("confirming clears the device", async () => {
	useCartStore.getState().addLine(RESTAURANT, RAMEN_LINE);
	useReadyAlertStore.setState({ shownAlertKeys: ["order-id"] });
	useRunChecklistStore.getState().toggleKey("run-id:user-id");
	const { services, user } = await renderConfirmation();

	await user.press(await findButton("Yes, delete my account"));

	await expectRoute("SignIn");
	expect(await services.tokenStorage.getToken()).toBeNull();
	expect(await AsyncStorage.getAllKeys()).toEqual([]);
	expect(useReadyAlertStore.getState().shownAlertKeys).toEqual([]);
	expect(useRunChecklistStore.getState().checkedKeys).toEqual([]);
});

test("a 500 shows the error and leaves the user signed in", async () => {
	const { api, services, user } = await renderConfirmation();
	api.failRoute(DELETION_ROUTE);

	await user.press(await findButton("Yes, delete my account"));

	expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
	expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN);
});

test("a customer with an accepted order is told to collect it first", async () => {
	const orders = [buildOrder({ state: "accepted" })];

	await renderApp({ state: { orders }, route: { name: "DataDeletion" } });

	expect(await screen.findByText(/Collect it first/)).toBeOnTheScreen();
});

test("an admin is told what deletion means for their company", async () => {
	await renderApp({ state: buildAdminState(), route: { name: "DataDeletion" } });

	expect(screen.getByText(/You leave Northwind/)).toBeOnTheScreen();
	expect(screen.getByText(/only admin, it will be suspended/)).toBeOnTheScreen();
});
