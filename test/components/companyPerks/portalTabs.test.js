import { screen, waitFor } from "@testing-library/react-native";

import { buildIncentive } from "../../factories/incentives";
import { buildMealPlan } from "../../factories/mealPlans";
import { buildRestaurant } from "../../factories/restaurants";
import { pickDate } from "../../support/datePicker";
import { findButton } from "../../support/findButton";
import { expectRoute } from "../../support/renderApp";
import { renderPortal } from "../../support/renderPortal";

const CREATE_ROUTE = "POST /companies/{company_id}/incentives";
const RESTAURANT = buildRestaurant();
const INCENTIVE = buildIncentive({ restaurant: RESTAURANT });

function renderTab(tab, state) {
	return renderPortal({ tab, state: { restaurants: [RESTAURANT], ...state } });
}

async function chooseRestaurant(user) {
	await user.press(await findButton(/Choose a restaurant/));
	await user.press(await findButton(/Kumo/));
}

describe("PlansTab", () => {
	test("opens the editor from its empty state", async () => {
		const { user } = await renderTab("plans");

		await user.press(await findButton("Create a plan"));

		expect(await findButton("Create plan")).toBeOnTheScreen();
	});

	test("opens the editor for the pressed plan", async () => {
		const mealPlan = buildMealPlan();
		const { user } = await renderTab("plans", { mealPlans: [mealPlan] });

		await user.press(await screen.findByText("At most $10,350.00 a month"));

		await expectRoute("MealPlanEditor", { mealPlanId: mealPlan.id });
	});

	test("marks a plan as paused on a company event", async () => {
		const { api, publishCompanyEvent } = await renderTab("plans", { mealPlans: [buildMealPlan()] });
		await screen.findByText("Weekday lunch");
		api.state.mealPlans[0].isPaused = true;

		await publishCompanyEvent();

		expect(await screen.findByText("Paused")).toBeOnTheScreen();
	});
});

describe("IncentivesTab", () => {
	test("ends an incentive after confirmation", async () => {
		const { user } = await renderTab("incentives", { incentives: [INCENTIVE] });
		await user.press(await findButton("End the 20% bonus at Kumo Noodle Bar"));

		await user.press(await findButton("End incentive"));

		expect(await screen.findByText("Back a local favourite")).toBeOnTheScreen();
	});

	test("shows an alert in the dialog if ending fails", async () => {
		const { api, user } = await renderTab("incentives", { incentives: [INCENTIVE] });
		api.failRoute("DELETE /companies/{company_id}/incentives/{incentive_id}");
		await user.press(await findButton(/^End the/));

		await user.press(await findButton("End incentive"));

		expect(await screen.findByRole("alert")).toBeOnTheScreen();
		expect(screen.getByText("End the 20% bonus?")).toBeOnTheScreen();
	});
});

describe("IncentiveForm", () => {
	test("creates an incentive and returns to the list", async () => {
		const { api, user } = await renderTab("incentives");
		await user.press(await findButton("Create an incentive"));
		await chooseRestaurant(user);
		await user.press(await findButton("Increase bonus"));
		await pickDate("Last day", "2099-03-01");

		await user.press(await findButton("Start incentive"));

		expect(await screen.findByText("Until Mar 1, 2099")).toBeOnTheScreen();
		expect(api.state.incentives).toMatchObject([{ restaurantId: RESTAURANT.id, bonusPercent: 21 }]);
	});

	test("sends the same id after a failure", async () => {
		const { api, user } = await renderTab("incentives");
		api.failRoute(CREATE_ROUTE);
		await user.press(await findButton("Create an incentive"));
		await chooseRestaurant(user);
		await user.press(await findButton("Start incentive"));
		await screen.findByRole("alert");

		await user.press(await findButton("Start incentive"));

		await waitFor(() => expect(api.getRequests(CREATE_ROUTE)).toHaveLength(2));
		const ids = api.getRequests(CREATE_ROUTE).map(({ body }) => body.id);
		expect(ids).toEqual([expect.any(String), ids[0]]);
	});

	test("requires a restaurant", async () => {
		const { user } = await renderTab("incentives");
		await user.press(await findButton("Create an incentive"));

		await user.press(await findButton("Start incentive"));

		expect(await screen.findByText("An incentive needs a restaurant")).toBeOnTheScreen();
	});

	test("updates the example when the bonus changes", async () => {
		const { user } = await renderTab("incentives");
		await user.press(await findButton("Create an incentive"));

		await user.press(await screen.findByRole("radio", { name: "50%" }));

		expect(screen.getByText("On a $15.00 order")).toBeOnTheScreen();
		expect(screen.getByText(/\$15.00 of food for \$10.00 of their credit/)).toBeOnTheScreen();
	});

	test("reports an existing incentive at the chosen restaurant", async () => {
		const { user } = await renderTab("incentives", { incentives: [INCENTIVE] });
		await user.press(await findButton("New incentive"));

		await chooseRestaurant(user);

		expect(await screen.findByText(/already a 20% bonus here/)).toBeOnTheScreen();
	});
});
