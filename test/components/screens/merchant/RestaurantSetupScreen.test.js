import { screen, waitFor } from "@testing-library/react-native";

import { setSetupProgress } from "../../../../src/stores/useSetupProgressStore";
import { buildRestaurantFormValues } from "../../../../src/utils/restaurantForm";
import { buildMenuItem } from "../../../factories/menus";
import { buildQueueEntry } from "../../../factories/merchantQueue";
import { buildRestaurant } from "../../../factories/restaurants";
import { createInMemoryApi } from "../../../support/api/createInMemoryApi";
import { renderApp, restartApp } from "../../../support/renderApp";
import { createStaffApi, publishQueue } from "../../../support/renderQueue";

const ROUTE = { name: "RestaurantSetup" };
const STEP_INDEXES = { ordering: 3, menu: 6, preview: 7 };

function renderStep(api, stepIndex, userId = api.state.account.id) {
	setSetupProgress({
		userId,
		restaurantId: api.state.merchantRestaurants[0]?.id,
		stepIndex,
		values: buildRestaurantFormValues(buildRestaurant()),
	});
	return renderApp({ api, route: ROUTE });
}

function createCustomerApi() {
	return createInMemoryApi({ merchantRestaurants: [] });
}

function createDraftApi(menuItems) {
	const restaurant = buildRestaurant({ status: "draft" });
	return createStaffApi({
		merchantRestaurants: [restaurant],
		restaurants: [restaurant],
		menuItems: menuItems.map((menuItem) => ({ ...menuItem, restaurantId: restaurant.id })),
	});
}

test("RestaurantSetup restores typed text after a restart", async () => {
	const { api, user } = await renderApp({ api: createCustomerApi(), route: ROUTE });
	await user.paste(await screen.findByLabelText("Restaurant name"), "Juniper");

	await restartApp({ api, route: ROUTE });

	expect(await screen.findByLabelText("Restaurant name")).toHaveDisplayValue("Juniper");
});

test("RestaurantSetup ignores another user's progress", async () => {
	await renderStep(createCustomerApi(), STEP_INDEXES.ordering, "other-user-id");

	expect(await screen.findByLabelText("Restaurant name")).toHaveDisplayValue("");
});

test("RestaurantSetup returns to the previous step on Back", async () => {
	const { user } = await renderStep(createCustomerApi(), STEP_INDEXES.ordering);
	await screen.findByText("How do orders work?");

	await user.press(screen.getByRole("button", { name: "Back" }));

	expect(await screen.findByText("When are you open?")).toBeOnTheScreen();
});

test("RestaurantSetup keeps the input when creating the draft fails", async () => {
	const { api, user } = await renderStep(createCustomerApi(), STEP_INDEXES.ordering);
	api.failRoute("POST /merchant/restaurants", { status: 500, code: "internal_error" });

	await user.press(await screen.findByRole("button", { name: "Continue" }));

	expect(await screen.findByRole("alert")).toBeOnTheScreen();
	expect(screen.getByLabelText("Sales tax rate")).toHaveDisplayValue("8.625");
});

test("RestaurantSetup requires a menu item", async () => {
	await renderStep(createDraftApi([]), STEP_INDEXES.menu);

	expect(await screen.findByRole("button", { name: "Add a dish to continue" })).toBeDisabled();
});

test("RestaurantSetup shows the tax rate before the submission", async () => {
	await renderStep(createDraftApi([buildMenuItem()]), STEP_INDEXES.preview);

	expect(await screen.findByText(/^8\.625% tax/)).toBeOnTheScreen();
});

test("RestaurantSetup reports the review of a pending restaurant", async () => {
	const { user } = await renderStep(createDraftApi([buildMenuItem()]), STEP_INDEXES.preview);

	await user.press(await screen.findByRole("button", { name: "Submit my restaurant" }));

	expect(await screen.findByText("Kumo Noodle Bar is being reviewed")).toBeOnTheScreen();
});

test("RestaurantSetup keeps the current restaurant's alarm after creating another draft", async () => {
	const api = createStaffApi();
	setSetupProgress({
		userId: api.state.account.id,
		stepIndex: STEP_INDEXES.ordering,
		values: buildRestaurantFormValues(buildRestaurant()),
	});
	const { services, user } = await renderApp({ api, route: ROUTE });
	await user.press(await screen.findByRole("button", { name: "Continue" }));
	await screen.findByText("Reward your regulars");

	publishQueue(api, [buildQueueEntry()]);

	await waitFor(() => expect(services.alarmService.startAlarm).toHaveBeenCalledTimes(1));
});
