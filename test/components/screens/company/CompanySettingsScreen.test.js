import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "../../../../src/constants/errorMessages";
import { buildCompany } from "../../../factories/companies";
import { findButton } from "../../../support/findButton";
import { renderPortal } from "../../../support/renderPortal";

const UPDATE_ROUTE = "PATCH /companies/{company_id}";

async function renderSettings(companyOverrides) {
	const app = await renderPortal({ company: buildCompany(companyOverrides) });
	await app.user.press(await findButton("Company settings"));
	await screen.findByLabelText("Company name");
	return app;
}

async function saveNewYorkTime(user) {
	await user.press(await findButton(/Los Angeles time/));
	await user.press(await screen.findByRole("radio", { name: /New York time/ }));
	await user.press(await findButton("Save changes"));
}

test("saving a new name shows it in the portal", async () => {
	const { user } = await renderSettings();
	await user.paste(screen.getByLabelText("Company name"), "Fernhill");

	await user.press(await findButton("Save changes"));

	expect(await screen.findByRole("heading", { name: "Fernhill" })).toBeOnTheScreen();
});

test("saving a new time zone sends only that field", async () => {
	const { api, user } = await renderSettings();

	await saveNewYorkTime(user);

	await screen.findByText("Settings saved");
	expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ timeZone: "America/New_York" });
});

test("a locked time zone is shown without its picker", async () => {
	await renderSettings({ isTimeZoneLocked: true });

	expect(screen.getByText("Los Angeles time")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Los Angeles time/ })).not.toBeOnTheScreen();
});

test("a time zone that was locked during the edit shows the server's refusal", async () => {
	const { api, user } = await renderSettings();
	api.failRoute(UPDATE_ROUTE, { status: 409, code: "time_zone_locked" });

	await saveNewYorkTime(user);

	expect(await screen.findByText(ERROR_MESSAGES.time_zone_locked)).toBeOnTheScreen();
});
