import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import openApiDocument from "../../../server/openapi.json";
import { NOTIFICATION_CATEGORIES } from "../../../src/constants/notificationCategories";
import { buildAccount } from "../../factories/account";
import { findButton } from "../../support/findButton";
import { renderApp } from "../../support/renderApp";

function renderNotificationSettings(pushPermission) {
	return renderApp({ route: { name: "NotificationSettings" }, pushPermission });
}

function getOrderUpdatesSwitch() {
	return screen.getByRole("switch", { name: /Order updates/ });
}

test("NOTIFICATION_CATEGORIES covers every setting of the API", () => {
	const expectedKeys = Object.keys(
		openApiDocument.components.schemas.NotificationSettings.properties,
	);

	expect(NOTIFICATION_CATEGORIES.map(({ key }) => key).sort()).toEqual(expectedKeys.sort());
});

test.each([
	["customer", 0],
	["staff", 1],
])("the role %s has %i switches for queue alerts", async (role, expectedCount) => {
	await renderApp({
		state: { account: buildAccount({ role }) },
		route: { name: "NotificationSettings" },
	});

	expect(screen.queryAllByRole("switch", { name: /restaurant's orders/ })).toHaveLength(
		expectedCount,
	);
});

test("a switch saves only its own setting", async () => {
	const { api, user } = await renderNotificationSettings();

	await user.press(getOrderUpdatesSwitch());

	await waitFor(() => expect(getOrderUpdatesSwitch()).not.toBeChecked());
	expect(api.getRequests("PATCH /account")[0].body).toEqual({
		notificationSettings: { orderUpdates: false },
	});
});

test("a failed save shows the error and restores the switch", async () => {
	const { api, user } = await renderNotificationSettings();
	api.failRoute("PATCH /account");

	await user.press(getOrderUpdatesSwitch());

	expect(await screen.findByText("Couldn't save that setting")).toBeOnTheScreen();
	await waitFor(() => expect(getOrderUpdatesSwitch()).toBeChecked());
});

test("Turn on notifications requests the permission", async () => {
	const { user } = await renderNotificationSettings("undetermined");

	await user.press(await findButton("Turn on notifications"));

	expect(await screen.findByText("Notifications are on")).toBeOnTheScreen();
});

test("a refused permission leads to the system's settings", async () => {
	const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
	const { user } = await renderNotificationSettings("refused");

	await user.press(await findButton("Open Settings"));

	expect(openSettings).toHaveBeenCalledTimes(1);
});
