import { act, screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../src/constants/errorMessages";
import { buildPerks, buildReceivedInvitation } from "../../factories/perks";
import { buildRestaurant } from "../../factories/restaurants";
import { buildReceivedStaffInvitation } from "../../factories/staff";
import { findButton } from "../../support/findButton";
import { expectRoute, renderApp } from "../../support/renderApp";
import { createStaffApi } from "../../support/renderQueue";

function renderInvitation(route) {
	return renderApp({ state: { receivedInvitations: [buildReceivedInvitation()] }, route });
}

test("an account event shows a new invitation on Home, with what the company will see", async () => {
	const { api } = await renderApp();
	api.state.receivedInvitations.push(buildReceivedInvitation());

	await act(async () => api.events.publish({ type: "account", id: api.state.account.id }));

	expect(
		await screen.findByText(/the date, restaurant and amount of what it pays for/),
	).toBeOnTheScreen();
});

test("Accept on Home opens Perks with the new plan", async () => {
	const { api, user } = await renderInvitation();
	api.state.perks = buildPerks();

	await user.press(await findButton("Accept"));

	await expectRoute("Perks");
	expect(await screen.findByText("left of $15.00 today")).toBeOnTheScreen();
});

test("a refused Accept says why and keeps the invitation", async () => {
	const { api, user } = await renderInvitation();
	api.failRoute("POST /invitations/{invitation_id}/accept", {
		status: 409,
		code: "already_in_company",
	});

	await user.press(await findButton("Accept"));

	expect(await screen.findByText(ERROR_MESSAGES.already_in_company)).toBeOnTheScreen();
	expect(await findButton("Accept")).toBeOnTheScreen();
});

test("a confirmed Decline in Perks removes the invitation", async () => {
	const { api, user } = await renderInvitation({ name: "Perks" });
	await user.press(await findButton("Decline"));

	await user.press(await findButton("Decline invitation"));

	expect(await screen.findByText("Lunch, on your company")).toBeOnTheScreen();
	expect(api.getRequests("POST /invitations/{invitation_id}/decline")).toHaveLength(1);
});

test("accepting a restaurant's invitation opens that restaurant's queue", async () => {
	const restaurant = buildRestaurant({ name: "Early Bird" });
	const { api, user } = await renderApp({
		state: {
			receivedInvitations: [buildReceivedStaffInvitation({ restaurantId: restaurant.id })],
			merchantRestaurants: [buildRestaurant(), restaurant],
		},
	});
	const acceptButton = await findButton("Accept");
	api.state.account.role = "staff";

	await user.press(acceptButton);

	await expectRoute("MerchantQueue");
	expect(await screen.findByText("Early Bird")).toBeOnTheScreen();
});

test("accepting a restaurant's invitation without a saved place opens the queue", async () => {
	const { api, user } = await renderApp({
		state: { savedPlaces: [], receivedInvitations: [buildReceivedStaffInvitation()] },
	});
	await expectRoute("PlacesSetup");
	const acceptButton = await findButton("Accept");
	api.state.account.role = "staff";

	await user.press(acceptButton);

	await expectRoute("MerchantQueue");
});

test("accepting another restaurant's invitation in Settings shows a confirmation", async () => {
	const restaurant = buildRestaurant({ name: "Early Bird" });
	const invitation = buildReceivedStaffInvitation({
		restaurantId: restaurant.id,
		inviterName: restaurant.name,
	});
	const { api, user } = await renderApp({
		api: createStaffApi({ receivedInvitations: [invitation] }),
		route: { name: "MerchantTabs", params: { screen: "MerchantSettings" } },
	});
	await screen.findByText("View as a customer");
	api.state.merchantRestaurants.push(restaurant);

	await user.press(await findButton("Accept"));

	expect(await screen.findByText("You joined Early Bird")).toBeOnTheScreen();
});

test("Perks omits a restaurant's invitation", async () => {
	await renderApp({
		state: { receivedInvitations: [buildReceivedStaffInvitation()] },
		route: { name: "Perks" },
	});

	expect(await screen.findByText("Lunch, on your company")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Accept" })).not.toBeOnTheScreen();
});
