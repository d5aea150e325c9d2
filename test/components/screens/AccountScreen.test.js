import { screen } from "@testing-library/react-native";

import { usePreferencesStore } from "../../../src/stores/usePreferencesStore";
import { buildAccount } from "../../factories/account";
import { buildAdminState } from "../../factories/companies";
import { expectRoute, renderApp } from "../../support/renderApp";

function renderAccountScreen(state) {
	return renderApp({ state, route: { name: "CustomerTabs", params: { screen: "Account" } } });
}

test("shows the name and e-mail address of the signed-in user", async () => {
	await renderAccountScreen();

	expect(screen.getByText("Sam Rivera")).toBeOnTheScreen();
	expect(screen.getByText("sam@example.com")).toBeOnTheScreen();
});

test.each([
	["work", /415 Mission St, San Francisco/],
	["home", "Add home address"],
])("the %s row opens EditPlace", async (kind, name) => {
	const { user } = await renderAccountScreen();

	await user.press(screen.getByRole("button", { name }));

	await expectRoute("EditPlace", { kind });
});

test("staff can switch to the merchant tabs", async () => {
	const { user } = await renderAccountScreen({ account: buildAccount({ role: "staff" }) });

	await user.press(screen.getByRole("button", { name: /Switch to your restaurant/ }));

	await expectRoute("MerchantQueue");
});

test("a customer has no row for the merchant tabs", async () => {
	await renderAccountScreen();

	expect(screen.queryByText("Switch to your restaurant")).toBeNull();
});

test("Sign out asks for confirmation before any request", async () => {
	const { api, user } = await renderAccountScreen();

	await user.press(screen.getByRole("button", { name: "Sign out" }));

	expect(await screen.findByText(/Your cart will be emptied/)).toBeOnTheScreen();
	expect(api.getRequests("POST /auth/sign-out")).toEqual([]);
});

test("confirming Sign out ends the session", async () => {
	const { api, user } = await renderAccountScreen();
	await user.press(screen.getByRole("button", { name: "Sign out" }));

	await user.press(await screen.findByRole("button", { name: "Yes, sign out" }));

	await expectRoute("SignIn");
	expect(api.getRequests("POST /auth/sign-out")).toHaveLength(1);
});

test("the Dark segment sets themePreference", async () => {
	const { user } = await renderAccountScreen();

	await user.press(screen.getByRole("tab", { name: "Dark" }));

	expect(usePreferencesStore.getState().themePreference).toBe("dark");
});

test.each([
	[/^Perks/, "Perks", {}],
	[/^Add your restaurant/, "RestaurantSetup", {}],
	[/^Swingby for your company/, "CreateCompany", {}],
	[/^Company portal/, "CompanyPortal", buildAdminState()],
])("the row %s opens %s", async (name, routeName, state) => {
	const { user } = await renderAccountScreen(state);

	await user.press(screen.getByRole("button", { name }));

	await expectRoute(routeName);
});

test("an employee is offered neither the portal nor a new company", async () => {
	await renderAccountScreen({ account: { ...buildAdminState().account, role: "customer" } });

	expect(screen.queryByText(/Company portal|Swingby for your company/)).not.toBeOnTheScreen();
});
