import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { renderQueue } from "../../support/renderQueue";

const COPY_ROUTE = "POST /merchant/restaurants/{restaurant_id}/menu/copy";

async function renderMenuTab(otherRestaurant) {
	const app = await renderQueue([], { merchantRestaurants: [buildRestaurant(), otherRestaurant] });
	await app.user.press(screen.getByLabelText(/^Menu/));
	await screen.findByRole("button", { name: /Import/ });
	return app;
}

test("CopyMenuButton is absent if the user does not own the other restaurant", async () => {
	await renderMenuTab(buildRestaurant({ isOwner: false }));

	expect(screen.queryByRole("button", { name: "Copy another menu" })).toBeNull();
});

test("CopyMenuButton copies from the chosen restaurant", async () => {
	const sourceRestaurant = buildRestaurant({ name: "Kumo Uptown" });
	const { api, user } = await renderMenuTab(sourceRestaurant);
	await user.press(screen.getByRole("button", { name: "Copy another menu" }));
	await user.press(await screen.findByRole("radio", { name: /Kumo Uptown/ }));

	await user.press(screen.getByRole("button", { name: "Copy menu" }));

	await screen.findByText("Menu copied");
	expect(api.getRequests(COPY_ROUTE)).toMatchObject([
		{ body: { sourceRestaurantId: sourceRestaurant.id } },
	]);
});
