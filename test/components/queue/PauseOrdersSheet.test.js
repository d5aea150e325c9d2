import { screen } from "@testing-library/react-native";

import { buildRestaurant } from "../../factories/restaurants";
import { buildTimestamp } from "../../factories/time";
import { renderQueue } from "../../support/renderQueue";

const PAUSE_ROUTE = "PUT /merchant/restaurants/{restaurant_id}/pause";

async function openPauseSheet() {
	const app = await renderQueue([]);
	await app.user.press(screen.getByRole("button", { name: /Pause new orders/ }));
	return app;
}

test.each([
	["30 minutes", 30],
	["Rest of the day", null],
])("the pause option %p sends minutes=%p", async (name, minutes) => {
	const { api, user } = await openPauseSheet();

	await user.press(screen.getByRole("button", { name }));

	await screen.findByText(/^Paused until/);
	expect(api.getRequests(PAUSE_ROUTE)).toMatchObject([{ body: { minutes } }]);
});

test("a failed pause shows its error in the sheet", async () => {
	const { api, user } = await openPauseSheet();
	api.failRoute(PAUSE_ROUTE);

	await user.press(screen.getByRole("button", { name: "15 minutes" }));

	expect(await screen.findByRole("alert")).toBeOnTheScreen();
});

test("an expired pause offers no Resume", async () => {
	await renderQueue([], {
		merchantRestaurants: [buildRestaurant({ pausedUntil: buildTimestamp(-5) })],
	});

	expect(screen.queryByRole("button", { name: "Resume" })).not.toBeOnTheScreen();
});
