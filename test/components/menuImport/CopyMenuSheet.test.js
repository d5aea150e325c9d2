import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { renderMenuEditor } from "../../support/renderMenuEditor";

const COPY_ROUTE = "POST /merchant/restaurants/{restaurant_id}/menu/copy";

async function expectCopyFrom(api, { id }) {
	await screen.findByText("Menu copied");
	expect(api.getRequests(COPY_ROUTE)).toMatchObject([{ body: { sourceRestaurantId: id } }]);
}

test("CopyMenuSheet is not offered if the user does not own the other restaurant", async () => {
	await renderMenuEditor({ menu: [], otherRestaurants: [buildRestaurant({ isOwner: false })] });

	expect(screen.queryByText("Copy another menu")).toBeNull();
});

test("CopyMenuSheet copies the selected restaurant's menu into an empty menu", async () => {
	const source = buildRestaurant({ name: "Kumo Uptown" });
	const { api, pressControl } = await renderMenuEditor({
		menu: [],
		otherRestaurants: [buildRestaurant(), source],
	});
	await pressControl("Copy another menu");
	await pressControl(/^Kumo Uptown/);

	await pressControl("Copy menu");

	await expectCopyFrom(api, source);
});

test("CopyMenuSheet opened from the menu tools preselects the only other restaurant", async () => {
	const source = buildRestaurant();
	const { api, pressControl, user } = await renderMenuEditor({ otherRestaurants: [source] });
	await pressControl("Menu tools");
	await user.press(await screen.findByText("Copy another menu"));

	await pressControl("Copy menu");

	await expectCopyFrom(api, source);
});
