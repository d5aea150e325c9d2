import { act, screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../src/constants/errorMessages";
import { buildAccount } from "../../factories/account";
import { buildAdminState, buildCompany, buildCompanySummary } from "../../factories/companies";
import { buildOwnCredit, buildOwnMealPlan, buildPerks } from "../../factories/perks";
import { buildRestaurant } from "../../factories/restaurants";
import { createInMemoryApi } from "../../support/api/createInMemoryApi";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";

const NEARBY_RESTAURANT = buildRestaurant();
const EMPTY_TITLE = "Lunch, on your company";

async function renderMemberPerks(overrides) {
	const perks = buildPerks(overrides);
	const account = buildAccount({ company: perks.company });
	const app = await renderApp({
		state: { account, perks, restaurants: [NEARBY_RESTAURANT] },
		route: { name: "Perks" },
	});
	await screen.findByText("Leave company");
	return app;
}

async function leaveCompany(user) {
	await user.press(await findButton("Leave company"));
	await user.press(await findButton("Yes, leave"));
}

test("a perks event updates the plan's balance", async () => {
	const { api } = await renderMemberPerks();
	api.state.perks.mealPlan.remainingCents = 125;

	await act(async () => api.events.publish({ type: "perks", id: api.state.perks.company.id }));

	expect(await screen.findByText("$1.25")).toBeOnTheScreen();
});

test("a plan for every restaurant lists a nearby one, which opens Restaurant", async () => {
	const { user } = await renderMemberPerks();

	await user.press(await findButton(/Kumo Noodle Bar/));

	await expectRoute("Restaurant", { restaurantId: NEARBY_RESTAURANT.id });
});

test("a plan for chosen restaurants lists only those", async () => {
	const restaurant = buildRestaurant({ name: "Forno" });

	await renderMemberPerks({
		mealPlan: buildOwnMealPlan({ restaurantIds: [restaurant.id], restaurants: [restaurant] }),
	});

	expect(screen.getByText("Forno")).toBeOnTheScreen();
	expect(screen.queryByText(NEARBY_RESTAURANT.name)).not.toBeOnTheScreen();
});

test("a member without a plan sees what remains of a one-off credit, and its expiry", async () => {
	await renderMemberPerks({ mealPlan: null, credits: [buildOwnCredit({ remainingCents: 400 })] });

	expect(screen.getByText("$4.00")).toBeOnTheScreen();
	expect(screen.getByText("to spend by Mar 1, 2040")).toBeOnTheScreen();
});

test("a suspended company's one-off credit is marked as on hold", async () => {
	const company = buildCompanySummary(buildCompany({ status: "suspended" }));

	await renderMemberPerks({ company, mealPlan: null, credits: [buildOwnCredit()] });

	expect(screen.getByText("On hold")).toBeOnTheScreen();
});

test("an admin without a plan can open the portal's plans", async () => {
	const { user } = await renderApp({
		state: { ...buildAdminState(), perks: buildPerks({ mealPlan: null }) },
		route: { name: "Perks" },
	});

	await user.press(await findButton("Open the company portal"));

	await expectRoute("CompanyPortal", { tab: "plans" });
});

test("a member with a plan sees a one-off credit's message and expiry", async () => {
	await renderMemberPerks({ credits: [buildOwnCredit()] });

	expect(screen.getByText("“Thanks for the launch” Use by Mar 1, 2040")).toBeOnTheScreen();
});

test("leaving the company shows the empty state", async () => {
	const { user } = await renderMemberPerks();

	await leaveCompany(user);

	expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test("the last admin is told why they can't leave", async () => {
	const { api, user } = await renderMemberPerks();
	api.failRoute("DELETE /account/company", { status: 409, code: "last_admin" });

	await leaveCompany(user);

	expect(await screen.findByText(ERROR_MESSAGES.last_admin)).toBeOnTheScreen();
});

test("Try again loads Perks after a failure", async () => {
	const api = createInMemoryApi();
	const restoreRoute = api.failRoute("GET /perks");
	const { user } = await renderApp({ api, route: { name: "Perks" } });
	const retryButton = await findButton("Try again");
	restoreRoute();

	await user.press(retryButton);

	expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});
