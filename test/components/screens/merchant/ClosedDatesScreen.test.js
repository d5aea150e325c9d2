import { screen, waitFor } from "@testing-library/react-native";

import { pickDate } from "../../../support/datePicker";
import { renderSettingScreen } from "../../../support/renderMerchantSettings";

const YEAR = new Date().getFullYear() + 2;

function expectClosedDates(api, expected) {
	return waitFor(() => expect(api.state.merchantRestaurants[0].closedDates).toEqual(expected));
}

test("ClosedDates reopens only the pressed range", async () => {
	const { api, user } = await renderSettingScreen("Closed dates", {
		closedDates: [`${YEAR}-07-04`, `${YEAR}-12-24`, `${YEAR}-12-25`],
	});

	await user.press(await screen.findByRole("button", { name: /^Reopen Dec 24/ }));

	await expectClosedDates(api, [`${YEAR}-07-04`]);
});

test("ClosedDates saves one day if the first day is moved past the last", async () => {
	const { api, user } = await renderSettingScreen("Closed dates");
	await user.press(await screen.findByRole("button", { name: "Add closed dates" }));
	await pickDate("Last day", `${YEAR}-07-04`);
	await pickDate("First day", `${YEAR}-08-01`);

	await user.press(screen.getByRole("button", { name: "Save" }));

	await expectClosedDates(api, [`${YEAR}-08-01`]);
});
