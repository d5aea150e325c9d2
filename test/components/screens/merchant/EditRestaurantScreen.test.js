import { screen } from "@testing-library/react-native";

import { pickTime } from "../../../support/datePicker";
import { expectRoute } from "../../../support/renderApp";
import { renderSettingScreen } from "../../../support/renderMerchantSettings";

const MONDAY_HOURS = [{ day: 1, open: "09:00", close: "17:00" }];

async function saveChanges(user) {
	await user.press(await screen.findByRole("button", { name: "Save changes" }));
	await expectRoute("MerchantSettings");
}

async function renderMondaySheet() {
	const app = await renderSettingScreen("Opening hours", { hours: MONDAY_HOURS });
	await app.user.press(await screen.findByLabelText(/^Monday/));
	return app;
}

test("EditRestaurant shows a saved tax rate in Settings", async () => {
	const { user } = await renderSettingScreen("Tax and pickup");
	await user.paste(await screen.findByLabelText("Sales tax rate"), "9,25");

	await saveChanges(user);

	expect(await screen.findByText(/^9\.25% tax/)).toBeOnTheScreen();
});

test("EditRestaurant makes the next cuisine the main one if the first is deselected", async () => {
	const { user } = await renderSettingScreen("Name and cuisines", {
		cuisines: ["noodles", "sushi"],
	});

	await user.press(await screen.findByRole("checkbox", { name: "Noodles" }));

	expect(screen.getByText("Cuisines: Sushi is your main one")).toBeOnTheScreen();
});

test("EditRestaurant saves a reward value for points without a stamp card", async () => {
	const { api, user } = await renderSettingScreen("Stamps and points", {
		loyaltyEnabled: false,
		acceptsPoints: true,
	});
	await user.paste(await screen.findByLabelText("Reward value"), "3");

	await saveChanges(user);

	expect(api.state.merchantRestaurants[0].rewardValueCents).toBe(300);
});

test("EditRestaurant previews the stamp card with an unsaved reward value", async () => {
	const { user } = await renderSettingScreen("Stamps and points", {
		loyaltyEnabled: true,
		stampsForReward: 8,
	});

	await user.paste(await screen.findByLabelText("Reward value"), "12");

	expect(screen.getByText("4 more stamps to $12 of free food")).toBeOnTheScreen();
});

test("EditRestaurant applies a day's hours to each selected day", async () => {
	const { api, user } = await renderMondaySheet();
	await pickTime("Closes", "21:00");
	await user.press(screen.getByRole("checkbox", { name: "Friday" }));
	await user.press(screen.getByRole("button", { name: "Done" }));

	await saveChanges(user);

	expect(api.state.merchantRestaurants[0].hours).toEqual([
		{ day: 1, open: "09:00", close: "21:00" },
		{ day: 5, open: "09:00", close: "21:00" },
	]);
});

test("EditRestaurant disables Done while the hours apply to no day", async () => {
	const { user } = await renderMondaySheet();

	await user.press(await screen.findByRole("checkbox", { name: "Monday" }));

	expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

test("EditRestaurant saves a time zone selected from the list", async () => {
	const { api, user } = await renderSettingScreen("Opening hours");
	await user.press(await screen.findByText("Time zone"));
	await user.press(await screen.findByRole("radio", { name: /^Chicago time/ }));

	await saveChanges(user);

	expect(api.state.merchantRestaurants[0].timeZone).toBe("America/Chicago");
});
